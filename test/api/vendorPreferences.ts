import { randomBytes } from "node:crypto"
import type { Schemas } from "services/api/types"
import type { JobScenario } from "./jobs"
import type { Restaurant } from "./restaurants"

export function preferVendor({
  approver,
  vendor,
  job,
}: JobScenario): Promise<Schemas["VendorPreference"]> {
  return approver.api.post("/vendor-preferences", {
    vendorId: vendor.id,
    kind: "preferred",
    categoryGroup: job.category.group,
  })
}

export function blockVendor({
  approver,
  vendor,
}: JobScenario): Promise<Schemas["VendorPreference"]> {
  return approver.api.post("/vendor-preferences", {
    vendorId: vendor.id,
    kind: "blocked",
  })
}

export async function rateVendor(
  { approver, job }: JobScenario,
  rating: number
): Promise<void> {
  await approver.api.post(`/jobs/${job.id}/rating`, { rating })
}

export function suggestVendor(
  { approver }: Restaurant,
  // Unique, since all tests of a run share one vendor list.
  name = `Sal's Plumbing ${randomBytes(3).toString("hex")}`
): Promise<Schemas["VendorSuggestion"]> {
  return approver.api.post("/vendor-suggestions", {
    name,
    categoryGroups: ["plumbing"],
    phone: "+1 212 555 0177",
    note: "Ask for Sal. He has done our drains for six years.",
  })
}
