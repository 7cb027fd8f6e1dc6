import ArrivalEstimateSheet from "components/ArrivalEstimateSheet/ArrivalEstimateSheet"
import Truck from "lucide-react-native/icons/truck"
import type { JobDetail } from "services/api/jobs"
import { findAppointment } from "utils/findAppointment"
import { isVisitDue } from "utils/isVisitDue"
import type { ActionGroup } from "./types"

function needsEstimate(job: JobDetail): boolean {
  const visit = findAppointment(job, "booked")
  if (!visit || job.expectedArrivalAt || job.workFinishedAt) return false
  return isVisitDue(visit, job.location.timezone, new Date())
}

/** On the day of a visit, the estimate precedes its start in the footer. */
export const ARRIVAL_ACTIONS = {
  send_arrival_estimate: {
    Sheet: ({ job, visibility }) => (
      <ArrivalEstimateSheet
        {...visibility}
        jobId={job.id}
        timeZone={job.location.timezone}
      />
    ),
    getControls({ job, t, isOnline }) {
      // An estimate is not queued, since it would be outdated on delivery.
      if (!isOnline) return []
      return [
        {
          label: t(
            `today:estimate.${job.expectedArrivalAt ? "update" : "send"}`
          ),
          menu: { icon: Truck },
          footer: needsEstimate(job)
            ? { secondaryAction: "start_visit" }
            : undefined,
        },
      ]
    },
  },
} satisfies ActionGroup
