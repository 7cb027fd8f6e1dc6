import AppText from "components/AppText/AppText"
import Touchable from "components/Touchable/Touchable"
import { useRef } from "react"
import { ScrollView, View } from "react-native"
import type { MonthSpending } from "services/api/spending"
import { fontScaleLimits } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { formatCompactMoney, formatMoney } from "utils/numberFormat"
import { capitalizeFirstLetter } from "utils/text"
import styles, { MAX_BAR_HEIGHT } from "./styles"

const LABEL_PROPS = {
  variant: "caption",
  color: "secondary",
  align: "center",
  maxFontSizeMultiplier: fontScaleLimits.compact,
} as const

type Props = {
  months: readonly MonthSpending[]
  currency: string
  onSelect: (month: MonthSpending) => void
}

/** Scrolls horizontally if the bars of `months` would be narrower than a touch target. */
export default function MonthChart({ months, currency, onSelect }: Props) {
  const scrollViewRef = useRef<ScrollView>(null)
  const highestTotal = Math.max(1, ...months.map(({ total }) => Number(total)))

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.chart}
      contentContainerStyle={styles.columns}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({ animated: false })
      }
    >
      {months.map((month, index) => (
        <Touchable
          key={month.firstDay}
          aria-label={`${formatDate(month.firstDay, "longMonthYear")}, ${formatMoney(month.total, currency)}`}
          disabled={month.jobCount === 0}
          onPress={() => onSelect(month)}
          style={styles.column}
        >
          <AppText {...LABEL_PROPS}>
            {formatCompactMoney(month.total, currency)}
          </AppText>
          <View
            style={[
              styles.bar,
              index === months.length - 1 && styles.latestBar,
              { height: (MAX_BAR_HEIGHT * Number(month.total)) / highestTotal },
            ]}
          />
          <AppText {...LABEL_PROPS}>
            {capitalizeFirstLetter(formatDate(month.firstDay, "month"))}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  )
}
