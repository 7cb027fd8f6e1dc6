import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useCurrentUser } from "services/session/useCurrentUser"
import PastJobRequest from "./components/PastJobRequest/PastJobRequest"
import PrefilledRequest from "./components/PrefilledRequest/PrefilledRequest"
import SuspendedView from "./components/SuspendedView/SuspendedView"

export default function RequestServiceScreen({
  route,
}: ScreenProps<"RequestService">) {
  const { isOrganisationSuspended } = useCurrentUser()
  // A form that is already open keeps its text.
  const [wasSuspendedOnMount] = useState(isOrganisationSuspended)
  if (wasSuspendedOnMount && isOrganisationSuspended) return <SuspendedView />

  const { sourceJobId, ...params } = route.params ?? {}
  // React Navigation reuses an open screen for new params.
  const key = JSON.stringify(route.params)
  return sourceJobId ? (
    <PastJobRequest key={key} jobId={sourceJobId} params={params} />
  ) : (
    <PrefilledRequest key={key} params={params} />
  )
}
