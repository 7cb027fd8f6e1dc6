import type { CategoryGroup } from "services/api/categories"
import EditRequestScreen from "./EditRequestScreen/EditRequestScreen"
import RequestServiceScreen from "./RequestServiceScreen/RequestServiceScreen"

export type RequestServiceParams = {
  locationId?: string
  categoryId?: string
  categoryGroup?: CategoryGroup
  equipmentId?: string
  description?: string
  recommendationId?: string
  /** The past job that prefills the form. */
  sourceJobId?: string
  /** The organisation on whose behalf a coordinator creates the request. */
  orgId?: string
  /** The rejected outbox request to edit. */
  queuedClientId?: string
  draftId?: string
  isSearchFocused?: boolean
}

export type RequestParamList = {
  RequestService: RequestServiceParams | undefined
  EditRequest: { jobId: string }
}

export const requestScreens = {
  RequestService: RequestServiceScreen,
  EditRequest: EditRequestScreen,
}
