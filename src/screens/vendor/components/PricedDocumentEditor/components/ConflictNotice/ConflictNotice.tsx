import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = { job: JobDetail }

/** Shows the newest document of `job`, which the user had not seen when sending. */
export default function ConflictNotice({ job }: Props) {
  const { t } = useTranslation("vendor")
  const [invoice] = job.invoices
  const document = invoice ?? job.quotes[0]
  if (!document) return null

  const quoteKey = document.status === "approved" ? "approvedQuote" : "quote"
  const lines = document.lines.map(({ description, amount }) =>
    joinDetails([description, formatMoney(amount, job.currency)])
  )
  return (
    <Notice
      isAlert
      tone="warning"
      title={t(`editor.conflict.${invoice ? "invoice" : quoteKey}`, {
        amount: formatMoney(document.total, job.currency),
      })}
      message={[...lines, t("editor.conflict.message")].join("\n")}
    />
  )
}
