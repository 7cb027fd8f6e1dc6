import Notice from "components/Notice/Notice"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { describeJobEvent } from "utils/jobEvents"

type EventKind = JobDetail["events"][number]["kind"]

const REQUEST_KINDS: EventKind[] = [
  "reschedule_requested",
  "completion_rejected",
]

const RESOLUTION_KINDS: EventKind[] = [
  "slot_confirmed",
  "visit_started",
  "visit_started_early",
  "assignment_rejected",
  "vendor_unassigned",
  "reassignment_requested",
  "closed_unrepaired",
  "job_cancelled",
]

type Props = { job: JobDetail }

/** Shows why `job` needs another visit, while it still needs one. */
export default function RebookingNotice({ job }: Props) {
  const user = useCurrentUser()
  const event = job.events.find(({ kind }) =>
    [...REQUEST_KINDS, ...RESOLUTION_KINDS].includes(kind)
  )
  if (!event || !REQUEST_KINDS.includes(event.kind)) return null

  return (
    <Notice
      tone="warning"
      title={describeJobEvent(event, {
        user,
        timeZone: job.location.timezone,
      })}
      message={event.note}
    />
  )
}
