import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import TextButton from "components/TextButton/TextButton"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import type { Hazard } from "screens/request/guidance/hazards"

type Props = { hazards: readonly Hazard[]; onDismiss?: () => void }

export default function SafetyNotice({ hazards, onDismiss }: Props) {
  const { t } = useTranslation("request")
  return (
    <Column gap="sm">
      {hazards.map((hazard, index) => (
        <Notice
          key={hazard}
          isAlert={index === 0}
          tone="accent"
          icon={TriangleAlert}
          title={t(`hazards.${hazard}.title`)}
          message={t(`hazards.${hazard}.message`)}
        />
      ))}
      {onDismiss && (
        <TextButton label={t("hazards.dismiss")} onPress={onDismiss} />
      )}
    </Column>
  )
}
