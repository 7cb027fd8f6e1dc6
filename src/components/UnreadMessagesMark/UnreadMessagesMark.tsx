import Badge from "components/Badge/Badge"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import styles from "./styles"

type Props = { count: number; children: ReactNode }

/** Puts a job's unread message count on the corner of its tile. */
export default function UnreadMessagesMark({ count, children }: Props) {
  const { t } = useTranslation("notifications")

  return (
    <View>
      {children}
      {count > 0 && (
        <View
          role="img"
          aria-label={t("unreadMessages", { count })}
          style={styles.mark}
        >
          <Badge count={count} />
        </View>
      )}
    </View>
  )
}
