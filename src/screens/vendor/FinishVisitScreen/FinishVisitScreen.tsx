import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useCachedVisit, useJob, type Visit } from "services/api/jobs"
import { useJobWithQueuedVisits } from "services/outbox/useJobWithQueuedVisits"
import VisitReportForm from "./components/VisitReportForm/VisitReportForm"
import { buildJobContext, buildRowContext } from "./reportContext"

export default function FinishVisitScreen({
  route,
}: ScreenProps<"FinishVisit">) {
  const { t } = useTranslation("vendor")
  const { jobId } = route.params
  const jobQuery = useJob(jobId)
  const job = useJobWithQueuedVisits(jobQuery.data)
  const cachedVisit = useCachedVisit(jobId)
  // Kept in state, so that the form stays mounted while the job loads again.
  const [fallbackVisit, setFallbackVisit] = useState<Visit>()
  const isJobUnavailable =
    !job && (jobQuery.isPaused || jobQuery.failureCount > 0)
  if (isJobUnavailable && cachedVisit && !fallbackVisit)
    setFallbackVisit(cachedVisit)
  const context = job
    ? buildJobContext(job)
    : fallbackVisit && buildRowContext(fallbackVisit)

  if (context?.openVisit.jobId !== jobId)
    return <FormFallbackScreen title={t("finish.title")} query={jobQuery} />
  return <VisitReportForm key={jobId} context={context} />
}
