import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import { useIsLargeText } from "hooks/useIsLargeText"
import styles from "./styles"

type Props = {
  title: string
  detail?: string
  warnings?: readonly string[]
  amount: string
}

export default function PricedDocumentRow({
  title,
  detail,
  warnings = [],
  amount,
}: Props) {
  const isStacked = useIsLargeText()

  return (
    <View accessible style={!isStacked && styles.row}>
      <Column isFlexible={!isStacked}>
        <AppText variant="bodyMedium">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        ) : null}
        {warnings.map((warning) => (
          <AppText key={warning} variant="captionStrong" color="warning">
            {warning}
          </AppText>
        ))}
      </Column>
      <AppText variant="bodyStrong" align="right">
        {amount}
      </AppText>
    </View>
  )
}
