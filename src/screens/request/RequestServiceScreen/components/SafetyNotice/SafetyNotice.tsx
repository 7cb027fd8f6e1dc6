import Notice from "components/Notice/Notice"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import type { Hazard } from "screens/request/guidance/hazards"

type Props = { hazard: Hazard }

export default function SafetyNotice({ hazard }: Props) {
  const { t } = useTranslation("request")
  return (
    <Notice
      isAlert
      tone="accent"
      icon={TriangleAlert}
      title={t(`hazards.${hazard}.title`)}
      message={t(`hazards.${hazard}.message`)}
    />
  )
}
