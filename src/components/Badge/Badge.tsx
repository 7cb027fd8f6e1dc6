import { View, type StyleProp, type ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

const MAX_COUNT = 99

type Props = { count: number; style?: StyleProp<ViewStyle> }

export default function Badge({ count, style }: Props) {
  if (count <= 0) {
    return null
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="footnoteStrong"
        color="inverse"
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  )
}
