import AppText from "components/AppText/AppText"
import ProgressBar from "components/ProgressBar/ProgressBar"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import type { BreakdownRow } from "services/api/spending"
import { formatMoney } from "utils/numberFormat"
import styles from "./styles"

type Props = {
  row: BreakdownRow
  highestTotal: number
  currency: string
  onPress: () => void
}

export default function BreakdownBar({
  row,
  highestTotal,
  currency,
  onPress,
}: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <AppText style={styles.name}>{row.name}</AppText>
        <AppText variant="label">{formatMoney(row.total, currency)}</AppText>
      </Row>
      <ProgressBar
        fraction={highestTotal > 0 ? Number(row.total) / highestTotal : 0}
      />
    </Touchable>
  )
}
