import Big from "big.js"
import { usePermission } from "hooks/usePermission"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { formatShortMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import PricedDocumentHeading from "../PricedDocumentHeading/PricedDocumentHeading"

type Props = { quote: Schemas["Quote"]; currency: string }

export default function QuoteTotal({ quote, currency }: Props) {
  const { t } = useTranslation("job")
  // A manager would mistake the automatic limit for their own.
  const canSetLimit = usePermission("manage_organisation")
  const isPending = quote.status === "pending"
  const approvalLimit = useApiQuery("/organisation", {
    enabled: isPending && canSetLimit,
  }).data?.approvalLimit

  function describeStatus(): string {
    if (
      isPending &&
      canSetLimit &&
      approvalLimit &&
      Big(approvalLimit).gt(0) &&
      Big(quote.total).gt(approvalLimit)
    ) {
      return t("quote.overLimit", {
        limit: formatShortMoney(approvalLimit, currency),
      })
    }
    return quote.decidedBy === "auto"
      ? t("quote.autoApproved")
      : t(`quote.statuses.${quote.status}`)
  }

  return (
    <PricedDocumentHeading
      pricedDocument={quote}
      currency={currency}
      status={joinDetails([
        isPending && quote.comparison && t("quote.newTotal"),
        describeStatus(),
      ])}
      statusColor={quote.status === "approved" ? "success" : "secondary"}
    />
  )
}
