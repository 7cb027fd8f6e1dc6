import Big from "big.js"
import { useTranslation } from "react-i18next"
import AmountCard from "components/AmountCard/AmountCard"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatMoney, formatShortMoney } from "utils/numberFormat"

const STATUS_TONES = {
  pending: "accent",
  approved: "success",
  declined: "neutral",
  superseded: "neutral",
} as const

type Props = { quote: Schemas["Quote"]; currency: string }

export default function QuoteTotal({ quote, currency }: Props) {
  const { t } = useTranslation("job")
  const { orgId } = useCurrentUser()
  const isPending = quote.status === "pending"
  const approvalLimit = useApiQuery("/organisation", {
    enabled: isPending && orgId !== null,
  }).data?.approvalLimit

  function describeStatus(): string {
    if (
      isPending &&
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
    <AmountCard
      label={t(
        isPending && quote.comparison ? "quote.newTotal" : "quote.total"
      )}
      caption={describeStatus()}
      amount={formatMoney(quote.total, currency)}
      tone={STATUS_TONES[quote.status]}
    />
  )
}
