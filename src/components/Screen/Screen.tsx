import { useState, type ReactNode, type Ref } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useBottomPadding } from "hooks/useBottomPadding"
import { useRefreshControl } from "hooks/useRefreshControl"
import { spacing } from "styles/theme"
import styles from "./styles"

/** Space under the caret for the field's border and its error line. */
const CARET_CLEARANCE = 40

type Props = {
  header?: ReactNode
  footer?: ReactNode
  /** Pass `false` when the content scrolls by itself. It then has no gutter. */
  isScrollable?: boolean
  /** Like `isScrollable={false}`, but changing it does not remount `children`. */
  isScrollLocked?: boolean
  onRefresh?: () => unknown
  contentStyle?: StyleProp<ViewStyle>
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  children: ReactNode
}

export default function Screen({
  header,
  footer,
  isScrollable = true,
  isScrollLocked = false,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
}: Props) {
  const insets = useSafeAreaInsets()
  const bottomPadding = useBottomPadding()
  const refreshControl = useRefreshControl(onRefresh, !isScrollLocked)
  const [footerHeight, setFooterHeight] = useState(0)

  // The keyboard covers the home indicator, so it may cover that padding too.
  const coveredPadding = bottomPadding - spacing.md
  const raisedFooterHeight = Math.max(0, footerHeight - coveredPadding)
  const paddingBottom = spacing.lg + (footerHeight > 0 ? 0 : bottomPadding)

  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          enabled={!isScrollLocked}
          scrollEnabled={!isScrollLocked}
          bottomOffset={raisedFooterHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom },
            contentStyle,
            isScrollLocked && styles.lockedContent,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: coveredPadding }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  )
}
