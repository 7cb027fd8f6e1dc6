import type { ScreenProps } from "navigation/types"
import { useEffect, useRef } from "react"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isTechnician } from "utils/isTechnician"
import { getDefaultTab } from "../jobProgress"
import type { JobTab } from "../routes"

export function useJobTabs(): JobTab[] {
  return isTechnician(useCurrentUser())
    ? ["quote", "schedule", "messages"]
    : ["quote", "schedule", "invoice", "messages"]
}

/**
 * Returns the route's `tab`, else the tab of the job's next step. When that step
 * moves to another tab, `tab` is cleared, unless the user is in the chat.
 */
export function useJobTab(
  { route, navigation }: ScreenProps<"JobDetail">,
  job: JobDetail | undefined
): JobTab {
  const { tab } = route.params
  const tabs = useJobTabs()
  const defaultTab = job && getDefaultTab(job)
  const previousDefaultTab = useRef(defaultTab)

  useEffect(() => {
    const hasMoved =
      previousDefaultTab.current && previousDefaultTab.current !== defaultTab
    previousDefaultTab.current = defaultTab
    if (hasMoved && tab && tab !== "messages")
      navigation.setParams({ tab: undefined })
  }, [defaultTab, navigation, tab])

  const requestedTab = tab ?? defaultTab ?? "quote"
  return tabs.includes(requestedTab) ? requestedTab : "schedule"
}
