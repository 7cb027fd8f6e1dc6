import { type RouteProp, useRoute } from "@react-navigation/native"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import TextButton from "components/TextButton/TextButton"
import { useFilterLocation } from "hooks/useFilterLocation"
import { useIsOnline } from "hooks/useIsOnline"
import { usePermission } from "hooks/usePermission"
import CreditCard from "lucide-react-native/icons/credit-card"
import Share from "lucide-react-native/icons/share"
import type { TabParamList } from "navigation/types"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useShareInvoicesCsv } from "services/api/spending"
import { getToday } from "utils/dates"
import { getPeriodRange, type SpendingPeriod } from "utils/spendingPeriods"
import PayableInvoiceList from "./components/PayableInvoiceList/PayableInvoiceList"
import ReceiptList from "./components/ReceiptList/ReceiptList"
import SpendingFilterBar from "./components/SpendingFilterBar/SpendingFilterBar"
import SpendingReport from "./components/SpendingReport/SpendingReport"
import styles from "./styles"

const SEGMENTS = ["toPay", "receipts", "spending"] as const

export default function PaymentsScreen() {
  const { t } = useTranslation("payments")
  const navigation = useRootNavigation()
  const route = useRoute<RouteProp<TabParamList, "Payments">>()
  const isOnline = useIsOnline()
  const canManageCards = usePermission("manage_cards")
  const shareCsv = useShareInvoicesCsv()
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

  const headerButton =
    segment === "spending" ? (
      <TextButton
        icon={Share}
        label={t("spending.export")}
        isDisabled={!isOnline || shareCsv.isPending}
        style={styles.headerButton}
        onPress={() => shareCsv.mutate(spendingFilters)}
      />
    ) : (
      canManageCards && (
        <TextButton
          icon={CreditCard}
          label={t("cards.open")}
          style={styles.headerButton}
          onPress={() => navigation.navigate("Cards")}
        />
      )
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
            <SpendingFilterBar
              period={period}
              location={location}
              onPeriodChange={setPeriod}
              onLocationChange={setLocationId}
            />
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
