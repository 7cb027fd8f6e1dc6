import type { Schemas } from "services/api/types"

/** Returns whether `permissions` cover a vendor's field work, but not its invoices. */
export function isTechnician({
  permissions,
}: {
  permissions: Schemas["Permission"][]
}): boolean {
  return (
    permissions.includes("perform_work") &&
    !permissions.includes("submit_invoices")
  )
}
