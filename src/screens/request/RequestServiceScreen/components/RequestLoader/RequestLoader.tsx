import type { RequestServiceParams } from "screens/request/routes"
import { useCategories } from "services/api/categories"
import { useLocation, useLocations } from "services/api/locations"
import { useAppSelector } from "store/store"
import type { Prefill } from "../../usePrefill"
import ArchivedLocationView from "../ArchivedLocationView/ArchivedLocationView"
import LoadingStep from "../LoadingStep/LoadingStep"
import RequestFlow from "../RequestFlow/RequestFlow"

type Props = { params: RequestServiceParams; prefill: Prefill }

/** Loads the locations and categories, and selects the location if it is unambiguous. */
export default function RequestLoader({ params, prefill }: Props) {
  const locations = useLocations({ orgId: prefill.orgId })
  const categories = useCategories()
  const homeLocationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  const isUnlisted = locations.data?.every(
    ({ id }) => id !== prefill.values.locationId
  )
  // A draft or queued request holds the user's text, so it may change location.
  const isSaved = Boolean(params.draftId ?? params.queuedClientId)
  const unlistedLocation = useLocation(
    isUnlisted && !isSaved ? prefill.values.locationId : undefined
  )

  if (unlistedLocation.isLoading) return <LoadingStep />
  if (unlistedLocation.data?.isArchived)
    return <ArchivedLocationView location={unlistedLocation.data} />
  if (!locations.data) return <LoadingStep query={locations} />
  if (!categories.data) return <LoadingStep query={categories} />

  const defaultLocationId =
    locations.data.length === 1 ? locations.data[0]?.id : homeLocationId
  const locationId = prefill.values.locationId || (defaultLocationId ?? "")
  return (
    <RequestFlow
      params={params}
      prefill={{ ...prefill, values: { ...prefill.values, locationId } }}
      locations={locations.data}
      categories={categories.data}
    />
  )
}
