import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Notice from "components/Notice/Notice"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import { findApprovedCallOut } from "utils/quotes"
import ApprovedTotalNotice from "../components/ApprovedTotalNotice/ApprovedTotalNotice"
import PricedDocumentEditor from "../components/PricedDocumentEditor/PricedDocumentEditor"
import { getInitialEvidence, useSendQuote } from "./quoteEvidence"

export default function QuoteEditorScreen({
  route,
}: ScreenProps<"QuoteEditor">) {
  const { t } = useTranslation("vendor")
  const { jobId } = route.params
  const jobQuery = useJob(jobId)
  const submission = useSendQuote(jobId)
  const job = jobQuery.data
  if (!job)
    return <FormFallbackScreen title={t("quote.title")} query={jobQuery} />

  const [latestQuote] = job.quotes
  const approvedQuote = job.quotes.find(({ status }) => status === "approved")
  const revisionKey = findApprovedCallOut(job) ? "repairQuote" : "changeOrder"
  const textKey = approvedQuote ? revisionKey : "quote"

  return (
    <PricedDocumentEditor
      key={jobId}
      job={job}
      title={t(`${textKey}.title`)}
      draftKey={`quote.${jobId}`}
      sourceId={latestQuote && `${textKey}.${latestQuote.id}`}
      initialLines={latestQuote?.lines ?? job.defaultLines}
      initialEvidence={getInitialEvidence(job)}
      mutation={submission}
      getSendLabel={(amount) => t(`${textKey}.send`, { amount })}
      getSuccessMessage={({ quotes }) =>
        t(
          quotes[0]?.decidedBy === "auto"
            ? "quote.autoApproved"
            : `${textKey}.done`
        )
      }
      notice={
        <>
          {latestQuote?.status === "declined" && (
            <Notice
              tone="warning"
              title={t("quote.declined")}
              message={latestQuote.declineReason}
            />
          )}
          {approvedQuote && (
            <Notice
              title={t(`${revisionKey}.noticeTitle`)}
              message={t(`${revisionKey}.noticeMessage`)}
            />
          )}
        </>
      }
      renderTotalNotice={(total) =>
        approvedQuote && textKey === "changeOrder" ? (
          <ApprovedTotalNotice
            total={total}
            approvedTotal={approvedQuote.total}
            currency={job.currency}
          />
        ) : (
          <Notice
            title={t("quote.noticeTitle")}
            message={t("quote.noticeMessage")}
          />
        )
      }
    />
  )
}
