import Avatar from "components/Avatar/Avatar"
import type { PickerOption } from "components/PickerSheet/PickerSheet"
import { useVendorTeam } from "hooks/useVendorTeam"
import { useTranslation } from "react-i18next"
import { useAllPagesQuery } from "services/api/pagination"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatTimeRange } from "utils/dateFormat"
import type { TimeWindow } from "utils/dates"

type Option = PickerOption<string>

/** Lists the vendor's users, each with their other visits during `visitWindow`. */
export function useTechnicianOptions(
  jobId: string,
  visitWindow: TimeWindow | undefined,
  timeZone: string
): Option[] {
  const { t } = useTranslation("schedule")
  const currentUser = useCurrentUser()
  const { members } = useVendorTeam()
  const overlaps = useAllPagesQuery("/jobs/{jobId}/overlapping-visits", {
    params: {
      path: { jobId },
      query: {
        start: visitWindow?.start ?? "",
        end: visitWindow?.end ?? "",
      },
    },
    enabled: visitWindow !== undefined,
    staleTime: 0,
  })

  function describeAvailability(
    userId: string
  ): Pick<Option, "subtitle" | "warning"> {
    if (!visitWindow) return {}
    if (overlaps.isError || overlaps.isPaused)
      return { subtitle: t("assignment.unchecked") }
    // A cached response may predate the last assignment.
    if (!overlaps.data || !overlaps.isFetchedAfterMount)
      return { subtitle: t("assignment.checking") }

    const visits = overlaps.data.filter(
      ({ technicianId }) => technicianId === userId
    )
    const [firstVisit] = visits
    if (!firstVisit) return { subtitle: t("assignment.free") }
    return {
      warning: t("assignment.overlap", {
        count: visits.length,
        jobNumber: firstVisit.jobNumber,
        time: formatTimeRange(firstVisit, timeZone),
      }),
    }
  }

  return members.map(({ id, name }) => ({
    value: id,
    label: id === currentUser.id ? t("assignment.self", { name }) : name,
    leading: <Avatar name={name} userId={id} />,
    ...describeAvailability(id),
  }))
}
