import { type RouteProp, useRoute } from "@react-navigation/native"
import ChipRow from "components/ChipRow/ChipRow"
import LocationFilterChip from "components/LocationFilterChip/LocationFilterChip"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import SpendingPeriodChip from "components/SpendingPeriodChip/SpendingPeriodChip"
import TabHeader from "components/TabHeader/TabHeader"
import TextButton from "components/TextButton/TextButton"
import { useFilterLocation } from "hooks/useFilterLocation"
import Share from "lucide-react-native/icons/share"
import type { TabParamList } from "navigation/types"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getToday } from "utils/dates"
import { getPeriodRange, type SpendingPeriod } from "utils/spendingPeriods"
import PayableInvoiceList from "./components/PayableInvoiceList/PayableInvoiceList"
import ReceiptList from "./components/ReceiptList/ReceiptList"
import SpendingReport from "./components/SpendingReport/SpendingReport"
import styles from "./styles"

const SEGMENTS = ["toPay", "receipts", "spending"] as const

export default function PaymentsScreen() {
  const { t } = useTranslation("payments")
  const navigation = useRootNavigation()
  const route = useRoute<RouteProp<TabParamList, "Payments">>()
  const [period, setPeriod] = useState<SpendingPeriod>("last6Months")
  const [locationId, setLocationId] = useState<string | null>(null)
  const location = useFilterLocation(locationId)

  const segment = route.params?.segment ?? "toPay"
  const range = getPeriodRange(period, getToday())
  const spendingFilters = {
    dateFrom: range.from,
    dateTo: range.to,
    locationId: location?.id,
  }

  function showSegment(nextSegment: typeof segment) {
    navigation.navigate("Tabs", {
      screen: "Payments",
      params: { segment: nextSegment },
    })
  }

  function openExport() {
    navigation.navigate(
      "InvoiceExport",
      segment === "spending" ? { range, locationId: location?.id } : undefined
    )
  }

  const headerButton = (
    <TextButton
      icon={Share}
      label={t("spending.export")}
      style={styles.headerButton}
      onPress={openExport}
    />
  )

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("title")} trailing={headerButton}>
          <SegmentedControl
            segments={SEGMENTS.map((value) => ({
              value,
              label: t(`${value}.title`),
            }))}
            value={segment}
            onChange={showSegment}
          />
          {segment === "spending" && (
            <ChipRow isScrollable>
              <SpendingPeriodChip period={period} onChange={setPeriod} />
              <LocationFilterChip
                locationId={location?.id ?? null}
                onChange={setLocationId}
              />
            </ChipRow>
          )}
        </TabHeader>
      }
    >
      {segment === "toPay" && (
        <PayableInvoiceList onViewReceipts={() => showSegment("receipts")} />
      )}
      {segment === "receipts" && (
        <ReceiptList onViewPayable={() => showSegment("toPay")} />
      )}
      {segment === "spending" && <SpendingReport filters={spendingFilters} />}
    </Screen>
  )
}
