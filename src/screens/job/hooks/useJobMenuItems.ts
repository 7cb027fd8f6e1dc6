import Ban from "lucide-react-native/icons/ban"
import Banknote from "lucide-react-native/icons/banknote"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CalendarX from "lucide-react-native/icons/calendar-x"
import CircleX from "lucide-react-native/icons/circle-x"
import Pencil from "lucide-react-native/icons/pencil"
import Repeat from "lucide-react-native/icons/repeat"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import Siren from "lucide-react-native/icons/siren"
import Star from "lucide-react-native/icons/star"
import Truck from "lucide-react-native/icons/truck"
import UserMinus from "lucide-react-native/icons/user-minus"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { JobSheets } from "./useJobSheets"
import { useRepeatRequest } from "./useRepeatRequest"
import { useSupportCall } from "./useSupportCall"

/** The actions that open a sheet, in menu order. The footer holds the others. */
const SHEET_ACTIONS = [
  { action: "change_urgency", icon: Siren, isDestructive: false },
  { action: "request_reschedule", icon: CalendarClock, isDestructive: false },
  { action: "report_missed_visit", icon: CalendarX, isDestructive: false },
  { action: "rate_vendor", icon: Star, isDestructive: false },
  { action: "record_payment", icon: Banknote, isDestructive: false },
  { action: "unassign_vendor", icon: UserMinus, isDestructive: true },
  { action: "close_unrepaired", icon: Wrench, isDestructive: true },
  { action: "waive_payment", icon: Ban, isDestructive: true },
  { action: "cancel_job", icon: CircleX, isDestructive: true },
] as const

export function useJobMenuItems(job: JobDetail, sheets: JobSheets): MenuItem[] {
  const { t } = useTranslation(["job", "coordinator", "maintenance"])
  const navigation = useRootNavigation()
  const { role } = useCurrentUser()
  const supportCall = useSupportCall(job)
  const repeatRequest = useRepeatRequest(job)
  const items: MenuItem[] = []

  if (job.allowedActions.includes("update_request")) {
    items.push({
      label: t("menu.update_request"),
      icon: Pencil,
      isOnlineOnly: true,
      onPress: () => navigation.navigate("EditRequest", { jobId: job.id }),
    })
  }
  if (job.allowedActions.includes("unassign_vendor")) {
    items.push({
      label: t("coordinator:assign.reassignTitle"),
      icon: Truck,
      isOnlineOnly: true,
      onPress: () =>
        navigation.navigate("AssignVendor", { jobId: job.id }, { pop: true }),
    })
  }
  if (repeatRequest) items.push({ ...repeatRequest, icon: RotateCw })
  const { planId } = job
  if (planId && role !== "vendor") {
    items.push({
      label: t("maintenance:plan.view"),
      icon: Repeat,
      onPress: () => navigation.navigate("PlanDetail", { planId }),
    })
  }

  const sheetItems = SHEET_ACTIONS.filter(({ action }) =>
    job.allowedActions.includes(action)
  ).map(({ action, ...item }) => ({
    ...item,
    label: t(`menu.${action}`),
    isOnlineOnly: true,
    onPress: () => sheets.open(action),
  }))
  items.push(...sheetItems)
  if (supportCall) items.push(supportCall)
  return items
}
