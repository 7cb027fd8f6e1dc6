import AppText from "components/AppText/AppText"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import { useIsLargeText } from "hooks/useIsLargeText"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type JobFilters, OPEN_EMERGENCY_FILTERS } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { tones } from "styles/theme"
import type { DateRange } from "utils/dates"
import { formatCompactMoney, formatNumber } from "utils/numberFormat"
import { formatMonthRange } from "utils/spendingPeriods"
import { joinDetails } from "utils/text"
import { FIGURE_NAMES, type FigureName } from "../../figureNames"
import styles from "./styles"

type Props = {
  row: Schemas["LocationFigures"]
  currency: string
  /** The period of `row.spending`. */
  range: DateRange
}

type Figure = {
  value: number
  format?: (value: number) => string
  /** Applies unless `value` is 0. */
  tone?: "accent" | "warning"
  onPress: () => void
}

export default function LocationFigures({ row, currency, range }: Props) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const isLargeText = useIsLargeText()
  const { locationId, locationName, unrecordedInspectionCount } = row

  function openJobs(title: string, filters: JobFilters) {
    navigation.navigate("FilteredJobs", {
      title,
      subtitle: locationName,
      filters: { ...filters, locationId },
    })
  }

  const figures: Record<FigureName, Figure> = {
    emergencies: {
      value: row.emergencyCount,
      tone: "accent",
      onPress: () =>
        openJobs(t("overview.figures.emergencies"), OPEN_EMERGENCY_FILTERS),
    },
    overdueInspections: {
      value: row.overdueInspectionCount,
      tone: "warning",
      onPress: () => navigation.navigate("InspectionRecord", { locationId }),
    },
    openJobs: {
      value: row.openJobCount,
      onPress: () =>
        openJobs(t("overview.figures.openJobs"), { segment: "current" }),
    },
    spending: {
      value: Number(row.spending),
      format: (amount) => formatCompactMoney(amount, currency),
      onPress: () =>
        openJobs(formatMonthRange(range), {
          spentFrom: range.from,
          spentTo: range.to,
        }),
    },
  }

  function renderFigure(name: FigureName) {
    const { value, format = formatNumber, onPress } = figures[name]
    const tone = value === 0 ? "neutral" : figures[name].tone
    const label = `${t(`overview.figures.${name}`)}: ${format(value)}`
    return (
      <Touchable
        key={name}
        aria-label={`${locationName}, ${label}`}
        onPress={onPress}
        style={[
          isLargeText ? styles.stackedFigure : styles.figure,
          { backgroundColor: tones[tone ?? "neutral"].background },
        ]}
      >
        <AppText variant={value === 0 ? "body" : "rowTitle"} color={tone}>
          {isLargeText ? label : format(value)}
        </AppText>
      </Touchable>
    )
  }

  return (
    <View style={styles.location}>
      <View>
        <AppText role="heading" variant="rowTitle">
          {locationName}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinDetails([
            row.city,
            unrecordedInspectionCount > 0 &&
              t("overview.unrecorded", { count: unrecordedInspectionCount }),
          ])}
        </AppText>
      </View>
      <Row gap="xs" align="stretch" isWrapping={isLargeText}>
        {FIGURE_NAMES.map(renderFigure)}
      </Row>
    </View>
  )
}
