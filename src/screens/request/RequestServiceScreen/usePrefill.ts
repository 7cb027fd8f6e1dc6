import { useState } from "react"
import { useEquipment } from "services/api/equipment"
import { ApiError } from "services/api/errors"
import { useLocation } from "services/api/locations"
import type { Runtime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { createRequestValues, type RequestValues } from "../requestForm"
import type { RequestServiceParams } from "../routes"
import { listRequestDrafts } from "./drafts"

export type Prefill = {
  values: RequestValues
  /** The organisation on whose behalf a coordinator creates the request. */
  orgId?: string
  /** Why the route's `equipmentId` is missing from `values`. */
  equipmentFailure?: "unknown" | "unavailable"
}

function getInitialValues(
  { outbox, store }: Runtime,
  params: RequestServiceParams
): RequestValues {
  const item = params.queuedClientId && outbox.getItem(params.queuedClientId)
  if (item && item.kind === "request") {
    return createRequestValues({
      ...item.body,
      chosenUrgency: item.body.urgency,
      photos: item.photos.map(({ storedName }) => ({ storedName })),
    })
  }
  const draft = listRequestDrafts(store.getState().workspace.drafts).find(
    ({ clientId, recommendationId }) =>
      clientId === params.draftId ||
      (recommendationId && recommendationId === params.recommendationId)
  )
  // A link's query string becomes params too, so only these are trusted.
  const { locationId, categoryId, equipmentId, description } = params
  return createRequestValues(
    draft ?? {
      locationId,
      categoryId,
      equipmentId,
      description,
      recommendationId: params.recommendationId,
    }
  )
}

/** Resolves `params` to the form's initial values, once. Undefined while loading. */
export function usePrefill(params: RequestServiceParams): Prefill | undefined {
  const runtime = useRuntime()
  const isCoordinator = useCurrentUser().role === "coordinator"
  const [values] = useState(() => getInitialValues(runtime, params))
  const [prefill, setPrefill] = useState<Prefill>()
  const equipment = useEquipment(values.equipmentId ?? undefined)
  const locationId = equipment.data?.locationId ?? values.locationId
  const location = useLocation(isCoordinator ? locationId : undefined)

  function buildPrefill(): Prefill {
    const orgId = isCoordinator
      ? (params.orgId ?? location.data?.orgId)
      : undefined
    if (!values.equipmentId) return { values, orgId }
    if (equipment.data && !equipment.data.isArchived) {
      const categoryId = values.categoryId || equipment.data.categoryId
      return { values: { ...values, locationId, categoryId }, orgId }
    }
    const isUnknown =
      equipment.data ||
      (equipment.error instanceof ApiError && equipment.error.status < 500)
    const unverifiedEquipmentId = isUnknown ? undefined : values.equipmentId
    return {
      values: {
        ...values,
        locationId,
        equipmentId: null,
        unverifiedEquipmentId,
      },
      orgId,
      equipmentFailure: isUnknown ? "unknown" : "unavailable",
    }
  }

  // The result is kept, so that a refetch on reconnect can't unmount the form.
  if (!prefill && !equipment.isLoading && !location.isLoading)
    setPrefill(buildPrefill())
  return prefill
}
