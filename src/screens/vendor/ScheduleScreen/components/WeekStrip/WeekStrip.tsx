import DateSheet from "components/DateSheet/DateSheet"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { daysInWeek } from "date-fns/constants"
import { useDisclosure } from "hooks/useDisclosure"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { sizes } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate } from "utils/dates"
import { capitalizeFirstLetter } from "utils/text"
import { type DatedVisit, getWeekStart, isOnDate } from "../../visitPeriods"
import DayButton from "../DayButton/DayButton"
import styles from "./styles"

type Props = {
  date: string
  today: string
  visits: DatedVisit[]
  onChange: (date: string) => void
}

export default function WeekStrip({ date, today, visits, onChange }: Props) {
  const { t } = useTranslation(["schedule", "common"])
  const dateSheet = useDisclosure()
  const weekDates = Array.from({ length: daysInWeek }, (_, index) =>
    addDaysToDate(getWeekStart(date), index)
  )

  return (
    <View>
      <Row gap="xs" style={styles.controls}>
        <TextButton
          label={capitalizeFirstLetter(formatDate(date, "monthYear"))}
          color="primary"
          trailingIcon={ChevronDown}
          onPress={dateSheet.open}
          style={styles.monthButton}
        />
        {date !== today && (
          <TextButton
            label={t("common:time.today")}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          size={sizes.icon}
          label={t("week.previous")}
          onPress={() => onChange(addDaysToDate(date, -daysInWeek))}
        />
        <IconButton
          icon={ChevronRight}
          size={sizes.icon}
          label={t("week.next")}
          onPress={() => onChange(addDaysToDate(date, daysInWeek))}
        />
      </Row>
      <Row role="tablist" gap="xxs" justify="space-between">
        {weekDates.map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            visits={visits.filter((visit) => isOnDate(visit, weekDate))}
            isToday={weekDate === today}
            isSelected={weekDate === date}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </Row>
      <DateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        title={t("week.pickDay")}
        value={date}
        onSelect={onChange}
      />
    </View>
  )
}
