import { useTranslation } from "react-i18next"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatDateTime } from "utils/dateFormat"
import { formatMoney } from "utils/numberFormat"
import PricedDocument from "../PricedDocument/PricedDocument"
import QuoteFindings from "../QuoteFindings/QuoteFindings"

type Props = {
  job: JobDetail
  pricedDocument: Schemas["Quote"] | Schemas["Invoice"]
  hasDivider: boolean
}

/** A row for a superseded or rejected `pricedDocument`, which opens its lines. */
export default function PastPricedDocument({
  job,
  pricedDocument,
  hasDivider,
}: Props) {
  const { t } = useTranslation(["job", "common", "quotes"])
  const [kind, rejectionReason] =
    "declineReason" in pricedDocument
      ? (["quote", pricedDocument.declineReason] as const)
      : (["invoice", pricedDocument.disputeNote] as const)
  const quote = "diagnosis" in pricedDocument ? pricedDocument : undefined

  function getTitle(): string {
    if (rejectionReason) return t(`${kind}.rejectedTitle`)
    if (quote?.callOutAppointmentId && quote.decidedAt)
      return t("quotes:callOut.name")
    const isLatestQuote = pricedDocument.id === job.quotes[0]?.id
    return t(isLatestQuote ? "quote.withdrawnTitle" : `${kind}.replacedTitle`)
  }

  const title = getTitle()
  const sheet = useDisclosure()
  const sentAt = formatDateTime(pricedDocument.createdAt, job.location.timezone)

  return (
    <>
      <ListRow
        title={title}
        status={rejectionReason}
        subtitle={sentAt}
        value={formatMoney(pricedDocument.total, job.currency)}
        hasDivider={hasDivider}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        subtitle={sentAt}
      >
        {rejectionReason ? (
          <Notice
            tone="neutral"
            title={t("common:fields.reason")}
            message={rejectionReason}
          />
        ) : null}
        {quote && <QuoteFindings job={job} quote={quote} />}
        <PricedDocument
          pricedDocument={pricedDocument}
          currency={job.currency}
        />
      </Sheet>
    </>
  )
}
