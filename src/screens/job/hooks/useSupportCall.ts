import Headset from "lucide-react-native/icons/headset"
import { useTranslation } from "react-i18next"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import { useExternalLinks } from "hooks/useExternalLinks"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The action that phones the coordinators. */
export function useSupportCall({
  supportPhone,
}: JobDetail): MenuItem | undefined {
  const { t } = useTranslation("job")
  const { role } = useCurrentUser()
  const { callPhone } = useExternalLinks()

  if (role === "coordinator" || !supportPhone) return undefined
  return {
    label: t("contacts.callSupport"),
    subtitle: supportPhone,
    icon: Headset,
    onPress: () => callPhone(supportPhone),
  }
}
