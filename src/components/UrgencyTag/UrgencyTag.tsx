import Tag from "components/Tag/Tag"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = { urgency: Schemas["Urgency"]; isCompact?: boolean }

export default function UrgencyTag({ urgency, isCompact = false }: Props) {
  const { t } = useTranslation(["jobStatus", "coordinator"])
  const isEmergency = urgency === "emergency"

  return (
    <Tag
      label={t(
        isCompact ? `coordinator:urgency.${urgency}` : `urgency.${urgency}`
      )}
      tone={isEmergency ? "accent" : "neutral"}
      isSolid={isEmergency}
    />
  )
}
