import { createContext, useContext } from "react"
import type { ApiClient } from "services/api/client"
import type { DeviceServices } from "services/device/types"
import type { Runtime } from "./runtime"

export const RuntimeContext = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext)
  if (!runtime) throw new Error("useRuntime requires a RuntimeProvider")
  return runtime
}

export function useApi(): ApiClient {
  return useRuntime().api
}

export function useDevice(): DeviceServices {
  return useRuntime().device
}
