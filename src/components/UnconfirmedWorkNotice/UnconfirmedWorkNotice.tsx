import Notice from "components/Notice/Notice"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useNow } from "hooks/useNow"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isConfirmationOverdue } from "utils/confirmation"

type Props = { job: JobDetail }

/** Shows a vendor or coordinator who to call about work that nobody has confirmed. */
export default function UnconfirmedWorkNotice({ job }: Props) {
  const { t } = useTranslation(["quotes", "job"])
  const { role, orgId } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const now = useNow()
  if (orgId !== null || !isConfirmationOverdue(job, now)) return null

  const contact = job.waitsForContact ?? undefined
  return (
    <Notice
      tone="warning"
      title={t("unconfirmed.title")}
      message={t(
        role === "vendor"
          ? "unconfirmed.vendorMessage"
          : "unconfirmed.coordinatorMessage"
      )}
      action={
        contact && {
          label: t("job:contacts.call", { name: contact.name }),
          icon: Phone,
          onPress: () => callPhone(contact.phone),
        }
      }
    />
  )
}
