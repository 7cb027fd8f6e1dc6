import AppText from "components/AppText/AppText"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Member } from "services/api/team"
import { fontScaleLimits } from "styles/theme"
import { formatTime, formatTimeZone } from "utils/dateFormat"
import { buildLane, buildTimeAxis } from "../../buildLanes"
import type { DatedVisit } from "../../visitPeriods"
import TechnicianLane from "../TechnicianLane/TechnicianLane"
import styles from "./styles"

const MAX_LANES_WITHOUT_COLLAPSING = 7
const COLLAPSED_LANE_COUNT = 5

type Props = {
  members: Member[]
  date: string
  /** The visits on `date`, earliest first. */
  visits: DatedVisit[]
  timeZone: string
  selectedId: string | undefined
  onSelect: (technicianId: string | undefined) => void
}

/** A lane for each technician, and for each office user who has one of `visits`. */
export default function TechnicianLanes({
  members,
  date,
  visits,
  timeZone,
  selectedId,
  onSelect,
}: Props) {
  const { t } = useTranslation("schedule")
  const [isExpanded, setIsExpanded] = useState(false)
  const axis = buildTimeAxis(visits, date, timeZone)
  const rows = members
    .map((member) => ({
      member,
      lane: buildLane(
        visits.filter((visit) => visit.technicianId === member.id),
        axis
      ),
    }))
    .filter(
      ({ member, lane }) =>
        member.accessLevel === "technician" || lane.rowCount > 0
    )
  if (visits.length === 0 || rows.length === 0) return null

  const isCollapsible = rows.length > MAX_LANES_WITHOUT_COLLAPSING
  // Collapsed, overlaps come first and empty lanes last.
  const visibleRows =
    isCollapsible && !isExpanded
      ? [...rows]
          .sort((first, second) => second.lane.rowCount - first.lane.rowCount)
          .slice(0, COLLAPSED_LANE_COUNT)
      : rows

  return (
    <View style={styles.container}>
      <Row aria-hidden justify="space-between" style={styles.axis}>
        {[axis.start, (axis.start + axis.end) / 2, axis.end].map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {formatTime(new Date(tick), timeZone, { isCompact: true })}
          </AppText>
        ))}
      </Row>
      {visibleRows.map(({ member, lane }) => (
        <TechnicianLane
          key={member.id}
          technician={member}
          lane={lane}
          isSelected={member.id === selectedId}
          onPress={() =>
            onSelect(member.id === selectedId ? undefined : member.id)
          }
        />
      ))}
      {visits.some((visit) => visit.timezone !== timeZone) && (
        <AppText variant="caption" color="secondary" align="right">
          {t("zoneTime", { city: formatTimeZone(timeZone) })}
        </AppText>
      )}
      {isCollapsible && (
        <TextButton
          label={
            isExpanded
              ? t("lanes.showFewer")
              : t("lanes.showAll", { total: rows.length })
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  )
}
