import Badge from "components/Badge/Badge"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import styles from "./styles"

type Props = { count: number; children: ReactNode }

/** Renders `count` as a badge on the corner of `children`. */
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
