import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describePaymentMethod } from "screens/payments/describePaymentMethod"
import { usePagedQuery } from "services/api/pagination"
import type { Receipt } from "services/api/payments"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { capitalizeFirstLetter, joinDetails } from "utils/text"
import InvoiceRow from "../InvoiceRow/InvoiceRow"
import styles from "./styles"

type Props = { onViewPayable: () => void }

function formatPaymentDate(
  receipt: Receipt,
  style: "longMonthYear" | "monthDay"
): string {
  return formatDate(getZonedDate(receipt.paidAt, receipt.timezone), style)
}

export default function ReceiptList({ onViewPayable }: Props) {
  const { t } = useTranslation("payments")
  const navigation = useRootNavigation()
  const receipts = usePagedQuery("/receipts")

  function renderReceipt(receipt: Receipt, previousReceipt?: Receipt) {
    const month = formatPaymentDate(receipt, "longMonthYear")
    const previousMonth =
      previousReceipt && formatPaymentDate(previousReceipt, "longMonthYear")
    return (
      <>
        {month !== previousMonth && (
          <View style={previousReceipt && styles.laterMonth}>
            <SectionHeader title={capitalizeFirstLetter(month)} />
          </View>
        )}
        <InvoiceRow
          invoice={receipt}
          detail={joinDetails([
            formatPaymentDate(receipt, "monthDay"),
            describePaymentMethod(receipt),
          ])}
          onPress={() =>
            navigation.navigate("Receipt", { invoiceId: receipt.invoiceId })
          }
        />
      </>
    )
  }

  return (
    <PagedList
      query={receipts}
      items={receipts.data}
      keyExtractor={(receipt) => receipt.id}
      renderItem={({ item, index }) =>
        renderReceipt(item, receipts.data?.[index - 1])
      }
      empty={
        <EmptyState
          illustration="receipt"
          title={t("receipts.emptyTitle")}
          message={t("receipts.emptyMessage")}
          action={{
            label: t("receipts.viewPayable"),
            variant: "secondary",
            onPress: onViewPayable,
          }}
        />
      }
    />
  )
}
