import { useCallback, useEffect, useState } from "react"
import { useDevice } from "services/runtime/useRuntime"

type CameraPermission = {
  status: "pending" | "granted" | "denied"
  requestPermission(): void
}

/**
 * Requests the permission on mount, but not on a return to the foreground,
 * because on Android the request itself causes that transition.
 */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useDevice()
  const [status, setStatus] = useState<CameraPermission["status"]>("pending")

  const requestPermission = useCallback(() => {
    permissions.requestPermission("camera").then(
      (isGranted) => setStatus(isGranted ? "granted" : "denied"),
      () => setStatus("denied")
    )
  }, [permissions])

  useEffect(requestPermission, [requestPermission])
  return { status, requestPermission }
}
