import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import SlotsForm from "./components/SlotsForm/SlotsForm"

export default function OfferSlotsScreen({ route }: ScreenProps<"OfferSlots">) {
  const { t } = useTranslation("vendor")
  const jobQuery = useJob(route.params.jobId)
  const job = jobQuery.data

  if (!job)
    return <FormFallbackScreen title={t("slots.title")} query={jobQuery} />
  return <SlotsForm key={job.id} job={job} />
}
