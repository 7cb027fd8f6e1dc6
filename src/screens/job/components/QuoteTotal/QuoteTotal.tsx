import Big from "big.js"
import { usePermission } from "hooks/usePermission"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { formatShortMoney } from "utils/numberFormat"
import { formatGuarantee } from "utils/quotes"
import { joinDetails } from "utils/text"
import PricedDocumentHeading from "../PricedDocumentHeading/PricedDocumentHeading"

type Props = { quote: Schemas["Quote"]; currency: string; isEmergency: boolean }

export default function QuoteTotal({ quote, currency, isEmergency }: Props) {
  const { t } = useTranslation(["job", "quotes"])
  // A manager would mistake the automatic limit for their own.
  const canSetLimit = usePermission("manage_organisation")
  const isPending = quote.status === "pending"
  const organisation = useApiQuery("/organisation", {
    enabled: isPending && canSetLimit,
  }).data

  function describeExceededLimit(): string | undefined {
    if (!isPending || !canSetLimit || !organisation) return undefined
    const { approvalLimit, emergencyApprovalLimit } = organisation
    const emergencyLimit = emergencyApprovalLimit ?? "0"
    const usesEmergencyLimit =
      isEmergency && Big(emergencyLimit).gt(approvalLimit)
    const limit = usesEmergencyLimit ? emergencyLimit : approvalLimit
    if (Big(limit).eq(0) || Big(quote.total).lte(limit)) return undefined
    return t(
      usesEmergencyLimit ? "quote.overEmergencyLimit" : "quote.overLimit",
      {
        limit: formatShortMoney(limit, currency),
      }
    )
  }

  function describeStatus(): string | undefined {
    // The job's headline already shows that a repair quote is pending.
    if (isPending && quote.isRepairQuote) return undefined
    return quote.decidedBy === "auto"
      ? t("quote.autoApproved")
      : t(`quote.statuses.${quote.status}`)
  }

  return (
    <PricedDocumentHeading
      pricedDocument={quote}
      currency={currency}
      status={joinDetails([
        isPending &&
          quote.comparison &&
          t(
            quote.isRepairQuote
              ? "quotes:repair.includesVisit"
              : "quote.newTotal"
          ),
        describeExceededLimit() ?? describeStatus(),
        quote.guaranteeDays
          ? t("quotes:guarantee.caption", {
              duration: formatGuarantee(quote.guaranteeDays),
            })
          : undefined,
      ])}
      statusColor={quote.status === "approved" ? "success" : "secondary"}
    />
  )
}
