import { useTranslation } from "react-i18next"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useReportMissedVisit } from "services/api/jobActions"
import { formatWindow } from "utils/dateFormat"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import { findAppointment } from "utils/findAppointment"
import type { ActionSheetProps } from "../../actions/types"

export default function MissedVisitSheet({
  job,
  visibility,
}: ActionSheetProps) {
  const { t } = useTranslation("job")
  const mutation = useReportMissedVisit(job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("missedVisit.done"),
  })
  const visit = findAppointment(job, "booked")
  if (!visit) return null

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("missedVisit.title")}
      message={t("missedVisit.message", {
        time: formatWindow(visit, job.location.timezone),
      })}
      confirmLabel={t("missedVisit.confirm")}
      isLoading={mutation.isPending}
      onConfirm={() => submit({ appointmentId: visit.id })}
    />
  )
}
