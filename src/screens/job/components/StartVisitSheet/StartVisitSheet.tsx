import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useTranslation } from "react-i18next"
import { useStartVisit } from "services/api/jobActions"
import { formatWindow } from "utils/dateFormat"
import { bindSheetAction, INLINE_ERROR } from "../../actions/bindSheetAction"
import { findAppointment } from "../../actions/findAppointment"
import type { ActionSheetProps } from "../../actions/types"

/** Confirms the start of a visit that is early or was not booked. */
export default function StartVisitSheet({ job, visibility }: ActionSheetProps) {
  const { t } = useTranslation("vendor")
  const mutation = useStartVisit(job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("start.done"),
  })
  const visit = findAppointment(job, "booked")
  const time = visit && formatWindow(visit, job.location.timezone)

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("start.title")}
      message={
        time ? t("start.earlyMessage", { time }) : t("start.unbookedMessage")
      }
      confirmLabel={t("start.confirm")}
      isLoading={mutation.isPending}
      onConfirm={() => submit()}
    />
  )
}
