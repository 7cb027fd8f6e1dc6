import Column from "components/Column/Column"
import RadioCard from "components/RadioCard/RadioCard"
import { useTranslation } from "react-i18next"

export const VENDOR_LEVELS = ["technician", "office"] as const

type VendorLevel = (typeof VENDOR_LEVELS)[number]

type Props = { value: VendorLevel; onChange: (level: VendorLevel) => void }

export default function VendorLevelField({ value, onChange }: Props) {
  const { t } = useTranslation(["account", "vendorTeam"])
  return (
    <Column gap="sm" role="radiogroup" aria-label={t("access.position")}>
      {VENDOR_LEVELS.map((level) => (
        <RadioCard
          key={level}
          title={t(`positions.${level}`)}
          subtitle={t(`vendorTeam:levelDescriptions.${level}`)}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Column>
  )
}
