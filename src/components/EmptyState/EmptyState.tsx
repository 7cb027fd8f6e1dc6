import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Button, { type ButtonProps } from "components/Button/Button"
import Illustration, {
  type IllustrationName,
} from "components/Illustration/Illustration"
import { useIsLargeText } from "hooks/useIsLargeText"
import styles from "./styles"

const COMPACT_ILLUSTRATION_WIDTH = 132

type Props = {
  illustration: IllustrationName
  title: string
  message?: string
  action?: ButtonProps
  /** For a section or a sheet rather than a whole screen. */
  isCompact?: boolean
  children?: ReactNode
}

export default function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: Props) {
  const isLargeText = useIsLargeText()

  return (
    <View
      style={[
        styles.container,
        !isCompact && styles.fullSize,
        isLargeText && styles.fullWidth,
      ]}
    >
      <Illustration
        name={illustration}
        width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined}
      />
      <AppText
        role="heading"
        variant={isCompact ? "section" : "question"}
        align="center"
        style={!isCompact && styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button isCompact={isCompact} {...action} style={styles.action} />
      )}
      {children}
    </View>
  )
}
