import ChipRow from "components/ChipRow/ChipRow"
import DateRangeSheet from "components/DateRangeSheet/DateRangeSheet"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import OptionFilterChip from "components/OptionFilterChip/OptionFilterChip"
import { useFilterLocation } from "hooks/useFilterLocation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useCategories, useCategory } from "services/api/categories"
import type { Schemas } from "services/api/types"
import { formatDateRange } from "utils/dateFormat"
import { addDaysToDate, type DateRange, getToday } from "utils/dates"
import { URGENCIES } from "utils/jobStatus"
import { type StatusFilter, STATUSES_BY_SEGMENT } from "../../statusFilters"
import CategoryFilterSheet, {
  type CategoryFilter,
} from "../CategoryFilterSheet/CategoryFilterSheet"

const PRESET_DAY_COUNTS = [7, 30, 90]

export interface JobFilterValues {
  locationId: string | null
  status: StatusFilter | null
  urgency: Schemas["Urgency"] | null
  category: CategoryFilter | null
  dateRange: DateRange | null
}

type Props = {
  segment: Schemas["JobSegment"]
  values: JobFilterValues
  onChange: (values: JobFilterValues) => void
}

export default function JobFilterBar({ segment, values, onChange }: Props) {
  const { t } = useTranslation(["restaurant", "jobStatus"])
  const [openFilter, setOpenFilter] = useState<keyof JobFilterValues>()
  const location = useFilterLocation(values.locationId)
  const category = useCategory(values.category?.categoryId)
  const groupName = useCategories().data?.find(
    ({ group }) => group === values.category?.categoryGroup
  )?.groupName
  const today = getToday()

  function getChipProps(filter: keyof JobFilterValues) {
    return {
      isSelected: values[filter] !== null,
      onPress: () => setOpenFilter(filter),
    }
  }

  function getSheetProps(filter: keyof JobFilterValues) {
    return {
      isOpen: openFilter === filter,
      onClose: () => setOpenFilter(undefined),
    }
  }

  return (
    <>
      <ChipRow isScrollable>
        <FilterChip
          {...getChipProps("locationId")}
          isSelected={location !== undefined}
          label={location?.name ?? t("allLocations")}
        />
        <OptionFilterChip
          title={t("jobs.status")}
          unfilteredLabel={t("jobs.anyStatus")}
          options={STATUSES_BY_SEGMENT[segment].map((value) => ({
            value,
            label: t(`jobs.statuses.${value}`),
          }))}
          value={values.status}
          onChange={(status) => onChange({ ...values, status })}
        />
        <OptionFilterChip
          title={t("jobs.urgency")}
          unfilteredLabel={t("jobs.anyUrgency")}
          options={URGENCIES.map((value) => ({
            value,
            label: t(`jobStatus:urgency.${value}`),
          }))}
          value={values.urgency}
          onChange={(urgency) => onChange({ ...values, urgency })}
        />
        <FilterChip
          {...getChipProps("category")}
          label={category?.name ?? groupName ?? t("jobs.allCategories")}
        />
        <FilterChip
          {...getChipProps("dateRange")}
          label={
            values.dateRange
              ? formatDateRange(values.dateRange)
              : t("jobs.anyDate")
          }
        />
      </ChipRow>
      <LocationSheet
        includesArchived
        {...getSheetProps("locationId")}
        locationId={values.locationId}
        onSelect={(locationId) => onChange({ ...values, locationId })}
      />
      <CategoryFilterSheet
        {...getSheetProps("category")}
        value={values.category}
        onChange={(filter) => onChange({ ...values, category: filter })}
      />
      <DateRangeSheet
        {...getSheetProps("dateRange")}
        title={t("jobs.date")}
        value={values.dateRange}
        maxDate={today}
        presets={PRESET_DAY_COUNTS.map((count) => ({
          label: t("jobs.lastDays", { count }),
          range: { from: addDaysToDate(today, 1 - count), to: today },
        }))}
        onChange={(dateRange) => onChange({ ...values, dateRange })}
      />
    </>
  )
}
