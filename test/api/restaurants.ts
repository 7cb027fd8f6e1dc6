import type { Schemas } from "services/api/types"
import {
  type Account,
  createCredentials,
  inviteUser,
  signInAsRole,
  startSession,
} from "./accounts"
import { getCategory } from "./categories"

export type Restaurant = {
  approver: Account
  requester: Account
  location: Schemas["Location"]
}

type RestaurantOptions = { name?: string; approvalLimit?: string }

/** Resolves to the only member of a new organisation, with an unverified address. */
export function signUp({
  name = "Juniper Kitchen",
  approvalLimit = "0",
}: RestaurantOptions = {}): Promise<Account> {
  return startSession("/auth/signup", {
    ...createCredentials(),
    name: "Maya Chen",
    organisation: { name, country: "US", currency: "USD", approvalLimit },
    location: {
      name: "Downtown",
      street: "12 Mercer Street",
      city: "New York",
      postcode: "10013",
      timezone: "America/New_York",
    },
  })
}

export async function createRestaurant(
  options?: RestaurantOptions
): Promise<Restaurant> {
  const [approver, coordinator] = await Promise.all([
    signUp(options),
    signInAsRole("coordinator"),
  ])
  const { id, email } = approver.user
  await coordinator.api.post(`/unverified-users/${id}/verification`, { email })
  const [requester, locations] = await Promise.all([
    inviteUser(approver, { name: "Leo Alvarez", role: "requester" }),
    approver.api.get<Schemas["LocationPage"]>("/locations"),
  ])
  return { approver, requester, location: locations.results[0]! }
}

/** Deletes the accounts of both members, which closes the organisation. */
export async function closeRestaurant({
  approver,
  requester,
}: Restaurant): Promise<void> {
  for (const { api, password } of [requester, approver]) {
    await api.post("/me/deletion", { password })
  }
}

/** Adds a location at the address of the first one. */
export function createLocation(
  { approver, location }: Restaurant,
  name: string
): Promise<Schemas["Location"]> {
  const { street, city, postcode, timezone } = location
  return approver.api.post("/locations", {
    name,
    street,
    city,
    postcode,
    timezone,
  })
}

export async function createEquipment(
  { approver, location }: Restaurant,
  fields: Partial<Schemas["NewEquipmentInputRequest"]> = {}
): Promise<Schemas["Equipment"]> {
  return approver.api.post("/equipment", {
    locationId: location.id,
    categoryId: (await getCategory()).id,
    label: "Prep sink",
    ...fields,
  })
}
