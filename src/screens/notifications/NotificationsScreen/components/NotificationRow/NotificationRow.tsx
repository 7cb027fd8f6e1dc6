import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import IconTile from "components/IconTile/IconTile"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  getNotificationTarget,
  openTarget,
} from "screens/notifications/notificationTarget"
import { TOPIC_ICONS } from "screens/notifications/topicIcons"
import {
  type Notification,
  useMarkNotificationsRead,
} from "services/api/notifications"
import { fontScaleLimits } from "styles/theme"
import { formatTimestamp } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = { notification: Notification }

function NotificationRow({ notification }: Props) {
  const { t } = useTranslation("notifications")
  const markRead = useMarkNotificationsRead()
  const { id, topic, title, subtitle, excerpt, isRead } = notification
  const target = getNotificationTarget(notification)
  const time = formatTimestamp(notification.createdAt)

  function handlePress() {
    if (!isRead) markRead.mutate({ notificationId: id })
    if (target) openTarget(target)
  }

  return (
    <View>
      <Touchable
        aria-label={joinDetails([
          !isRead && t("unread"),
          title,
          subtitle,
          excerpt,
          time,
        ])}
        disabled={isRead && !target}
        onPress={handlePress}
        style={styles.row}
      >
        <View>
          <IconTile
            icon={TOPIC_ICONS[topic]}
            tone={isRead ? "neutral" : "warning"}
          />
          {!isRead && <View style={styles.unreadDot} />}
        </View>
        <Column isFlexible gap="xxs">
          <Row align="baseline" justify="space-between">
            <Column isFlexible>
              <AppText variant={isRead ? "bodyMedium" : "bodyStrong"}>
                {title}
              </AppText>
            </Column>
            <AppText
              variant="footnote"
              color="secondary"
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {time}
            </AppText>
          </Row>
          {excerpt ? (
            <AppText variant="bodySmall" numberOfLines={2}>
              {excerpt}
            </AppText>
          ) : null}
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        </Column>
      </Touchable>
      <Divider />
    </View>
  )
}

export default memo(NotificationRow)
