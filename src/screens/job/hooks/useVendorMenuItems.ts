import type { MenuItem } from "components/MenuSheet/MenuSheet"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import Check from "lucide-react-native/icons/check"
import CircleX from "lucide-react-native/icons/circle-x"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import Play from "lucide-react-native/icons/play"
import Receipt from "lucide-react-native/icons/receipt"
import Siren from "lucide-react-native/icons/siren"
import Timer from "lucide-react-native/icons/timer"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDateTime } from "utils/dateFormat"
import { listVendorActions } from "../vendorActions"
import type { VendorControls } from "./useVendorActions"

const ICONS = {
  accept: Check,
  reject: CircleX,
  sendCallOut: Siren,
  writeQuote: FilePenLine,
  reviseQuote: FilePenLine,
  writeChangeOrder: FilePenLine,
  offerSlots: CalendarPlus,
  offerOtherSlots: CalendarPlus,
  startVisit: Play,
  startReturn: Play,
  finishVisit: ClipboardCheck,
  writeInvoice: Receipt,
  reviseInvoice: Receipt,
}

/** The vendor's items of Job detail's menu. It is empty for other roles. */
export function useVendorMenuItems(
  job: JobDetail,
  controls: VendorControls
): MenuItem[] {
  const { t } = useTranslation("vendor")
  const navigation = useRootNavigation()
  const { role } = useCurrentUser()
  if (role !== "vendor") return []

  const actionItems = listVendorActions(job).map((name) => ({
    ...controls[name],
    label: t(`actions.${name}`),
    icon: ICONS[name],
    isDestructive: name === "reject",
  }))
  const correctableVisits = job.allowedActions.includes("correct_visit_time")
    ? job.appointments.filter(({ stage }) => stage === "finished")
    : []
  const correctionItems = correctableVisits.map((visit) => ({
    label: t("actions.correctTime"),
    subtitle: formatDateTime(
      visit.startedAt ?? visit.start,
      job.location.timezone
    ),
    icon: Timer,
    onPress: () =>
      navigation.navigate("VisitTime", {
        jobId: job.id,
        appointmentId: visit.id,
      }),
  }))
  return [...actionItems, ...correctionItems]
}
