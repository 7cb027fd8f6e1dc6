import type { ActionButtonsProps } from "components/ActionButtons/ActionButtons"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import type { JobTab } from "../routes"
import { ACTION_DEFINITIONS } from "./actionDefinitions"
import type { ActionContext, ActionControl, JobAction } from "./types"

const JOB_ACTIONS = Object.keys(ACTION_DEFINITIONS) as JobAction[]

/** Returns the controls of the actions that `context.job` allows. */
export function listControls(context: ActionContext): ActionControl[] {
  const allowedActions = JOB_ACTIONS.filter((action) =>
    context.job.allowedActions.includes(action)
  )
  return allowedActions.flatMap((action) =>
    ACTION_DEFINITIONS[action].getControls(context).map((control) => ({
      action,
      onPress: () => context.openSheet(action),
      ...control,
    }))
  )
}

export function listMenuItems(controls: ActionControl[]): MenuItem[] {
  return controls.flatMap(({ menu, label, onPress, isEnabledOffline }) =>
    menu ? [{ ...menu, label, onPress, isOnlineOnly: !isEnabledOffline }] : []
  )
}

/** Several `controls` can be footer candidates. Those of the open `tab` have priority. */
export function getFooterButtons(
  controls: ActionControl[],
  tab: JobTab
): ActionButtonsProps | undefined {
  const tabControls = controls.filter(({ footer }) => footer?.tab === tab)
  const primary =
    tabControls.find(({ footer }) => footer?.isSubjectSelected) ??
    tabControls[0] ??
    controls.find(({ footer }) => footer)
  if (!primary?.footer) return undefined

  const { secondaryAction, secondaryLabel } = primary.footer
  const secondary = controls.find(({ action }) => action === secondaryAction)
  return {
    primary: { isIrreversible: !primary.isEnabledOffline, ...primary },
    secondary: secondary && {
      ...secondary,
      label: secondaryLabel ?? secondary.label,
    },
    isOnlineOnly: !primary.isEnabledOffline,
  }
}
