import type { ScreenProps } from "navigation/types"
import PastJobRequest from "./components/PastJobRequest/PastJobRequest"
import PrefilledRequest from "./components/PrefilledRequest/PrefilledRequest"

export default function RequestServiceScreen({
  route,
}: ScreenProps<"RequestService">) {
  const { sourceJobId, ...params } = route.params ?? {}
  // React Navigation reuses an open screen for new params.
  const key = JSON.stringify(route.params)
  return sourceJobId ? (
    <PastJobRequest key={key} jobId={sourceJobId} params={params} />
  ) : (
    <PrefilledRequest key={key} params={params} />
  )
}
