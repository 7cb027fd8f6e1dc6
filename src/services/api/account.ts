import type { UseMutationResult } from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export function useUpdateProfile(): UseMutationResult<
  Schemas["User"],
  Error,
  Schemas["PatchedProfileInputRequest"]
> {
  const { api, session } = useRuntime()
  return useApiMutation({
    mutationFn: (body) => readData(api.PATCH("/me", { body })),
    invalidates: ["/members"],
    onSuccess: (user) => session.updateUser(user),
  })
}

export function useChangePassword(): UseMutationResult<
  unknown,
  Error,
  Schemas["PasswordChangeInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/me/password", { body })),
  })
}

export function useDeleteAccount(): UseMutationResult<
  unknown,
  Error,
  Schemas["AccountDeletionInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/me/deletion", { body })),
  })
}
