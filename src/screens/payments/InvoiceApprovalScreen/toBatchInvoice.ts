import type { BatchInvoice } from "services/api/invoiceBatch"
import type { Schemas } from "services/api/types"
import { joinDetails } from "utils/text"

export function toBatchInvoice(
  invoice: Schemas["InvoiceSummary"]
): BatchInvoice {
  return {
    invoiceId: invoice.id,
    jobId: invoice.jobId,
    title: invoice.vendorName,
    subtitle: joinDetails([invoice.title, invoice.locationName]),
    amount: invoice.total,
  }
}
