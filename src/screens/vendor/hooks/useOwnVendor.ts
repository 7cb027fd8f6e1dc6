import type { UseQueryResult } from "@tanstack/react-query"
import { useVendor, type Vendor } from "services/api/vendors"
import { useCurrentUser } from "services/session/useCurrentUser"

export function useOwnVendorId(): string {
  const { vendorId } = useCurrentUser()
  if (!vendorId)
    throw new Error("useOwnVendorId requires a user with a vendorId")
  return vendorId
}

export function useOwnVendor(): UseQueryResult<Vendor> {
  return useVendor(useOwnVendorId())
}
