import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import VisitTimeForm from "./components/VisitTimeForm/VisitTimeForm"

export default function VisitTimeScreen({ route }: ScreenProps<"VisitTime">) {
  const { t } = useTranslation("vendor")
  const { jobId, appointmentId } = route.params
  const jobQuery = useJob(jobId)
  const visit = jobQuery.data?.appointments.find(
    ({ id }) => id === appointmentId
  )

  if (!jobQuery.data || !visit) {
    return <FormFallbackScreen title={t("visitTime.title")} query={jobQuery} />
  }
  return <VisitTimeForm key={visit.id} job={jobQuery.data} visit={visit} />
}
