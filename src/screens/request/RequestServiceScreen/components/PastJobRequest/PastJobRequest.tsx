import type { RequestServiceParams } from "screens/request/routes"
import { useJob } from "services/api/jobs"
import { useLastDefined } from "../../useLastDefined"
import LoadingStep from "../LoadingStep/LoadingStep"
import PrefilledRequest from "../PrefilledRequest/PrefilledRequest"

type Props = { jobId: string; params: RequestServiceParams }

/** Prefills a request from the job `jobId`, except for its photos, times and urgency. */
export default function PastJobRequest({ jobId, params }: Props) {
  const jobQuery = useJob(jobId)
  const job = useLastDefined(jobQuery.data)
  if (!job) return <LoadingStep query={jobQuery} />
  const { orgId, locationId, categoryId, equipment, description } = job
  return (
    <PrefilledRequest
      params={{
        orgId,
        locationId,
        categoryId,
        equipmentId: equipment?.id,
        description,
        ...params,
      }}
    />
  )
}
