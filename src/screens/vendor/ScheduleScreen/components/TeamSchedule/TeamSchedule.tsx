import AssignTechnicianSheet from "components/AssignTechnicianSheet/AssignTechnicianSheet"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader, {
  type SectionHeaderProps,
} from "components/SectionHeader/SectionHeader"
import TextButton from "components/TextButton/TextButton"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { useItemSheet } from "hooks/useItemSheet"
import { useNow } from "hooks/useNow"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getTimeZone } from "react-native-localize"
import type { Visit } from "services/api/jobs"
import type { Member } from "services/api/team"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { capitalizeFirstLetter } from "utils/text"
import { findMainTimeZone } from "../../buildLanes"
import { buildScheduleItems, type ScheduleItem } from "../../buildScheduleItems"
import { useScheduleVisits } from "../../useScheduleVisits"
import { isOnDate } from "../../visitPeriods"
import EmptyDay from "../EmptyDay/EmptyDay"
import ScheduleHeader from "../ScheduleHeader/ScheduleHeader"
import TeamVisitRow from "../TeamVisitRow/TeamVisitRow"
import TechnicianLanes from "../TechnicianLanes/TechnicianLanes"
import WeekStrip from "../WeekStrip/WeekStrip"
import styles from "./styles"

type Props = { members: Member[] }

function renderHeading(props: SectionHeaderProps) {
  return (
    <View style={styles.heading}>
      <SectionHeader {...props} />
    </View>
  )
}

/** One day of a vendor that has several users. */
export default function TeamSchedule({ members }: Props) {
  const { t } = useTranslation("schedule")
  const now = useNow()
  const today = getZonedDate(now, getTimeZone())
  // Null follows the current date past midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null)
  const [technicianId, setTechnicianId] = useState<string>()
  const [showsOtherDays, setShowsOtherDays] = useState(false)
  const assignmentSheet = useItemSheet<Visit>()
  const date = selectedDate ?? today
  const { visits, query } = useScheduleVisits({ date, today, now })

  const timeZone = findMainTimeZone(visits) ?? getTimeZone()
  const technician = members.find(({ id }) => id === technicianId)
  const sheetVisit =
    visits.find(({ id }) => id === assignmentSheet.item?.id) ??
    assignmentSheet.item

  function selectDate(nextDate: string) {
    setSelectedDate(nextDate === today ? null : nextDate)
  }

  function renderItem({ item }: { item: ScheduleItem }) {
    switch (item.type) {
      case "unassignedHeading":
        return renderHeading({ title: t("needsTechnician") })
      case "overdueHeading":
        return renderHeading({ title: t("overdue") })
      case "dayHeading":
        return renderHeading({
          title: capitalizeFirstLetter(formatDate(date, "longWeekdayMonthDay")),
          action: technician && {
            label: t("everyone"),
            onPress: () => setTechnicianId(undefined),
          },
        })
      case "otherDaysToggle":
        return (
          <TextButton
            label={t("otherDays", { count: item.visitCount })}
            trailingIcon={showsOtherDays ? ChevronUp : ChevronDown}
            isExpanded={showsOtherDays}
            onPress={() => setShowsOtherDays(!showsOtherDays)}
          />
        )
      case "visit":
        return (
          <TeamVisitRow
            visit={item.visit}
            date={date}
            timeZone={timeZone}
            onAssign={() => assignmentSheet.open(item.visit)}
          />
        )
      case "emptyDay":
        return (
          <EmptyDay
            date={date}
            visits={visits}
            technician={technician}
            onDateChange={selectDate}
          />
        )
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScheduleHeader>
          <WeekStrip
            date={date}
            today={today}
            visits={visits}
            onChange={selectDate}
          />
        </ScheduleHeader>
      }
    >
      <PagedList
        key={date}
        query={query}
        items={buildScheduleItems(visits, {
          date,
          today,
          technicianId: technician?.id,
          showsOtherDays,
        })}
        keyExtractor={(item) =>
          item.type === "visit" ? item.visit.id : item.type
        }
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <>
            <UnsentReportsNotice />
            {query.data !== undefined && (
              <TechnicianLanes
                members={members}
                date={date}
                visits={visits.filter((visit) => isOnDate(visit, date))}
                timeZone={timeZone}
                selectedId={technician?.id}
                onSelect={setTechnicianId}
              />
            )}
          </>
        }
        empty={null}
      />
      {sheetVisit && (
        <AssignTechnicianSheet
          {...assignmentSheet.sheetProps}
          key={sheetVisit.id}
          jobId={sheetVisit.jobId}
          jobNumber={sheetVisit.jobNumber}
          technicianId={sheetVisit.technicianId}
          visitWindow={sheetVisit}
          timeZone={sheetVisit.timezone}
        />
      )}
    </Screen>
  )
}
