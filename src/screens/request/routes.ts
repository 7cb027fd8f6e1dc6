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
  /** A past job to request again. */
  sourceJobId?: string
  /** The restaurant that has phoned a coordinator. */
  orgId?: string
  /** A refused request in the outbox. */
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
