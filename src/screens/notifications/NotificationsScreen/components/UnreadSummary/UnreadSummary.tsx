import SectionHeader from "components/SectionHeader/SectionHeader"
import { useIsOnline } from "hooks/useIsOnline"
import { useTranslation } from "react-i18next"
import { showErrorToast } from "services/api/errors"
import { useMarkNotificationsRead } from "services/api/notifications"
import { useApiQuery } from "services/api/useApiQuery"

const MAX_EXACT_COUNT = 99

export default function UnreadSummary() {
  const { t } = useTranslation("notifications")
  const isOnline = useIsOnline()
  const count = useApiQuery("/me/unread-counts").data?.notificationCount ?? 0
  const markRead = useMarkNotificationsRead()

  if (count === 0) return null
  return (
    <SectionHeader
      title={
        count > MAX_EXACT_COUNT ? t("manyUnread") : t("unreadCount", { count })
      }
      action={{
        label: t("markAllRead"),
        isDisabled: !isOnline || markRead.isPending,
        onPress: () => markRead.mutate({}, { onError: showErrorToast }),
      }}
    />
  )
}
