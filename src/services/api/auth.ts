import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { getLanguage } from "locales/i18n"
import { useRuntime } from "services/runtime/useRuntime"
import { dismissToast } from "services/toast/toast"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { getQueryOptions } from "./useApiQuery"
import type { WriteOptions } from "./useApiWrite"

export type Regions = Schemas["Regions"]

/** The options of a write that returns a session, which then signs the user in. */
export function useSessionWriteOptions(): WriteOptions<Schemas["Session"]> {
  const { session, queryClient } = useRuntime()
  return {
    onSuccess(newSession) {
      // An earlier attempt's error would otherwise stay on screen.
      dismissToast()
      queryClient.setQueryData(getQueryKey("/me"), newSession.user)
      return session.start(newSession)
    },
  }
}

/** Hermes can neither list nor name countries, currencies and time zones. */
export function useRegions(): UseQueryResult<Regions> {
  const { publicQueryApi } = useRuntime()
  const cacheScope = { language: getLanguage() }
  return useQuery({
    ...getQueryOptions(publicQueryApi, "/auth/regions", { cacheScope }),
    staleTime: Infinity,
  })
}
