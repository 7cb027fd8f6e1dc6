import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useStartVisit } from "hooks/useStartVisit"
import { useTranslation } from "react-i18next"
import type { JobDetail, Visit } from "services/api/jobs"
import { formatWindow } from "utils/dateFormat"
import { findAppointment } from "utils/findAppointment"

type Props = SheetVisibilityProps & { subject: JobDetail | Visit }

function formatBookedTime(subject: JobDetail | Visit): string | undefined {
  if ("jobId" in subject) return formatWindow(subject, subject.timezone)
  const visit = findAppointment(subject, "booked")
  return visit && formatWindow(visit, subject.location.timezone)
}

/** Confirms the start of a visit that is early or was not booked. */
export default function StartVisitSheet({ subject, ...visibility }: Props) {
  const { t } = useTranslation("vendor")
  const startVisit = useStartVisit()
  const time = formatBookedTime(subject)

  function handleConfirm() {
    // The button stays on screen while the sheet closes.
    if (visibility.isOpen) startVisit(subject)
    visibility.onClose()
  }

  return (
    <ConfirmSheet
      {...visibility}
      title={t("start.title")}
      message={
        time ? t("start.earlyMessage", { time }) : t("start.unbookedMessage")
      }
      confirmLabel={t("start.confirm")}
      onConfirm={handleConfirm}
    />
  )
}
