import { differenceInMinutes } from "date-fns/differenceInMinutes"
import Timer from "lucide-react-native/icons/timer"
import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import CertificateLinks from "components/CertificateLinks/CertificateLinks"
import Column from "components/Column/Column"
import DateTile from "components/DateTile/DateTile"
import IconText from "components/IconText/IconText"
import ListRow from "components/ListRow/ListRow"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import QueuedFiles from "components/QueuedFiles/QueuedFiles"
import TextButton from "components/TextButton/TextButton"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useUnsentVisits } from "services/outbox/useOutboxItems"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDateTime, formatWindow } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatDuration } from "utils/durationFormat"

type Visit = Schemas["Appointment"]

const OUTCOME_TONES = {
  booked: "success",
  started: "info",
  finished: "success",
  unfinished: "warning",
  missed: "warning",
  awaitingTime: "warning",
  rescheduled: "neutral",
  withdrawn: "neutral",
} as const

type Props = {
  job: JobDetail
  visit: Visit
  onReschedule: (() => void) | undefined
}

function getOutcome(visit: Visit, job: JobDetail): keyof typeof OUTCOME_TONES {
  const { stage, status, isWorkFinished } = visit
  if (stage === "booked" || stage === "started") return stage
  if (stage === "finished") return isWorkFinished ? "finished" : "unfinished"
  if (status === "missed") return status
  if (status !== "rescheduled") return "withdrawn"

  const latestVisit = job.appointments.find(
    (other) => other.status !== "proposed"
  )
  if (visit.id !== latestVisit?.id) return "rescheduled"
  const isWorkOver = job.status === "cancelled" || job.completedAt
  return isWorkOver ? "withdrawn" : "awaitingTime"
}

/** Formats the time worked once `visit` has started, otherwise its booked window. */
function formatVisitTime(visit: Visit, timeZone: string): string {
  const { startedAt, finishedAt } = visit
  if (!startedAt) return formatWindow(visit, timeZone)
  return finishedAt
    ? formatWindow({ start: startedAt, end: finishedAt }, timeZone)
    : formatDateTime(startedAt, timeZone)
}

export default function VisitCard({ job, visit, onReschedule }: Props) {
  const { t } = useTranslation(["job", "arrival", "visitReports"])
  const { startedAt, finishedAt, certificates, technicianName: name } = visit
  const timeZone = job.location.timezone
  const outcome = getOutcome(visit, job)
  const report = useUnsentVisits(job.id).find(
    ({ visitId }) => visitId === visit.id
  )?.report
  const isReportPending = report?.refusalReason === null
  const isOwnVisit = visit.technicianId === useCurrentUser().id
  const isLargeText = useIsLargeText()
  const rescheduleButton = onReschedule && (
    <TextButton label={t("menu.request_reschedule")} onPress={onReschedule} />
  )

  return (
    <Column gap="sm">
      <ListRow
        isCompact
        leading={
          <DateTile date={getZonedDate(startedAt ?? visit.start, timeZone)} />
        }
        title={formatVisitTime(visit, timeZone)}
        status={t(
          isReportPending ? "visitReports:saved" : `visit.outcomes.${outcome}`
        )}
        statusColor={isReportPending ? "warning" : OUTCOME_TONES[outcome]}
        subtitle={
          name && !isOwnVisit ? t("arrival:visitBy", { name }) : undefined
        }
        action={!isLargeText && rescheduleButton}
      />
      {visit.workNote ? <AppText selectable>{visit.workNote}</AppText> : null}
      {isReportPending ? (
        <QueuedFiles files={report.photos} />
      ) : (
        <>
          {visit.photos.length > 0 && <PhotoThumbnails photos={visit.photos} />}
          <CertificateLinks certificates={certificates} />
        </>
      )}
      {startedAt && finishedAt && (
        <IconText
          icon={Timer}
          color={visit.isTimeEdited ? "warning" : "secondary"}
          text={t(
            visit.isTimeEdited ? "visit.editedTimeOnSite" : "visit.timeOnSite",
            {
              duration: formatDuration(
                differenceInMinutes(finishedAt, startedAt)
              ),
            }
          )}
        />
      )}
      {isLargeText && rescheduleButton}
    </Column>
  )
}
