import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import { useJobWithQueuedVisits } from "services/outbox/useJobWithQueuedVisits"
import VisitReportForm from "./components/VisitReportForm/VisitReportForm"

export default function FinishVisitScreen({
  route,
}: ScreenProps<"FinishVisit">) {
  const { t } = useTranslation("vendor")
  const jobQuery = useJob(route.params.jobId)
  const job = useJobWithQueuedVisits(jobQuery.data)

  if (!job)
    return <FormFallbackScreen title={t("finish.title")} query={jobQuery} />
  return <VisitReportForm key={job.id} job={job} />
}
