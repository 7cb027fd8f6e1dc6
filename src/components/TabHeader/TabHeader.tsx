import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import styles from "./styles"

type Props = {
  title: string
  trailing?: ReactNode
  /** Controls pinned under the title, such as segments, search and filters. */
  children?: ReactNode
}

export default function TabHeader({ title, trailing, children }: Props) {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  )
}
