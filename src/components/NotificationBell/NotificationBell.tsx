import IconButton from "components/IconButton/IconButton"
import Bell from "lucide-react-native/icons/bell"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "services/api/useApiQuery"
import { useRejectedMessages } from "services/outbox/useOutboxItems"

export default function NotificationBell() {
  const { t } = useTranslation(["notifications", "common"])
  const navigation = useRootNavigation()
  const unreadCount =
    useApiQuery("/me/unread-counts").data?.notificationCount ?? 0
  const count = unreadCount + useRejectedMessages().length
  const label = t("title")

  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t("common:labelWithBadge", { label, count }) : label}
      badgeCount={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  )
}
