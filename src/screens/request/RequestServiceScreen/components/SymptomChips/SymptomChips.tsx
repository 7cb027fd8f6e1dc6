import ChipGroup from "components/ChipGroup/ChipGroup"
import IconText from "components/IconText/IconText"
import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"
import { getGuidance, type Symptom } from "screens/request/guidance/symptoms"
import type { Category } from "services/api/categories"

const ADVICE_BY_SYMPTOM: Partial<Record<Symptom, "food" | "closure">> = {
  notCold: "food",
  sewage: "closure",
  flooding: "closure",
  noPower: "closure",
}

type Props = {
  category: Category
  label: string
  value: Symptom | null
  onChange: (symptom: Symptom | null) => void
}

export default function SymptomChips({
  category,
  label,
  value,
  onChange,
}: Props) {
  const { t } = useTranslation("request")
  const symptoms = Object.keys(getGuidance(category).symptoms) as Symptom[]
  const advice = value && ADVICE_BY_SYMPTOM[value]
  return (
    <>
      <ChipGroup
        label={label}
        options={symptoms.map((symptom) => ({
          value: symptom,
          label: t(`symptoms.${symptom}.label`),
        }))}
        value={value}
        onChange={(symptom) => onChange(symptom === value ? null : symptom)}
      />
      {advice && (
        <IconText icon={Info} color="warning" text={t(`advice.${advice}`)} />
      )}
    </>
  )
}
