import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import PickerSheet from "components/PickerSheet/PickerSheet"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useDisclosure } from "hooks/useDisclosure"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { usePagedQuery } from "services/api/pagination"
import type {
  BreakdownRow,
  MonthSpending,
  SpendingDimension,
  SpendingFilters,
} from "services/api/spending"
import { useApiQuery } from "services/api/useApiQuery"
import { formatDate } from "utils/dateFormat"
import { capitalizeFirstLetter } from "utils/text"
import {
  getBreakdownJobFilters,
  getMonthJobFilters,
} from "../../spendingJobFilters"
import BreakdownBar from "../BreakdownBar/BreakdownBar"
import MonthChart from "../MonthChart/MonthChart"
import SpendingSkeleton from "../SpendingSkeleton/SpendingSkeleton"
import SpendingSummary from "../SpendingSummary/SpendingSummary"
import styles from "./styles"

const DIMENSIONS: SpendingDimension[] = [
  "service",
  "location",
  "vendor",
  "equipment",
  "planning",
]

type Props = { filters: SpendingFilters }

export default function SpendingReport({ filters }: Props) {
  const { t } = useTranslation(["payments", "common"])
  const navigation = useRootNavigation()
  const [dimension, setDimension] = useState<SpendingDimension>("service")
  const dimensionSheet = useDisclosure()
  const spendingQuery = useApiQuery("/reports/spending", {
    params: { query: filters },
  })
  const breakdown = usePagedQuery("/reports/spending/breakdown", {
    params: { query: { ...filters, dimension } },
  })
  const spending = spendingQuery.data

  function handleRefresh() {
    return Promise.all([spendingQuery.refetch(), breakdown.refetch()])
  }

  function handleMonthSelect(month: MonthSpending) {
    navigation.navigate("FilteredJobs", {
      title: capitalizeFirstLetter(formatDate(month.firstDay, "longMonthYear")),
      filters: getMonthJobFilters(filters, month),
    })
  }

  function handleRowSelect(row: BreakdownRow) {
    navigation.navigate("FilteredJobs", {
      title: row.name,
      filters: getBreakdownJobFilters(filters, dimension, row),
    })
  }

  return (
    <>
      <PagedList
        query={
          spending ? { ...breakdown, refetch: handleRefresh } : spendingQuery
        }
        items={breakdown.data}
        keyExtractor={(row) => String(row.key)}
        renderItem={
          spending &&
          (({ item }) => (
            <BreakdownBar
              row={item}
              highestTotal={Number(breakdown.data?.[0]?.total)}
              currency={spending.currency}
              onPress={() => handleRowSelect(item)}
            />
          ))
        }
        header={
          spending?.jobCount ? (
            <View style={styles.overview}>
              <SpendingSummary spending={spending} />
              <MonthChart
                months={spending.months}
                currency={spending.currency}
                onSelect={handleMonthSelect}
              />
              <SectionHeader
                title={t(`spending.dimensions.${dimension}`)}
                action={{
                  label: t("common:actions.change"),
                  onPress: dimensionSheet.open,
                }}
              />
            </View>
          ) : undefined
        }
        skeleton={<SpendingSkeleton hasChart={!spending} />}
        empty={
          <EmptyState
            illustration="receipt"
            title={t("spending.emptyTitle")}
            message={t("spending.emptyMessage")}
          />
        }
      />
      <PickerSheet
        isOpen={dimensionSheet.isOpen}
        onClose={dimensionSheet.close}
        title={t("spending.dimension")}
        options={DIMENSIONS.map((value) => ({
          value,
          label: t(`spending.dimensions.${value}`),
        }))}
        value={dimension}
        onSelect={setDimension}
      />
    </>
  )
}
