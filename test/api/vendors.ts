import { randomBytes } from "node:crypto"
import type { Schemas } from "services/api/types"
import { type Account, inviteUser, signInAsRole } from "./accounts"
import { DEFAULT_CATEGORY_SLUG, getCategory } from "./categories"

export type VendorWithUser = {
  vendor: Schemas["Vendor"]
  vendorUser: Account
  rateCard: Schemas["RateCard"]
}

type VendorOptions = {
  namePrefix?: string
  name?: string
  categorySlug?: string
}

export async function createVendor({
  namePrefix = "Hudson Service",
  // Unique, since all tests of a run share one vendor list.
  name = `${namePrefix} ${randomBytes(3).toString("hex")}`,
  categorySlug = DEFAULT_CATEGORY_SLUG,
}: VendorOptions = {}): Promise<VendorWithUser> {
  const coordinator = await signInAsRole("coordinator")
  const category = await getCategory(categorySlug)
  const vendor = await coordinator.api.post<Schemas["Vendor"]>("/vendors", {
    name,
    categoryIds: [category.id],
    serviceAreaPostcodes: ["10013"],
    phone: "+1 212 555 0142",
  })
  const [vendorUser, rateCard] = await Promise.all([
    inviteUser(coordinator, {
      name: "Marcus Reed",
      role: "vendor",
      vendorId: vendor.id,
    }),
    coordinator.api.post<Schemas["RateCard"]>("/rate-cards", {
      vendorId: vendor.id,
      categoryId: category.id,
      hourlyRate: "100.00",
      afterHoursRate: "150.00",
      tripFee: "50.00",
      currency: "USD",
    }),
  ])
  return { vendor, vendorUser, rateCard }
}

export async function createTechnician(
  { vendor }: Pick<VendorWithUser, "vendor">,
  name = "Luis Ortega"
): Promise<Account> {
  return inviteUser(await signInAsRole("coordinator"), {
    name,
    role: "vendor",
    accessLevel: "technician",
    vendorId: vendor.id,
  })
}

/** Gives `job` to `technician`, or with null to nobody, as the office user. */
export function assignTechnician(
  { vendorUser, job }: { vendorUser: Account; job: { id: string } },
  technician: Account | null
): Promise<Schemas["JobDetail"]> {
  return vendorUser.api.post<Schemas["JobDetail"]>(
    `/jobs/${job.id}/technician`,
    {
      userId: technician?.user.id ?? null,
    }
  )
}
