import { randomInt } from "node:crypto"
import { signInAsRole } from "./accounts"
import { createRestaurant, type Restaurant } from "./restaurants"
import { createVendor, type VendorWithUser } from "./vendors"

type ServiceArea = { restaurant: Restaurant; vendors: VendorWithUser[] }

/** Creates a restaurant and its vendors in a postcode that no other test's vendor serves. */
export async function createServiceArea(
  vendorCount: number
): Promise<ServiceArea> {
  const postcode = String(randomInt(20_000, 90_000))
  const [restaurant, coordinator, ...vendors] = await Promise.all([
    createRestaurant(),
    signInAsRole("coordinator"),
    ...Array.from({ length: vendorCount }, () => createVendor()),
  ])
  restaurant.location = await restaurant.approver.api.patch(
    `/locations/${restaurant.location.id}`,
    { postcode }
  )
  for (const { vendor } of vendors) {
    await coordinator.api.patch(`/vendors/${vendor.id}`, {
      serviceAreaPostcodes: [postcode],
    })
  }
  return { restaurant, vendors }
}
