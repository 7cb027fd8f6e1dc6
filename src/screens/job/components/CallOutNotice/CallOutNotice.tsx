import Notice from "components/Notice/Notice"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatWindow } from "utils/dateFormat"
import { isWorkOutstanding } from "../../jobProgress"

type Props = { job: JobDetail; quote: Schemas["Quote"] }

/** Shows what `quote` covers if it is a call-out, and which window it books. */
export default function CallOutNotice({ job, quote }: Props) {
  const { t } = useTranslation("quotes")
  const isOpen = quote.status !== "declined" && isWorkOutstanding(job)
  if (!quote.callOutAppointmentId || !isOpen) return null

  const slot = job.appointments.find(
    ({ id, stage }) => id === quote.callOutAppointmentId && stage === "offered"
  )
  return slot ? (
    <Notice
      icon={CalendarCheck}
      title={formatWindow(slot, job.location.timezone)}
      message={t("callOut.approvalNotice")}
    />
  ) : (
    <Notice title={t("callOut.name")} message={t("callOut.notice")} />
  )
}
