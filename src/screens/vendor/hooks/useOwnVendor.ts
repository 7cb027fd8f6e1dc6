import type { UseQueryResult } from "@tanstack/react-query"
import { useVendor, type Vendor } from "services/api/vendors"
import { useCurrentUser } from "services/session/useCurrentUser"

export function useOwnVendor(): UseQueryResult<Vendor> {
  const { vendorId } = useCurrentUser()
  if (!vendorId) throw new Error("useOwnVendor requires a user with a vendorId")
  return useVendor(vendorId)
}
