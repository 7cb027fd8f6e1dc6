import { screen } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import { createCredentials, inviteUser } from "test/api/accounts"
import {
  createLocation,
  createRestaurant,
  type Restaurant,
} from "test/api/restaurants"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { renderApp } from "test/renderApp"

const MANAGER = { role: "approver", accessLevel: "manager" } as const
const LIMIT_LABEL = "Amount, with tax"

let restaurant: Restaurant

beforeEach(async () => {
  restaurant = await createRestaurant()
})

async function openTeamItem(text: string, account = restaurant.approver) {
  await renderApp({ account, route: "Team" })
  await pressText(text)
}

function updateMember(changes: Schemas["PatchedMemberInputRequest"]) {
  const { approver, requester } = restaurant
  return approver.api.patch(`/members/${requester.user.id}`, changes)
}

async function saveMember() {
  await pressText("Save")
  await screen.findByText("Access saved")
  return restaurant.requester.api.get<Schemas["User"]>("/me")
}

async function sendInvite() {
  await fillFields({ "Their e-mail": createCredentials().email })
  await pressText("Send invite")
  await screen.findByText("Invite sent")
  await pressText("Done")
  await screen.findByText("Invited · 1")
  const { api } = restaurant.approver
  return (await api.get<Schemas["InvitePage"]>("/invites")).results[0]
}

async function toggleLocation(name: string) {
  await pressLabel("Change locations")
  await pressText(name)
  await pressText("Done")
}

test("a manager is invited with a location and a limit", async () => {
  const { id } = await createLocation(restaurant, "Astoria")
  await openTeamItem("Invite someone")

  await pressText("Manager")
  await toggleLocation("Astoria")
  await fillFields({ [LIMIT_LABEL]: "1,500" })

  expect(await sendInvite()).toMatchObject({
    ...MANAGER,
    locationIds: [id],
    spendingLimit: "1500.00",
  })
})

test("a restaurant with one location is not asked about locations", async () => {
  await openTeamItem("Leo Alvarez")

  await pressText("Manager")

  await screen.findByLabelText(LIMIT_LABEL)
  expect(screen.queryByText("Locations")).toBeNull()
})

test("a manager who becomes a bookkeeper loses the limit", async () => {
  await updateMember({ ...MANAGER, spendingLimit: "500" })
  await openTeamItem("Leo Alvarez")

  await pressText("Bookkeeper")

  expect(await saveMember()).toMatchObject({
    accessLevel: "bookkeeper",
    spendingLimit: null,
  })
})

test("clearing the locations does not give all of them", async () => {
  const { id } = await createLocation(restaurant, "Astoria")
  await updateMember({ locationIds: [id] })
  await openTeamItem("Leo Alvarez")

  await toggleLocation("Astoria")
  await pressText("Save")

  expect(
    await screen.findByRole("alert", { name: "Choose at least one location." })
  ).toBeOnTheScreen()
})

test("all results of a location search are selected at once", async () => {
  const names = ["Pier 1", "Pier 2", "A", "B", "C", "D", "E"]
  await Promise.all(names.map((name) => createLocation(restaurant, name)))
  await openTeamItem("Leo Alvarez")
  await pressLabel("Change locations")

  await fillFields({ Search: "pier" })
  await pressText("Select these 2")
  await pressText("Done")

  expect((await saveMember()).locationIds).toHaveLength(2)
})

test("another owner's change of the limit is shown, not overwritten", async () => {
  await updateMember({ ...MANAGER, spendingLimit: "500" })
  await openTeamItem("Leo Alvarez")
  await fillFields({ [LIMIT_LABEL]: "900" })

  await updateMember({ spendingLimit: "250" })
  await pressText("Save")

  expect(await screen.findByRole("alert", { name: /250/ })).toBeOnTheScreen()
})

test("an owner confirms before giving up their own access", async () => {
  await updateMember({ role: "approver" })
  await openTeamItem("Maya Chen (you)")
  await pressText("Manager")

  await pressText("Save")
  await pressText("Change my access")

  await screen.findByText("Members · 2")
  expect(await restaurant.approver.api.get("/me")).toMatchObject(MANAGER)
})

test("a manager invites only staff, to their own location", async () => {
  const { id } = await createLocation(restaurant, "Astoria")
  const manager = await inviteUser(restaurant.approver, {
    ...MANAGER,
    name: "Gina Torres",
    locationIds: [id],
  })

  await openTeamItem("Invite someone", manager)

  expect(await screen.findAllByRole("radio")).toHaveLength(1)
  expect(await sendInvite()).toMatchObject({
    role: "requester",
    locationIds: [id],
  })
})

test("the change log shows who changed a member's access", async () => {
  await updateMember({ ...MANAGER, spendingLimit: "500" })

  await openTeamItem("Change log")

  await screen.findByText("Staff → Manager · Up to $500")
  expect(screen.getByText(/^By Maya Chen · Today/)).toBeOnTheScreen()
})
