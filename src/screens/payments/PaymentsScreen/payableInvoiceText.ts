import i18n from "locales/i18n"
import type { PayableInvoice } from "services/api/payables"
import type { TonedText } from "styles/theme"
import { describeDueStatus } from "utils/dueStatus"
import { joinDetails } from "utils/text"

/** "NR-2207 · Walk-in freezer" */
export function formatInvoiceName(invoice: PayableInvoice): string {
  return joinDetails([invoice.invoiceNumber, invoice.title])
}

export function describePayableStatus(invoice: PayableInvoice): TonedText {
  const last4 = invoice.pendingCardLast4
  return last4
    ? { text: i18n.t("payments:pending.row", { last4 }), tone: "warning" }
    : describeDueStatus(invoice, invoice.timezone)
}
