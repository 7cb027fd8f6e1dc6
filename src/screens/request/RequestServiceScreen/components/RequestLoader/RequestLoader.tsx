import type { RequestServiceParams } from "screens/request/routes"
import { useState } from "react"
import { useCategories } from "services/api/categories"
import { useLocation, useLocations } from "services/api/locations"
import { useAppSelector } from "store/store"
import { useLastDefined } from "../../useLastDefined"
import type { Prefill } from "../../usePrefill"
import ArchivedLocationView from "../ArchivedLocationView/ArchivedLocationView"
import LoadingStep from "../LoadingStep/LoadingStep"
import RequestFlow from "../RequestFlow/RequestFlow"

type Props = { params: RequestServiceParams; prefill: Prefill }

/** Loads the locations and categories, and selects the location if it is unambiguous. */
export default function RequestLoader({ params, prefill }: Props) {
  const locationsQuery = useLocations({ orgId: prefill.orgId })
  const categoriesQuery = useCategories()
  // A change of access empties the cache, which must not unmount the form.
  const locations = useLastDefined(locationsQuery.data)
  const categories = useLastDefined(categoriesQuery.data)
  const homeLocationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  const isUnlisted = locations?.every(
    ({ id }) => id !== prefill.values.locationId
  )
  // A draft or queued request holds the user's text, so it may change location.
  const isSaved = Boolean(params.draftId ?? params.queuedClientId)
  const unlistedLocation = useLocation(
    isUnlisted && !isSaved ? prefill.values.locationId : undefined
  )
  const [isLocationChecked, setIsLocationChecked] = useState(false)
  if (!isLocationChecked && locations && !unlistedLocation.isLoading)
    setIsLocationChecked(true)

  if (unlistedLocation.isLoading && !isLocationChecked) return <LoadingStep />
  if (unlistedLocation.data?.isArchived)
    return <ArchivedLocationView location={unlistedLocation.data} />
  if (!locations) return <LoadingStep query={locationsQuery} />
  if (!categories) return <LoadingStep query={categoriesQuery} />

  const defaultLocationId =
    locations.length === 1 ? locations[0]?.id : homeLocationId
  const locationId = prefill.values.locationId || (defaultLocationId ?? "")
  return (
    <RequestFlow
      params={params}
      prefill={{ ...prefill, values: { ...prefill.values, locationId } }}
      locations={locations}
      categories={categories}
    />
  )
}
