import { View } from "react-native"
import AppText from "components/AppText/AppText"
import type { TextColor } from "styles/theme"
import styles from "./styles"

type Props = { label: string; value: string; valueColor?: TextColor }

export default function KeyValueRow({ label, value, valueColor }: Props) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="label"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  )
}
