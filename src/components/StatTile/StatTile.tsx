import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import type { TextColor } from "styles/theme"
import styles from "./styles"

type Props = {
  label: string
  value: string
  valueColor?: TextColor
  onPress?: () => void
}

export default function StatTile({ label, value, valueColor, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View accessible>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="header" color={valueColor}>
          {value}
        </AppText>
      </View>
    </Card>
  )
}
