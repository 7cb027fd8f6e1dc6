import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import styles from "./styles"

type Props = {
  label: string
  trailing?: ReactNode
  isFocused?: boolean
  isInvalid: boolean
  isDisabled: boolean
  children: ReactNode
}

/** The outline and inner label shared by `TextField` and `SelectField`. */
export default function FieldFrame({
  label,
  trailing,
  isFocused = false,
  isInvalid,
  isDisabled,
  children,
}: Props) {
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        <AppText
          aria-hidden
          variant="footnoteStrong"
          color={isInvalid ? "accent" : "primary"}
        >
          {label}
        </AppText>
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  )
}
