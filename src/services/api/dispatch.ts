import type { UseQueryResult } from "@tanstack/react-query"
import { getTimeZone } from "react-native-localize"
import { createJobActionHook } from "./jobActions"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type DispatchRule = Schemas["DispatchRule"]

export const useClaimJob = createJobActionHook("POST /jobs/{jobId}/claim")

export const useReleaseClaim = createJobActionHook(
  "POST /jobs/{jobId}/claim/release"
)

export const useSetFollowUp = createJobActionHook(
  "POST /jobs/{jobId}/follow-up"
)

/** Counts the jobs of the last `dayCount` days in the device's time zone. */
export function useDispatchSummary(
  dayCount: number
): UseQueryResult<Schemas["DispatchSummary"]> {
  return useApiQuery("/dispatch-summary", {
    params: { query: { dayCount, timezone: getTimeZone() } },
  })
}
