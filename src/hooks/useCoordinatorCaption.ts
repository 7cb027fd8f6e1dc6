import { useLocation } from "services/api/locations"
import { useOrganisationSummary } from "services/api/organisationSummaries"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"

/** Returns the restaurant and address of `locationId`, or undefined for other roles. */
export function useCoordinatorCaption(
  locationId: string | undefined
): string | undefined {
  const isCoordinator = useCurrentUser().role === "coordinator"
  const location = useLocation(isCoordinator ? locationId : undefined).data
  const organisation = useOrganisationSummary(location?.orgId).data

  if (!location) return undefined
  return joinDetails([
    organisation?.name,
    `${location.street}, ${location.city}`,
  ])
}
