import { useMutation } from "@tanstack/react-query"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect, useEffectEvent } from "react"
import { runWrite } from "services/api/writes"
import type { DeviceServices } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { storage } from "services/storage/storage"

const PERMISSION_REQUESTED_KEY = "push.v1.isPermissionAsked"
const REGISTERED_TOKEN_KEY = "push.v1.registeredToken"
// Runs the writes in order, so that a slow removal cannot undo a registration.
const MUTATION_SCOPE = { id: "push-token" }

/** Requests the permission once per installation, if `device` has a push provider. */
export async function requestPushPermission(
  device: DeviceServices
): Promise<void> {
  const pushToken = await device.push.getToken()
  if (!pushToken || storage.getBoolean(PERMISSION_REQUESTED_KEY)) return
  storage.set(PERMISSION_REQUESTED_KEY, true)
  await device.permissions.requestPermission("notifications")
}

/** Registers the device's push token with the server, which needs no permission. */
export function usePushRegistration(): void {
  const runtime = useRuntime()
  const isOnline = useIsOnline()
  const { mutate, isSuccess } = useMutation({
    scope: MUTATION_SCOPE,
    async mutationFn() {
      const pushToken = await runtime.device.push.getToken()
      if (!pushToken) return
      // Stored first, since the request can succeed and lose its response.
      storage.set(REGISTERED_TOKEN_KEY, pushToken)
      await runWrite(runtime, "PUT /me/device", (send) =>
        send({ body: { pushToken } })
      )
    },
  })
  const registerUnlessDone = useEffectEvent(() => {
    if (!isSuccess) mutate()
  })
  useEffect(() => {
    if (isOnline) registerUnlessDone()
  }, [isOnline])
  useEffect(
    () => runtime.device.push.onTokenRefresh(() => mutate()),
    [runtime, mutate]
  )
}

/** Unregisters the token, which an offline sign-out could not. Mount it while signed out. */
export function usePushRemoval(): void {
  const runtime = useRuntime()
  const isOnline = useIsOnline()
  const { mutate } = useMutation({
    scope: MUTATION_SCOPE,
    async mutationFn() {
      const pushToken = storage.getString(REGISTERED_TOKEN_KEY)
      if (!pushToken) return
      await runWrite(runtime, "POST /auth/device-removal", (send) =>
        send({ body: { pushToken } })
      )
      storage.remove(REGISTERED_TOKEN_KEY)
    },
  })
  useEffect(() => {
    if (isOnline) mutate()
  }, [isOnline, mutate])
}
