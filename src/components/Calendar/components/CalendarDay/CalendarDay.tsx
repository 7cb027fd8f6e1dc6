import { useContext } from "react"
import { View } from "react-native"
import type { DateData } from "react-native-calendars"
import AppText from "components/AppText/AppText"
import { CalendarContext } from "components/Calendar/CalendarContext"
import Touchable from "components/Touchable/Touchable"
import { fontScaleLimits } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import styles from "./styles"

type Props = { date?: DateData }

export default function CalendarDay({ date: dateData }: Props) {
  const calendar = useContext(CalendarContext)
  if (!calendar || !dateData) return null

  const { selection, minDate, maxDate, today, onSelect } = calendar
  const date = dateData.dateString
  const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date)
  const isEndpoint = date === selection?.from || date === selection?.to
  const isSelected =
    selection !== null && date >= selection.from && date <= selection.to
  const isToday = date === today

  return (
    <Touchable
      aria-label={formatDate(date, "full")}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.day,
          isToday && styles.today,
          isSelected && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <AppText
          variant={isEndpoint || isToday ? "bodyStrong" : "bodyMedium"}
          color={isEndpoint ? "inverse" : "primary"}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {dateData.day}
        </AppText>
      </View>
    </Touchable>
  )
}
