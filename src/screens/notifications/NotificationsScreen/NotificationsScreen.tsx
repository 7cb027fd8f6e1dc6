import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import Settings from "lucide-react-native/icons/settings"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"
import NotificationRow from "./components/NotificationRow/NotificationRow"
import RejectedMessages from "./components/RejectedMessages/RejectedMessages"
import UnreadSummary from "./components/UnreadSummary/UnreadSummary"

export default function NotificationsScreen({
  navigation,
}: ScreenProps<"Notifications">) {
  const { t } = useTranslation("notifications")
  const notifications = usePagedQuery("/notifications")
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t("settings.title")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  )

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("title")} trailing={settingsButton} />}
    >
      <PagedList
        query={notifications}
        items={notifications.data}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        header={
          <>
            <RejectedMessages />
            {notifications.data && <UnreadSummary />}
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
      />
    </Screen>
  )
}
