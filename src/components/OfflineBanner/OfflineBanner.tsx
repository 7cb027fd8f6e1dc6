import IconText from "components/IconText/IconText"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useIsOnline } from "hooks/useIsOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { type ReactNode, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context"
import { useOutboxItems } from "services/outbox/useOutboxItems"
import { isVisitItem, listUnsentVisits } from "services/outbox/visitItems"
import { useSessionUser } from "services/session/useCurrentUser"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

type Props = { children: ReactNode }

/** Renders the banner above `children`, and sets their top inset to 0 while visible. */
export default function OfflineBanner({ children }: Props) {
  const { t } = useTranslation(["messaging", "common"])
  const isOnline = useIsOnline()
  const user = useSessionUser()
  const insets = useSafeAreaInsets()
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline]
  )
  const pendingItems = useOutboxItems().filter(
    (item) => item.refusalReason === null
  )
  // A visit's start and report count as one item.
  const waitingItems = [
    ...pendingItems.filter((item) => !isVisitItem(item)),
    ...listUnsentVisits(pendingItems).flatMap(
      ({ start, report }) => report ?? start ?? []
    ),
  ]

  function describeOfflineState(): string {
    if (!user) return t("common:states.offlineTitle")
    const [kind, otherKind] = new Set(waitingItems.map((item) => item.kind))
    if (!kind) return t("offline.nothingWaiting")
    const noun = otherKind || kind === "selfCheckFix" ? "item" : kind
    return t(`offline.${noun}`, { count: waitingItems.length })
  }

  const text = isOnline ? undefined : describeOfflineState()
  useAnnouncement(text)

  return (
    <View style={styles.container}>
      {text !== undefined && (
        <View
          accessible
          role="status"
          style={[styles.banner, { marginTop: insets.top }]}
        >
          <IconText
            icon={WifiOff}
            text={text}
            color="inverse"
            variant="label"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  )
}
