import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import EditRequestForm from "./components/EditRequestForm/EditRequestForm"

export default function EditRequestScreen({
  route,
}: ScreenProps<"EditRequest">) {
  const { t } = useTranslation("request")
  const job = useJob(route.params.jobId)

  if (!job.data)
    return <FormFallbackScreen title={t("edit.title")} query={job} />
  return <EditRequestForm key={job.data.id} job={job.data} />
}
