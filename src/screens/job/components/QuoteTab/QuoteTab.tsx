import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useJobEquipmentReport } from "services/api/equipmentReports"
import type { JobDetail } from "services/api/jobs"
import { formatMoney } from "utils/numberFormat"
import PricedDocument from "../PricedDocument/PricedDocument"
import PricedDocumentChanges from "../PricedDocumentChanges/PricedDocumentChanges"
import DifferenceNotice from "../DifferenceNotice/DifferenceNotice"
import EmptyTab from "../EmptyTab/EmptyTab"
import PastPricedDocument from "../PastPricedDocument/PastPricedDocument"
import CallOutNotice from "../CallOutNotice/CallOutNotice"
import QuoteFindings from "../QuoteFindings/QuoteFindings"
import QuoteTotal from "../QuoteTotal/QuoteTotal"

type Props = {
  job: JobDetail
  /** Rendered between the total and the lines. */
  notices: ReactNode
}

export default function QuoteTab({ job, notices }: Props) {
  const { t } = useTranslation("job")
  const { quotes, currency } = job
  const pendingQuote = quotes.find(({ status }) => status === "pending")
  const approvedQuote = quotes.find(({ status }) => status === "approved")
  const declinedQuote = quotes.find(({ status }) => status === "declined")
  // Cancelling a job supersedes its pending quote.
  const withdrawnQuote = job.status === "cancelled" ? quotes[0] : undefined
  // After a declined change order, the approved quote still applies.
  const quote = pendingQuote ?? approvedQuote ?? declinedQuote ?? withdrawnQuote
  const pastQuotes = quotes.filter((otherQuote) => otherQuote !== quote)
  const report = useJobEquipmentReport(job).data
  const { openJob, warrantyEndsOn, recentRepair } = report?.warnings ?? {}
  // Several warnings and the findings together would push the lines off the screen.
  const hasSeveralWarnings =
    [openJob, warrantyEndsOn, recentRepair, report?.advice].filter(Boolean)
      .length > 1
  const findings = quote && <QuoteFindings job={job} quote={quote} />

  return (
    <Column gap="md">
      {quote ? (
        <QuoteTotal
          quote={quote}
          currency={currency}
          isEmergency={job.urgency === "emergency"}
        />
      ) : (
        <EmptyTab job={job} tab="quote" />
      )}
      {notices}
      {declinedQuote && (
        <Notice
          tone="neutral"
          title={t("quote.declinedNotice", {
            amount: formatMoney(declinedQuote.total, currency),
          })}
          message={declinedQuote.declineReason}
        />
      )}
      {quote && <CallOutNotice job={job} quote={quote} />}
      {!hasSeveralWarnings && findings}
      {pendingQuote?.comparison && !pendingQuote.isRepairQuote && (
        <>
          <DifferenceNotice
            comparison={pendingQuote.comparison}
            currency={currency}
          />
          <PricedDocumentChanges
            comparison={pendingQuote.comparison}
            currency={currency}
          />
          <SectionHeader title={t("pricedDocument.allLines")} />
        </>
      )}
      {quote && <PricedDocument pricedDocument={quote} currency={currency} />}
      {hasSeveralWarnings && findings}
      {pastQuotes.length > 0 && (
        <Section title={t("quote.history")}>
          {pastQuotes.map((pastQuote, index) => (
            <PastPricedDocument
              key={pastQuote.id}
              job={job}
              pricedDocument={pastQuote}
              hasDivider={index < pastQuotes.length - 1}
            />
          ))}
        </Section>
      )}
    </Column>
  )
}
