import AppText from "components/AppText/AppText"
import Row from "components/Row/Row"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import styles from "./styles"

const BUCKETS = ["notDue", "recentlyOverdue", "longOverdue"] as const

/** The legend names each bucket and its amount, so the bar itself is decorative. */
export default function AgingBar({ total }: { total: Schemas["OwedTotal"] }) {
  const { t } = useTranslation("receivables")
  const buckets = BUCKETS.map((name) => ({
    name,
    amount: total[`${name}Total`],
  }))

  return (
    <View style={styles.container}>
      <Row aria-hidden gap="xs">
        {buckets
          .filter(({ amount }) => Number(amount) > 0)
          .map(({ name, amount }) => (
            <View
              key={name}
              style={[
                styles.segment,
                styles[name],
                { flexGrow: Number(amount) / Number(total.total) },
              ]}
            />
          ))}
      </Row>
      <Row isWrapping align="flex-start">
        {buckets.map(({ name, amount }) => (
          <View key={name} accessible style={styles.legendItem}>
            <Row gap="xs">
              <View style={[styles.dot, styles[name]]} />
              <AppText variant="caption" color="secondary">
                {t(`owed.${name}`)}
              </AppText>
            </Row>
            <AppText variant="bodyStrong">
              {formatMoney(amount, total.currency)}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  )
}
