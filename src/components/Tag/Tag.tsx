import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { colors, fontScaleLimits, tones, type Tone } from "styles/theme"
import styles from "./styles"

type Props = { label: string; tone?: Tone; isSolid?: boolean }

export default function Tag({
  label,
  tone = "neutral",
  isSolid = false,
}: Props) {
  const { foreground, background } = tones[tone]
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: isSolid ? foreground : background },
      ]}
    >
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={{ color: isSolid ? colors.textInverse : foreground }}
      >
        {label}
      </AppText>
    </View>
  )
}
