import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Divider from "components/Divider/Divider"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { TextColor } from "styles/theme"
import styles from "./styles"

type Props = {
  title: string
  titleColor?: TextColor
  status?: string
  statusColor?: TextColor
  /** A user's own text, which is truncated. */
  excerpt?: string
  subtitle?: string
  value?: string
  leading?: ReactNode
  /** Replaces the chevron. Not interactive: a control belongs in `action`. */
  trailing?: ReactNode
  /** A control beside the row's pressable area. */
  action?: ReactNode
  onPress?: () => void
  isDisabled?: boolean
  /** For a row in a card or a summary: less padding and no divider. */
  isCompact?: boolean
  hasDivider?: boolean
  accessibilityLabel?: string
}

/** Large text and an excerpt need the row's full width, including the chevron's. */
function getAccessoryPosition(isLargeText: boolean, hasExcerpt: boolean) {
  if (isLargeText) return "below"
  return hasExcerpt ? "besideTitle" : "end"
}

export default function ListRow({
  title,
  titleColor,
  status,
  statusColor = "secondary",
  excerpt,
  subtitle,
  value,
  leading,
  trailing,
  action,
  onPress,
  isDisabled = false,
  isCompact = false,
  hasDivider = !isCompact,
  accessibilityLabel,
}: Props) {
  const isLargeText = useIsLargeText()
  const accessoryPosition = getAccessoryPosition(isLargeText, Boolean(excerpt))
  const hasChevron =
    onPress &&
    accessoryPosition === "end" &&
    !value &&
    !action &&
    trailing === undefined
  const accessories = Boolean(value || trailing) && (
    <Row
      gap="md"
      isWrapping={isLargeText}
      style={isLargeText && styles.stackedAccessories}
    >
      {trailing}
      {value ? <AppText variant="rowTitle">{value}</AppText> : null}
    </Row>
  )

  const canWrapAction = isLargeText && Boolean(action)
  const contentStyle = [
    styles.content,
    isCompact && styles.compact,
    canWrapAction && styles.wideContent,
  ]
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Row align="flex-start">
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={isDisabled ? "secondary" : titleColor}
              numberOfLines={isLargeText ? undefined : 2}
            >
              {title}
            </AppText>
            {status ? (
              <AppText variant="label" color={statusColor}>
                {status}
              </AppText>
            ) : null}
          </View>
          {accessoryPosition === "besideTitle" && accessories}
        </Row>
        {excerpt ? (
          <AppText variant="bodySmall" numberOfLines={isLargeText ? 2 : 1}>
            {excerpt}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {accessoryPosition === "below" && accessories}
      </View>
      {accessoryPosition === "end" && accessories}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </>
  )

  return (
    <View>
      <Row isWrapping={canWrapAction} justify="flex-end">
        {onPress ? (
          <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {action}
      </Row>
      {hasDivider && <Divider />}
    </View>
  )
}
