import Big from "big.js"
import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatDuration } from "utils/durationFormat"
import { formatMoney, formatNumber } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Line = Schemas["Line"]

export type AuditFinding = {
  /** Null unless the finding refers to exactly one kind of line. */
  lineKind: Line["kind"] | null
  text: string
}

export function listRateWarnings(
  line: Line | null,
  currency: string
): string[] {
  if (!line?.isAboveRateCard || !line.agreedRate) return []
  const amount = formatMoney(
    Big(line.unitPrice).minus(line.agreedRate),
    currency
  )
  return [
    i18n.t(
      line.kind === "labour"
        ? "job:pricedDocument.aboveHourlyRate"
        : "job:pricedDocument.aboveTripFee",
      { amount }
    ),
  ]
}

/** Converts an invoice's `audit` and `declinedTotal` to localized findings. */
export function listAuditFindings(
  { audit, declinedTotal }: Schemas["Invoice"],
  currency: string
): AuditFinding[] {
  const findings: AuditFinding[] = []
  if (declinedTotal) {
    findings.push({
      lineKind: null,
      text: i18n.t("job:audit.declinedTotal", {
        amount: formatMoney(declinedTotal, currency),
      }),
    })
  }
  if (audit.isOverTimeOnSite) {
    findings.push({
      lineKind: "labour",
      text: i18n.t(
        audit.isTimeEdited
          ? "job:audit.editedTimeOnSite"
          : "job:audit.timeOnSite",
        {
          duration: formatDuration(audit.onSiteMinutes),
          hours: formatNumber(audit.billedHours),
        }
      ),
    })
  }
  if (audit.isReportedLate) {
    findings.push({
      lineKind: null,
      text: i18n.t("visitReports:lateAuditFinding"),
    })
  }
  if (audit.hasExtraTrips) {
    findings.push({
      lineKind: "trip",
      text: i18n.t("job:audit.extraTrips", {
        trips: formatNumber(audit.tripCount),
        count: audit.visitCount,
      }),
    })
  }
  if (Big(audit.aboveRateCardAmount).gt(0)) {
    findings.push({
      lineKind: null,
      text: i18n.t("job:audit.aboveRateCard", {
        amount: formatMoney(audit.aboveRateCardAmount, currency),
      }),
    })
  }
  return findings
}

/** "3 h quoted, now 4 h" */
export function describeLineChange(
  { kind, quoted, current }: Schemas["LineChange"],
  currency: string
): string {
  if (!quoted) return i18n.t("job:changes.added")
  if (!current) return i18n.t("job:changes.removed")
  return joinDetails([
    quoted.qty !== current.qty &&
      i18n.t(kind === "labour" ? "job:changes.hours" : "job:changes.quantity", {
        quoted: formatNumber(quoted.qty),
        current: formatNumber(current.qty),
      }),
    quoted.unitPrice !== current.unitPrice &&
      i18n.t("job:changes.price", {
        quoted: formatMoney(quoted.unitPrice, currency),
        current: formatMoney(current.unitPrice, currency),
      }),
  ])
}
