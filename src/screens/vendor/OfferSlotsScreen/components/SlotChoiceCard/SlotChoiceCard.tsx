import RadioCard from "components/RadioCard/RadioCard"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatTimeRange, formatWindow } from "utils/dateFormat"
import type { SlotChoice } from "../../slotChoices"

type Props = {
  job: JobDetail
  choice: SlotChoice
  isDisabled: boolean
  onPress: () => void
}

export default function SlotChoiceCard({ job, choice, ...cardProps }: Props) {
  const { t } = useTranslation(["vendor", "schedule"])
  const currentUser = useCurrentUser()
  const timeZone = job.location.timezone
  const { data: visits = [] } = useApiQuery(
    "/jobs/{jobId}/overlapping-visits",
    {
      params: {
        path: { jobId: job.id },
        query: {
          start: choice.start,
          end: choice.end,
          isSameTechnicianOnly: true,
        },
      },
      cacheScope: { technicianId: job.technicianId },
      staleTime: 0,
      select: (page) => page.results,
    }
  )
  const [firstVisit] = visits
  const isForColleague = job.technicianId && job.technicianId !== currentUser.id

  return (
    <RadioCard
      {...cardProps}
      kind="checkbox"
      title={formatWindow(choice, timeZone)}
      subtitle={choice.isPreferred ? t("slots.preferred") : undefined}
      note={
        firstVisit &&
        t(isForColleague ? "schedule:slotOverlap" : "slots.overlap", {
          name: job.technicianName,
          count: visits.length,
          jobNumber: firstVisit.jobNumber,
          location: firstVisit.locationName,
          time: formatTimeRange(firstVisit, timeZone),
        })
      }
      isSelected={choice.isSelected}
    />
  )
}
