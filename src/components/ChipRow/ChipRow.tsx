import { ScrollView, View, type ViewProps } from "react-native"
import styles from "./styles"

type Props = Pick<ViewProps, "role" | "aria-label" | "children"> & {
  /** Renders the chips in one row that scrolls across the page gutter. */
  isScrollable?: boolean
}

export default function ChipRow({ isScrollable = false, ...viewProps }: Props) {
  if (!isScrollable) {
    return <View style={styles.wrapping} {...viewProps} />
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  )
}
