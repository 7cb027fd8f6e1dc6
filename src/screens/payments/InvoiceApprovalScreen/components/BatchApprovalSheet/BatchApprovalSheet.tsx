import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { BatchInvoice } from "services/api/invoiceBatch"
import { formatMoney } from "utils/numberFormat"
import CompactInvoiceRow from "../../../components/CompactInvoiceRow/CompactInvoiceRow"
import InvoiceBatchSheet from "../../../components/InvoiceBatchSheet/InvoiceBatchSheet"
import { formatTotal } from "../../../formatTotal"
import { useInvoiceBatch } from "../../../hooks/useInvoiceBatch"

type Props = Required<SheetVisibilityProps> & {
  /** The selection when the sheet opened. */
  invoices: readonly BatchInvoice[]
  /** The invoices that can be approved together now. Others are left out. */
  matchingIds: readonly string[]
  currency: string
  onViewPayable: () => void
}

export default function BatchApprovalSheet({
  invoices,
  matchingIds,
  currency,
  onViewPayable,
  isOpen,
  onClose,
  onDismissed,
}: Props) {
  const { t } = useTranslation(["invoiceBatch", "common"])
  const batch = useInvoiceBatch()
  const opensPaymentsRef = useRef(false)

  const unchangedInvoices = invoices.filter(({ invoiceId }) =>
    matchingIds.includes(invoiceId)
  )
  const changedCount = invoices.length - unchangedInvoices.length

  function handleDismissed() {
    onDismissed()
    if (opensPaymentsRef.current) onViewPayable()
  }

  return (
    <InvoiceBatchSheet
      batch={batch}
      currency={currency}
      title={
        batch.action
          ? t("approval.resultsTitle")
          : t("approval.confirmTitle", { count: unchangedInvoices.length })
      }
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      headerContent={
        changedCount > 0 && (
          <Notice
            isAlert
            tone="warning"
            title={t("approval.changed", { count: changedCount })}
          />
        )
      }
      isOnlineOnly
      primary={{
        label: t("approval.confirm", {
          amount: formatTotal(unchangedInvoices, currency),
        }),
        isDisabled: unchangedInvoices.length === 0,
        isIrreversible: true,
        onPress: () => batch.start({ kind: "approval" }, unchangedInvoices),
      }}
      secondary={{
        label: t("common:actions.cancel"),
        isEnabledOffline: true,
        onPress: onClose,
      }}
      nextStepButton={{
        label: t("approval.payVendors"),
        onPress() {
          opensPaymentsRef.current = true
          onClose()
        },
      }}
    >
      <Column>
        {unchangedInvoices.map(({ invoiceId, title, subtitle, amount }) => (
          <View key={invoiceId} accessible>
            <CompactInvoiceRow
              title={title}
              subtitle={subtitle}
              amount={formatMoney(amount, currency)}
            />
          </View>
        ))}
      </Column>
    </InvoiceBatchSheet>
  )
}
