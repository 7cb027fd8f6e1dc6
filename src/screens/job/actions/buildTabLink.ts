import type { JobTab } from "../routes"
import type { ActionContext, ActionControl } from "./types"

/** Replaces a decision's control while `tab`, which shows its subject, is closed. */
export function buildTabLink(
  { t, showTab }: ActionContext,
  tab: Exclude<JobTab, "messages">
): Omit<ActionControl, "action"> {
  return {
    label: t(`actions.showTab.${tab}`),
    footer: {},
    isEnabledOffline: true,
    onPress: () => showTab(tab),
  }
}
