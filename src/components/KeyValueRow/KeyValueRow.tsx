import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { TextColor } from "styles/theme"
import styles from "./styles"

type Props = { label: string; value: string; valueColor?: TextColor }

export default function KeyValueRow({ label, value, valueColor }: Props) {
  const isStacked = useIsLargeText()

  return (
    <View accessible style={!isStacked && styles.row}>
      <AppText color="secondary" style={!isStacked && styles.label}>
        {label}
      </AppText>
      <AppText
        variant="label"
        color={valueColor}
        style={!isStacked && styles.value}
      >
        {value}
      </AppText>
    </View>
  )
}
