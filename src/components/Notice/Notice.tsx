import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Icon, { type IconComponent } from "components/Icon/Icon"
import TextButton, {
  type TextButtonProps,
} from "components/TextButton/TextButton"
import { useAnnouncement } from "hooks/useAnnouncement"
import { tones, type Tone } from "styles/theme"
import { joinDetails } from "utils/text"
import styles from "./styles"

const TONE_ICONS = {
  neutral: Info,
  info: Info,
  warning: TriangleAlert,
  accent: CircleAlert,
  success: CircleCheck,
}

type Props = {
  tone?: Tone
  icon?: IconComponent
  title?: string
  message?: string
  action?: TextButtonProps
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean
  children?: ReactNode
}

export default function Notice({
  tone = "info",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  isAlert = false,
  children,
}: Props) {
  useAnnouncement(isAlert ? joinDetails([title, message]) : undefined)

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      <Icon icon={icon} size={18} color={tone} />
      <Column isFlexible>
        <View accessible role={isAlert ? "alert" : undefined}>
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        </View>
        {children}
        {action && (
          <TextButton color={tone} {...action} style={styles.action} />
        )}
      </Column>
    </View>
  )
}
