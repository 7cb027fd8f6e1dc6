import Tag from "components/Tag/Tag"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

export default function UrgencyTag({
  urgency,
}: {
  urgency: Schemas["Urgency"]
}) {
  const { t } = useTranslation("coordinator")
  const isEmergency = urgency === "emergency"
  return (
    <Tag
      label={t(`urgency.${urgency}`)}
      tone={isEmergency ? "accent" : "neutral"}
      isSolid={isEmergency}
    />
  )
}
