import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import { type Tone } from "styles/theme"
import styles from "./styles"

type Props = {
  label: string
  caption?: string
  amount: string
  tone?: Tone
  isStacked?: boolean
}

export default function AmountCard({
  label,
  caption,
  amount,
  tone = "accent",
  isStacked = false,
}: Props) {
  return (
    <Card tone={tone} style={isStacked ? styles.stacked : styles.inline}>
      <View style={!isStacked && styles.inlineLabels}>
        <AppText variant="label">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText variant="amount" color={tone === "neutral" ? "primary" : tone}>
        {amount}
      </AppText>
    </Card>
  )
}
