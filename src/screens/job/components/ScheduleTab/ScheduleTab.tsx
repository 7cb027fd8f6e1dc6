import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import Column from "components/Column/Column"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatTimeZone } from "utils/dateFormat"
import { getProgressStep } from "utils/jobProgress"
import EmptyTab from "../EmptyTab/EmptyTab"
import SlotCard from "../SlotCard/SlotCard"
import VisitCard from "../VisitCard/VisitCard"

type Props = {
  job: JobDetail
  selectedSlotId: string | undefined
  onSlotSelect: (appointmentId: string) => void
  onReschedule: () => void
}

function compareStarts(
  first: Schemas["Appointment"],
  second: Schemas["Appointment"]
): number {
  return Date.parse(first.start) - Date.parse(second.start)
}

export default function ScheduleTab({
  job,
  selectedSlotId,
  onSlotSelect,
  onReschedule,
}: Props) {
  const { t } = useTranslation("job")
  const { location, allowedActions } = job
  const slots = job.appointments
    .filter(({ stage }) => stage === "offered")
    .sort(compareStarts)
  const visits = job.appointments.filter(({ status }) => status !== "proposed")
  if (slots.length === 0 && visits.length === 0)
    return <EmptyTab job={job} tab="schedule" />

  return (
    <Column gap="sm">
      {slots.length > 0 && getProgressStep(job) === "quote" && (
        <Notice message={t("schedule.awaitingApproval")} />
      )}
      {slots.map((slot) => (
        <SlotCard
          key={slot.id}
          job={job}
          slot={slot}
          isSelected={slot.id === selectedSlotId}
          onSelect={
            allowedActions.includes("confirm_slot")
              ? () => onSlotSelect(slot.id)
              : undefined
          }
        />
      ))}
      {visits.map((visit) => (
        <VisitCard
          key={visit.id}
          job={job}
          visit={visit}
          onReschedule={
            visit.stage === "booked" &&
            allowedActions.includes("request_reschedule")
              ? onReschedule
              : undefined
          }
        />
      ))}
      <IconText
        icon={Clock}
        text={t("schedule.timeZoneNote", {
          location: location.name,
          city: formatTimeZone(location.timezone),
        })}
      />
    </Column>
  )
}
