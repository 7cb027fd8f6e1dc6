import type { ScreenProps } from "navigation/types"
import { useEffect, useRef } from "react"
import type { JobDetail } from "services/api/jobs"
import { getDefaultTab } from "../jobProgress"
import type { JobTab } from "../routes"

/**
 * Returns the route's `tab`, else the tab of the job's next step. When that step
 * moves to another tab, `tab` is cleared, unless the user is in the chat.
 */
export function useJobTab(
  { route, navigation }: ScreenProps<"JobDetail">,
  job: JobDetail | undefined
): JobTab {
  const { tab } = route.params
  const defaultTab = job && getDefaultTab(job)
  const previousDefaultTab = useRef(defaultTab)

  useEffect(() => {
    const hasMoved =
      previousDefaultTab.current && previousDefaultTab.current !== defaultTab
    previousDefaultTab.current = defaultTab
    if (hasMoved && tab && tab !== "messages")
      navigation.setParams({ tab: undefined })
  }, [defaultTab, navigation, tab])

  return tab ?? defaultTab ?? "quote"
}
