import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { getLanguage } from "locales/i18n"
import { useRuntime } from "services/runtime/useRuntime"
import { dismissToast } from "services/toast/toast"
import { type ApiClient, readData } from "./client"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export type Regions = Schemas["Regions"]

type SessionMutation<Body> = UseMutationResult<Schemas["Session"], Error, Body>

/** A call that answers with a session, which then replaces the signed-out screens. */
function useSessionMutation<Body>(
  requestSession: (api: ApiClient, body: Body) => Promise<Schemas["Session"]>
): SessionMutation<Body> {
  const { publicApi, session } = useRuntime()
  return useApiMutation({
    mutationFn: (body: Body) => requestSession(publicApi, body),
    onSuccess(newSession) {
      // An earlier attempt's refusal would otherwise stay on screen.
      dismissToast()
      return session.start(newSession)
    },
  })
}

export function useSignIn(): SessionMutation<Schemas["SignInInputRequest"]> {
  return useSessionMutation((api, body) =>
    readData(api.POST("/auth/signin", { body }))
  )
}

export function useSignUp(): SessionMutation<Schemas["SignUpInputRequest"]> {
  return useSessionMutation((api, body) =>
    readData(api.POST("/auth/signup", { body }))
  )
}

export function useAcceptInvite(): SessionMutation<
  Schemas["InviteAcceptanceInputRequest"]
> {
  return useSessionMutation((api, body) =>
    readData(api.POST("/auth/invite", { body }))
  )
}

export function useResetPassword(): SessionMutation<
  Schemas["PasswordResetInputRequest"]
> {
  return useSessionMutation((api, body) =>
    readData(api.POST("/auth/password-reset", { body }))
  )
}

export function useRequestResetCode(): UseMutationResult<
  unknown,
  Error,
  Schemas["ResetCodeInputRequest"]
> {
  const { publicApi } = useRuntime()
  return useApiMutation({
    mutationFn: (body) =>
      readData(publicApi.POST("/auth/reset-code", { body })),
  })
}

/** Hermes can neither list nor name countries, currencies and time zones. */
export function useRegions(): UseQueryResult<Regions> {
  const { publicApi } = useRuntime()
  return useQuery({
    queryKey: getQueryKey("/auth/regions", { language: getLanguage() }),
    queryFn: () => readData(publicApi.GET("/auth/regions")),
    staleTime: Infinity,
  })
}
