import { useMutation } from "@tanstack/react-query"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect } from "react"
import { runWrite } from "services/api/writes"
import type { DeviceServices } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { storage } from "services/storage/storage"

const PERMISSION_REQUESTED_KEY = "push.v1.isPermissionAsked"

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
    async mutationFn() {
      const pushToken = await runtime.device.push.getToken()
      if (pushToken) {
        await runWrite(runtime, "PUT /me/device", (send) =>
          send({ body: { pushToken } })
        )
      }
    },
  })
  useEffect(() => {
    if (isOnline && !isSuccess) mutate()
  }, [isOnline, isSuccess, mutate])
}
