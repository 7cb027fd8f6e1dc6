import AppText from "components/AppText/AppText"
import Touchable from "components/Touchable/Touchable"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { fontScaleLimits } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { capitalizeFirstLetter, joinDetails } from "utils/text"
import { type DatedVisit, needsTechnician } from "../../visitPeriods"
import styles from "./styles"

type Props = {
  date: string
  /** The visits on `date`. */
  visits: DatedVisit[]
  isToday: boolean
  isSelected: boolean
  onPress: () => void
}

/** A dot marks a day with visits, and a ring one that needs a technician. */
export default function DayButton({
  date,
  visits,
  isToday,
  isSelected,
  onPress,
}: Props) {
  const { t } = useTranslation("schedule")
  const hasVisits = visits.length > 0
  const hasUnassignedVisit = visits.some(needsTechnician)
  const color = isSelected ? "inverse" : "primary"
  const markStyle = hasUnassignedVisit
    ? [styles.ring, isSelected && styles.inverseRing]
    : [styles.dot, isSelected && styles.inverseDot]

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails([
        formatDate(date, "full"),
        hasVisits && t("week.visitCount", { count: visits.length }),
        hasUnassignedVisit && t("needsTechnician"),
      ])}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {capitalizeFirstLetter(formatDate(date, "weekday"))}
      </AppText>
      <AppText
        variant="section"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {formatDate(date, "day")}
      </AppText>
      <View style={styles.markSlot}>
        {hasVisits && <View style={markStyle} />}
      </View>
    </Touchable>
  )
}
