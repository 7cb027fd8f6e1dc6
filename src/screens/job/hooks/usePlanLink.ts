import type { MenuItem } from "components/MenuSheet/MenuSheet"
import Repeat from "lucide-react-native/icons/repeat"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The menu item that opens the maintenance plan with `planId`. */
export function usePlanLink({ planId }: JobDetail): MenuItem | undefined {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const { role } = useCurrentUser()

  if (!planId || role === "vendor") return undefined
  return {
    label: t("plan.view"),
    icon: Repeat,
    onPress: () => navigation.navigate("PlanDetail", { planId }),
  }
}
