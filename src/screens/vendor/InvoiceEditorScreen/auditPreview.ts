import Big from "big.js"
import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { parseDecimal } from "utils/decimalInput"
import { formatDuration } from "utils/durationFormat"
import { formatMoney, formatNumber } from "utils/numberFormat"
import type { LineValues } from "../components/PricedDocumentEditor/pricedDocumentForm"

type UnsentInvoice = { lines: LineValues[]; total: string }

function sumQuantities(lines: LineValues[], kind: LineValues["kind"]): Big {
  return lines
    .filter((line) => line.kind === kind)
    .reduce((sum, line) => sum.plus(parseDecimal(line.qty).value ?? 0), Big(0))
}

/** Describes each limit of the server's basis that an unsent invoice exceeds. */
export function previewAuditFindings(
  { lines, total }: UnsentInvoice,
  { rates, visitTotals, declinedTotals }: Schemas["InvoiceBasis"]
): string[] {
  const hours = sumQuantities(lines, "labour")
  const tripCount = sumQuantities(lines, "trip")
  const [declinedTotal] = declinedTotals
    .filter((amount) => Big(amount).lte(total))
    .sort((first, second) => Big(second).cmp(first))

  const findings: string[] = []
  if (declinedTotal) {
    findings.push(
      i18n.t("job:audit.declinedTotal", {
        amount: formatMoney(declinedTotal, rates.currency),
      })
    )
  }
  if (hours.times(60).gt(visitTotals.billableMinutes)) {
    findings.push(
      i18n.t("job:audit.timeOnSite", {
        hours: formatNumber(hours.toString()),
        duration: formatDuration(visitTotals.onSiteMinutes),
      })
    )
  }
  if (tripCount.gt(visitTotals.visitCount)) {
    findings.push(
      i18n.t("job:audit.extraTrips", {
        trips: formatNumber(tripCount.toString()),
        count: visitTotals.visitCount,
      })
    )
  }
  return findings
}
