import RadioCard from "components/RadioCard/RadioCard"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { useRetainedState } from "hooks/useRetainedState"
import { useTranslation } from "react-i18next"
import { useDecideQuote } from "services/api/jobActions"
import { formatMoney } from "utils/numberFormat"
import { findApprovedCallOut } from "utils/quotes"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import type { ActionSheetProps } from "../../actions/types"

/** Declines the pending quote, for a new price or for another vendor. */
export default function DeclineQuoteSheet({
  job,
  visibility,
}: ActionSheetProps) {
  const { t } = useTranslation(["quotes", "job"])
  const mutation = useDecideQuote(job.id, INLINE_ERROR)
  const [quote] = job.quotes
  const [replacesVendor, setReplacesVendor] = useRetainedState(
    `replacesVendor.${quote?.id}`,
    false
  )
  if (!quote) return null

  const callOut = findApprovedCallOut(job)
  const canReplaceVendor =
    job.status === "quoted" ||
    (job.status === "in_progress" && quote.isRepairQuote)
  const texts = t("job:reasons.decline_quote", { returnObjects: true })
  const { done, suggestions, submitLabel } = replacesVendor
    ? t("decline.replacement", { returnObjects: true })
    : texts
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: done,
  })

  return (
    <ReasonSheet
      {...sheetProps}
      title={texts.title}
      message={canReplaceVendor ? undefined : texts.message}
      suggestions={suggestions}
      submitLabel={submitLabel}
      isLoading={mutation.isPending}
      onSubmit={(reason) =>
        submit({
          quoteId: quote.id,
          decision: "decline",
          reason,
          replacesVendor,
        })
      }
    >
      {canReplaceVendor && (
        <>
          <RadioCard
            title={t("decline.newPrice")}
            subtitle={texts.message}
            isSelected={!replacesVendor}
            onPress={() => setReplacesVendor(false)}
          />
          <RadioCard
            title={t("decline.anotherVendor")}
            subtitle={
              callOut
                ? t("decline.afterVisitHint", {
                    amount: formatMoney(callOut.total, job.currency),
                  })
                : t("decline.beforeVisitHint")
            }
            isSelected={replacesVendor}
            onPress={() => setReplacesVendor(true)}
          />
        </>
      )}
    </ReasonSheet>
  )
}
