import type { ActionButtonsProps } from "components/ActionButtons/ActionButtons"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import { useVendorTeam } from "hooks/useVendorTeam"
import { useIsOnline } from "hooks/useIsOnline"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useDeciderCall } from "../hooks/useDeciderCall"
import { usePlanLink } from "../hooks/usePlanLink"
import { useRepeatRequest } from "../hooks/useRepeatRequest"
import { useSupportCall } from "../hooks/useSupportCall"
import { getFooterButtons, listControls, listMenuItems } from "./actionControls"
import type { ActionContext } from "./types"
import { useActionSheet } from "./useActionSheet"
import { useDirectMutations } from "./useDirectMutations"

type ScreenState = Pick<
  ActionContext,
  "job" | "tab" | "selectedSlot" | "showTab"
>

type JobActions = {
  footerButtons: ActionButtonsProps | undefined
  menuItems: MenuItem[]
  sheet: ReactNode
  openSheet: ActionContext["openSheet"]
}

/** Derives the footer, menu and open sheet from the job's actions and its links. */
export function useJobActions(screenState: ScreenState): JobActions {
  const { job, tab } = screenState
  const { t } = useTranslation([
    "job",
    "vendor",
    "coordinator",
    "schedule",
    "today",
  ])
  const navigation = useRootNavigation()
  const { role } = useCurrentUser()
  const { hasTeam } = useVendorTeam()
  const isOnline = useIsOnline()
  const mutations = useDirectMutations(job)
  const { sheet, openSheet } = useActionSheet(job)
  const repeatRequest = useRepeatRequest(job)
  const planLink = usePlanLink(job)
  const supportCall = useSupportCall(job)
  const deciderCall = useDeciderCall(job)

  const controls = listControls({
    ...screenState,
    role,
    hasTeam,
    isOnline,
    t,
    navigation,
    mutations,
    openSheet,
  })
  const menuItems = [
    repeatRequest && { ...repeatRequest, icon: RotateCw },
    planLink,
    ...listMenuItems(controls),
    supportCall,
  ].filter((item) => item !== undefined)

  function buildFooterButtons(): ActionButtonsProps | undefined {
    if (repeatRequest && job.nextStep === "none")
      return { secondary: repeatRequest }
    const buttons = getFooterButtons(controls, tab)
    const hasMainAction = buttons && buttons.primary?.variant !== "secondary"
    if (!deciderCall || hasMainAction) return buttons
    return { primary: deciderCall, secondary: buttons?.primary }
  }

  return { footerButtons: buildFooterButtons(), menuItems, sheet, openSheet }
}
