import AssignTechnicianSheet from "components/AssignTechnicianSheet/AssignTechnicianSheet"
import UserPlus from "lucide-react-native/icons/user-plus"
import { findAppointment } from "utils/findAppointment"
import type { ActionDefinition } from "./types"

export const ASSIGN_TECHNICIAN: ActionDefinition = {
  Sheet: ({ latestJob: job, visibility }) => (
    <AssignTechnicianSheet
      {...visibility}
      jobId={job.id}
      jobNumber={job.jobNumber}
      technicianId={job.technicianId}
      visitWindow={
        findAppointment(job, "started") ?? findAppointment(job, "booked")
      }
      timeZone={job.location.timezone}
    />
  ),
  getControls({ job, hasTeam, t }) {
    if (!hasTeam) return []
    const labelKey = job.technicianId ? "changeTitle" : "title"
    return [
      { label: t(`schedule:assignment.${labelKey}`), menu: { icon: UserPlus } },
    ]
  },
}
