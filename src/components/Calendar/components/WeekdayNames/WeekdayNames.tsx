import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { fontScaleLimits } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate } from "utils/dates"
import styles from "./styles"

const REFERENCE_SUNDAY = "2023-01-01"
const WEEK_DATES = Array.from({ length: 7 }, (_, index) =>
  addDaysToDate(REFERENCE_SUNDAY, index)
)

export default function WeekdayNames() {
  return (
    <View aria-hidden style={styles.row}>
      {WEEK_DATES.map((date) => (
        <AppText
          key={date}
          variant="footnote"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.name}
        >
          {formatDate(date, "weekday")}
        </AppText>
      ))}
    </View>
  )
}
