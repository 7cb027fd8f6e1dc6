import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import { useIsLargeText } from "hooks/useIsLargeText"
import { type Tone } from "styles/theme"
import styles from "./styles"

type Props = {
  label: string
  caption?: string
  amount: string
  /** Tints the background. The amount keeps the primary text color. */
  tone?: Tone
  isStacked?: boolean
}

export default function AmountCard({
  label,
  caption,
  amount,
  tone = "neutral",
  isStacked = false,
}: Props) {
  const isLargeText = useIsLargeText()
  const isInline = !isStacked && !isLargeText

  return (
    <Card tone={tone} style={isInline ? styles.inline : styles.stacked}>
      <View style={isInline && styles.inlineLabels}>
        <AppText variant="label">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
    </Card>
  )
}
