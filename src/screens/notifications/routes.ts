import NotificationSettingsScreen from "./NotificationSettingsScreen/NotificationSettingsScreen"
import NotificationsScreen from "./NotificationsScreen/NotificationsScreen"

export type NotificationsParamList = {
  Notifications: undefined
  NotificationSettings: undefined
}

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
}
