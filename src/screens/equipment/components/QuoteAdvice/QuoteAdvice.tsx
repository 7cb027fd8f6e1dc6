import { useJobEquipmentReport } from "services/api/equipmentReports"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import ReplacementNotice from "../ReplacementNotice/ReplacementNotice"

type Props = { job: JobDetail; quote: Schemas["Quote"] }

export default function QuoteAdvice({ job, quote }: Props) {
  const advice = useJobEquipmentReport(job).data?.advice
  // Cached advice may be about the quote that this one replaced.
  if (advice?.quoteTotal !== quote.total) return null
  return <ReplacementNotice advice={advice} currency={job.currency} />
}
