import ActionFooter from "components/ActionFooter/ActionFooter"
import AmountCard from "components/AmountCard/AmountCard"
import ChipRow from "components/ChipRow/ChipRow"
import Column from "components/Column/Column"
import DateSheet from "components/DateSheet/DateSheet"
import EmptyState from "components/EmptyState/EmptyState"
import FilterChip from "components/FilterChip/FilterChip"
import Header from "components/Header/Header"
import LocationFilterChip from "components/LocationFilterChip/LocationFilterChip"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useDisclosure } from "hooks/useDisclosure"
import Share from "lucide-react-native/icons/share"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useShareAccrualsCsv } from "services/api/exports"
import { usePagedQuery } from "services/api/pagination"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"
import { formatMoney } from "utils/numberFormat"
import { getPeriodRange } from "utils/spendingPeriods"
import AccrualRow from "./components/AccrualRow/AccrualRow"
import styles from "./styles"

const TOTAL_CARD_HEIGHT = 86

export default function AccrualsScreen({
  route: { params },
}: ScreenProps<"Accruals">) {
  const { t } = useTranslation("invoiceExport")
  const today = getToday()
  const dateSheet = useDisclosure()
  const shareCsv = useShareAccrualsCsv()
  const [date, setDate] = useState(
    params?.date ?? getPeriodRange("lastMonth", today).to
  )
  const [locationId, setLocationId] = useState(params?.locationId ?? null)

  const filters = { dateTo: date, locationId: locationId ?? undefined }
  const query = usePagedQuery("/reports/accruals", {
    params: { query: filters },
    select: ({ pages }) => ({
      accruals: pages.flatMap((page) => page.results),
      summary: pages[0],
    }),
  })
  const summary = query.data?.summary

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("accruals.title")} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("share"),
            icon: Share,
            isLoading: shareCsv.isPending,
            isDisabled: !summary?.jobCount,
            onPress: () => shareCsv.mutate(filters),
          }}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data?.accruals}
        keyExtractor={(accrual) => accrual.jobId}
        renderItem={({ item }) => <AccrualRow accrual={item} />}
        header={
          <Column gap="md" style={styles.listHeader}>
            <ChipRow isScrollable>
              <FilterChip
                label={t("accruals.asOf", { date: formatDate(date, "medium") })}
                onPress={dateSheet.open}
              />
              <LocationFilterChip
                locationId={locationId}
                onChange={setLocationId}
              />
            </ChipRow>
            {summary && summary.jobCount > 0 && (
              <AmountCard
                isStacked
                label={t("accruals.jobCount", { count: summary.jobCount })}
                amount={formatMoney(summary.total, summary.currency)}
              />
            )}
          </Column>
        }
        skeleton={
          <>
            <SkeletonCards count={1} height={TOTAL_CARD_HEIGHT} />
            <SkeletonRows count={3} />
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title={t("accruals.emptyTitle")}
            message={t("accruals.emptyMessage")}
          />
        }
      />
      <DateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        title={t("accruals.date")}
        value={date}
        maxDate={today}
        onSelect={setDate}
      />
    </Screen>
  )
}
