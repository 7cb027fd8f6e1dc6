import type { ButtonProps } from "components/Button/Button"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import type { TFunction } from "i18next"
import type { RootNavigation } from "navigation/types"
import type { ComponentType } from "react"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import type { JobTab } from "../routes"
import type { DirectMutations } from "./useDirectMutations"

export type JobAction = Schemas["JobAction"]

export type ActionContext = {
  job: JobDetail
  role: Schemas["Role"]
  /** Whether the user has colleagues to assign the job to. */
  hasTeam: boolean
  isOnline: boolean
  tab: JobTab
  selectedSlot: Schemas["Appointment"] | undefined
  t: TFunction<["job", "vendor", "coordinator", "schedule", "today"]>
  navigation: RootNavigation
  mutations: DirectMutations
  openSheet: (action: JobAction) => void
  showTab: (tab: JobTab) => void
}

type FooterPlacement = {
  /** The tab that shows the action's subject, where the control has priority. */
  tab?: JobTab
  /** Gives priority over other controls of `tab`. */
  isSubjectSelected?: boolean
  /** Shown beside the control if it is allowed. */
  secondaryAction?: JobAction
  /** Replaces the label of `secondaryAction`. */
  secondaryLabel?: string
}

/** A control without `menu` or `footer` shows only as a `secondaryAction`. */
type ControlOptions = Pick<
  ButtonProps,
  "label" | "variant" | "isLoading" | "isDisabled" | "isIrreversible"
> & {
  /** Lists the control in the job's menu. */
  menu?: Pick<MenuItem, "icon" | "subtitle" | "isDestructive">
  /** Makes the control a candidate for the footer's primary button. */
  footer?: FooterPlacement
  /** For a control that opens a form or queues its write. */
  isEnabledOffline?: boolean
}

type PressHandler = Pick<ButtonProps, "onPress">

export type ActionControl = ControlOptions &
  PressHandler & { action: JobAction }

export type ActionSheetProps = {
  /**
   * The job as it was when the sheet opened. A decision names the quote,
   * invoice or visit that the user saw, even if a live update has replaced it.
   */
  job: JobDetail
  latestJob: JobDetail
  visibility: Required<SheetVisibilityProps>
  /** Closes this sheet, and opens the sheet of `action` once it is dismissed. */
  replaceSheet: (action: JobAction) => void
}

/** `getControls` runs only while the server allows the action. */
export type ActionDefinition =
  | {
      Sheet?: undefined
      getControls: (context: ActionContext) => (ControlOptions & PressHandler)[]
    }
  | {
      /** Opened by a control that has no `onPress`. */
      Sheet: ComponentType<ActionSheetProps>
      getControls: (
        context: ActionContext
      ) => (ControlOptions & Partial<PressHandler>)[]
    }

export type ActionGroup = Partial<Record<JobAction, ActionDefinition>>
