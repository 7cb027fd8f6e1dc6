import type { PaymentMethod } from "components/PaymentMethodControl/PaymentMethodControl"
import { useCardChoice } from "hooks/useCardChoice"
import { useState } from "react"
import { isGatewayMissing } from "services/api/cards"
import { type BatchAction, isSettled } from "services/api/invoiceBatch"
import {
  type PayableVendor,
  useVendorPayableInvoices,
} from "services/api/payables"
import { useInvoiceBatch } from "../../../hooks/useInvoiceBatch"
import { useInvoiceSelection } from "../../../hooks/useInvoiceSelection"
import { formatInvoiceName } from "../../payableInvoiceText"

/** Holds the method, the selected invoices and the batch of a payment to `vendor`. */
export function useVendorPayment(vendor: PayableVendor) {
  const invoicesQuery = useVendorPayableInvoices(vendor.vendorId)
  const cardChoice = useCardChoice()
  const batch = useInvoiceBatch()
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>("card")

  const hasGateway = !isGatewayMissing(cardChoice.cards.error)
  const method = hasGateway ? chosenMethod : "manual"
  const card = method === "card" ? cardChoice.selectedCard : undefined

  const hasAllInvoices = vendor.invoices.length === vendor.invoiceCount
  const invoices =
    invoicesQuery.data ?? (hasAllInvoices ? vendor.invoices : undefined)
  const selection = useInvoiceSelection(
    invoices?.map(({ invoiceId }) => invoiceId) ?? [],
    invoices !== undefined
  )
  // Only the card of a pending payment can resolve it.
  const selectableInvoices = (invoices ?? []).filter(
    ({ pendingCardId }) => !pendingCardId || pendingCardId === card?.id
  )
  const selectedInvoices = selectableInvoices.filter(({ invoiceId }) =>
    selection.isSelected(invoiceId)
  )

  function startBatch(action: BatchAction) {
    batch.start(
      action,
      selectedInvoices.map((invoice) => ({
        invoiceId: invoice.invoiceId,
        jobId: invoice.jobId,
        title: formatInvoiceName(invoice),
        subtitle: invoice.locationName,
        amount: invoice.amount,
      }))
    )
  }

  function resetBatch() {
    // The paid invoices stay in `invoices` until it is fetched again.
    const settledIds = batch.items
      .filter(isSettled)
      .map(({ invoiceId }) => invoiceId)
    selection.setSelected(settledIds, false)
    batch.reset()
  }

  return {
    ...cardChoice,
    hasGateway,
    method,
    selectMethod: setChosenMethod,
    invoicesQuery,
    invoices,
    selectableIds: selectableInvoices.map(({ invoiceId }) => invoiceId),
    selectedInvoices,
    selection,
    batch,
    startBatch,
    resetBatch,
  }
}
