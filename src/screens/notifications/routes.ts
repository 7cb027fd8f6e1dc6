export type NotificationsParamList = Record<never, never>

export const notificationsScreens = {}
