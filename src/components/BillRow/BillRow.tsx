import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import styles from "./styles"

type Props = {
  title: string
  detail?: string
  warnings?: readonly string[]
  amount: string
}

export default function BillRow({
  title,
  detail,
  warnings = [],
  amount,
}: Props) {
  return (
    <View accessible style={styles.row}>
      <Column isFlexible>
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
      <AppText variant="bodyStrong">{amount}</AppText>
    </View>
  )
}
