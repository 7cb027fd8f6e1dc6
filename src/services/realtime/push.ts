import { useMutation } from "@tanstack/react-query"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect } from "react"
import { runWrite } from "services/api/writes"
import type { DeviceServices } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { storage } from "services/storage/storage"

const PERMISSION_ASKED_KEY = "push.v1.isPermissionAsked"

/** Asks once for each install, and only in a build that has a push provider. */
export async function askForPushPermission(
  device: DeviceServices
): Promise<void> {
  const pushToken = await device.push.getToken()
  if (!pushToken || storage.getBoolean(PERMISSION_ASKED_KEY)) return
  storage.set(PERMISSION_ASKED_KEY, true)
  await device.permissions.requestPermission("notifications")
}

/** Gives the server this phone's push token, which needs no permission. */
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
