import { useTranslation } from "react-i18next"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useReportMissedVisit } from "services/api/jobActions"
import type { Schemas } from "services/api/types"
import { formatWindow } from "utils/dateFormat"
import { bindSheetAction, INLINE_ERROR } from "../../bindSheetAction"
import type { JobSheets } from "../../hooks/useJobSheets"

type Props = { sheets: JobSheets; visit: Schemas["Appointment"] }

export default function MissedVisitSheet({ sheets, visit }: Props) {
  const { t } = useTranslation("job")
  const mutation = useReportMissedVisit(sheets.job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    sheets,
    name: "report_missed_visit",
    mutation,
    successMessage: t("missedVisit.done"),
  })

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("missedVisit.title")}
      message={t("missedVisit.message", {
        time: formatWindow(visit, sheets.job.location.timezone),
      })}
      confirmLabel={t("missedVisit.confirm")}
      isLoading={mutation.isPending}
      onConfirm={() => submit({ appointmentId: visit.id })}
    />
  )
}
