import AppText from "components/AppText/AppText"
import Divider from "components/Divider/Divider"
import IconText from "components/IconText/IconText"
import Row from "components/Row/Row"
import { useIsOnline } from "hooks/useIsOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ListRow from "components/ListRow/ListRow"
import type { NotificationPreference } from "services/api/notifications"
import { useIsLargeText } from "hooks/useIsLargeText"
import { fontScaleLimits } from "styles/theme"
import PreferenceToggle from "../PreferenceToggle/PreferenceToggle"
import styles from "./styles"

type Props = { preferences: NotificationPreference[] }

/** A row for each topic, with a column for each channel. */
export default function PreferenceTable({ preferences }: Props) {
  const { t } = useTranslation(["notifications", "common"])
  const isOnline = useIsOnline()
  const isLargeText = useIsLargeText()
  const topics = [...new Set(preferences.map(({ topic }) => topic))]
  const channels = [...new Set(preferences.map(({ channel }) => channel))]

  function renderCell(topic: string, channel: string) {
    const preference = preferences.find(
      (candidate) => candidate.topic === topic && candidate.channel === channel
    )
    return (
      <View key={channel} style={styles.cell}>
        {preference && (
          <PreferenceToggle preference={preference} isDisabled={!isOnline} />
        )}
      </View>
    )
  }

  function renderTopic(topic: NotificationPreference["topic"]) {
    const cells = (
      <Row gap="xs" justify="flex-end" style={styles.cells}>
        {channels.map((channel) => renderCell(topic, channel))}
      </Row>
    )
    return (
      <View key={topic}>
        <ListRow
          title={t(`settings.topics.${topic}.title`)}
          subtitle={t(`settings.topics.${topic}.description`)}
          action={!isLargeText && cells}
          hasDivider={false}
        />
        {isLargeText && cells}
        <Divider />
      </View>
    )
  }

  return (
    <>
      {!isOnline && (
        <IconText icon={WifiOff} text={t("common:states.needsConnection")} />
      )}
      <View>
        <Row gap="xs" justify="flex-end" aria-hidden>
          {channels.map((channel) => (
            <View key={channel} style={styles.cell}>
              <AppText
                variant="captionStrong"
                color="secondary"
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {t(`settings.channels.${channel}`)}
              </AppText>
            </View>
          ))}
        </Row>
        {topics.map(renderTopic)}
      </View>
    </>
  )
}
