import {
  TrueSheet,
  type TrueSheetProps,
} from "@lodev09/react-native-true-sheet"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import AppText from "components/AppText/AppText"
import ErrorNotice from "components/ErrorNotice/ErrorNotice"
import IconButton from "components/IconButton/IconButton"
import { colors, fontScaleLimits, radius, spacing } from "styles/theme"
import styles from "./styles"
import { useSheetPresentation } from "./useSheetPresentation"

const MAX_HEIGHT_FRACTION = 0.9

export type SheetVisibilityProps = {
  isOpen: boolean
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void
  /** Called after the dismissal has finished, when iOS can present another modal. */
  onDismissed?: () => void
}

export type SheetFrameProps = SheetVisibilityProps & {
  title: string
  subtitle?: string
  /** Pinned under the title, such as a search field. */
  headerContent?: ReactNode
  footer?: ReactNode
  /** Rendered under the title, where it outlasts a toast. */
  error?: unknown
  /** Keeps the sheet open while its request runs. */
  isBusy?: boolean
  /** Uses a fixed height instead of fitting the content. */
  isTall?: boolean
  /** The ScrollView or list in `children`. Without one, a drag does not move the sheet. */
  scrollableRef?: TrueSheetProps["scrollableRef"]
  children?: ReactNode
}

/** The native sheet around scrollable `children`. `Sheet` adds a ScrollView. */
export default function SheetFrame({
  isOpen,
  onClose,
  onDismissed,
  title,
  subtitle,
  headerContent,
  footer,
  error,
  isBusy = false,
  isTall = false,
  scrollableRef,
  children,
}: SheetFrameProps) {
  const { t } = useTranslation("common")
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const presentationProps = useSheetPresentation({
    isOpen,
    onClose,
    onDismissed,
  })
  const paddingBottom = Math.max(spacing.md, insets.bottom)

  return (
    <TrueSheet
      {...presentationProps}
      detents={[isTall ? MAX_HEIGHT_FRACTION : "auto"]}
      maxContentHeight={windowHeight * MAX_HEIGHT_FRACTION}
      backgroundColor={colors.surface}
      backgroundStyle={styles.background}
      cornerRadius={radius.sheet}
      grabber={false}
      // On Android a draggable sheet intercepts the scroll gestures of a WebView.
      draggable={scrollableRef !== undefined}
      dismissible={!isBusy}
      // Without a handler, Android's back button would pop the screen behind.
      onDismissAttempt={Keyboard.dismiss}
      accessibilityOptions={{ paneTitle: title }}
      scrollableRef={scrollableRef}
      insetAdjustment="never"
      style={isTall && styles.tallContent}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="header"
                numberOfLines={3}
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="secondary"
                  maxFontSizeMultiplier={fontScaleLimits.compact}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t("actions.close")}
              isDisabled={isBusy}
              onPress={onClose}
            />
          </View>
          {headerContent}
          <ErrorNotice error={error} />
        </View>
      }
      footer={
        <View
          style={[
            styles.footer,
            { paddingBottom },
            !footer && styles.emptyFooter,
          ]}
        >
          {footer}
        </View>
      }
      // Only an absolute footer rises with the keyboard.
      footerOptions={{
        position: "absolute",
        keyboardOffset: spacing.md - paddingBottom,
      }}
    >
      {children}
    </TrueSheet>
  )
}
