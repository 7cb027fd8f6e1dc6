import ActionFooter from "components/ActionFooter/ActionFooter"
import Column from "components/Column/Column"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { usePermission } from "hooks/usePermission"
import Share from "lucide-react-native/icons/share"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useDispatch } from "react-redux"
import { useApiQuery } from "services/api/useApiQuery"
import { setExportLayout } from "store/preferences"
import { useAppSelector } from "store/store"
import { getToday } from "utils/dates"
import { getPeriodRange } from "utils/spendingPeriods"
import ExportFilterBar from "./components/ExportFilterBar/ExportFilterBar"
import ExportPartList from "./components/ExportPartList/ExportPartList"
import ExportTotals from "./components/ExportTotals/ExportTotals"
import ProgramDetails from "./components/ProgramDetails/ProgramDetails"
import { useExportFiles } from "./useExportFiles"

const LAYOUTS = ["standard", "quickbooks", "xero"] as const
const TOTAL_CARD_HEIGHT = 86

export default function InvoiceExportScreen({
  navigation,
  route: { params },
}: ScreenProps<"InvoiceExport">) {
  const { t } = useTranslation("invoiceExport")
  const dispatch = useDispatch()
  const today = getToday()
  const canViewSpending = usePermission("view_spending")
  const savedLayout = useAppSelector((state) => state.preferences.exportLayout)
  const [selectedRange, setSelectedRange] = useState(params?.range ?? null)
  const [locationId, setLocationId] = useState(params?.locationId ?? null)

  const layout = (canViewSpending && savedLayout) || "standard"
  const range = selectedRange ?? getPeriodRange("lastMonth", today)
  const filters = {
    layout,
    dateFrom: range.from,
    dateTo: range.to,
    locationId: locationId ?? undefined,
  }
  const summary = useApiQuery("/reports/export-summary", {
    params: { query: filters },
    staleTime: 0,
  })
  const files = useExportFiles(filters, summary.data?.program?.parts ?? [])

  return (
    <Screen
      header={<Header title={t("title")} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: files.shareLabel,
            icon: Share,
            isLoading: files.isPending,
            isDisabled: !summary.data?.totals.length,
            onPress: files.shareNextFile,
          }}
        />
      }
    >
      {canViewSpending && (
        <SegmentedControl
          segments={LAYOUTS.map((value) => ({
            value,
            label: t(`layouts.${value}`),
          }))}
          value={layout}
          onChange={(value) => dispatch(setExportLayout(value))}
        />
      )}
      <ExportFilterBar
        range={range}
        locationId={locationId}
        onRangeChange={setSelectedRange}
        onLocationChange={canViewSpending ? setLocationId : undefined}
      />
      <QueryView
        isCompact
        query={summary}
        skeleton={<SkeletonCards count={1} height={TOTAL_CARD_HEIGHT} />}
      >
        {({ totals, program }) => (
          <>
            <ExportTotals totals={totals} />
            {totals.length > 0 && range.to >= today && (
              <Notice tone="info" message={t("openPeriod")} />
            )}
            {totals[0] && program && program.parts.length > 1 && (
              <ExportPartList
                parts={program.parts}
                currency={totals[0].currency}
                programName={t(`layouts.${layout}`)}
                files={files}
              />
            )}
          </>
        )}
      </QueryView>
      <Column>
        {layout !== "standard" && summary.data?.program && (
          <ProgramDetails layout={layout} program={summary.data.program} />
        )}
        {canViewSpending && (
          <ListRow
            title={t("accruals.title")}
            subtitle={t("accruals.description")}
            onPress={() =>
              navigation.navigate("Accruals", {
                date: range.to < today ? range.to : today,
                locationId: filters.locationId,
              })
            }
          />
        )}
      </Column>
    </Screen>
  )
}
