import { screen } from "@testing-library/react-native"
import { createCredentials, inviteUser } from "test/api/accounts"
import {
  createLocation,
  createRestaurant,
  type Restaurant,
} from "test/api/restaurants"
import { listEmails } from "test/api/server"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { renderApp } from "test/renderApp"

let restaurant: Restaurant

beforeEach(async () => {
  restaurant = await createRestaurant()
})

function openTeam() {
  return renderApp({ account: restaurant.approver, route: "Team" })
}

async function openInviteMenu() {
  const { email } = createCredentials()
  await restaurant.approver.api.post("/invites", { email, role: "requester" })
  await openTeam()
  await pressText(email)
  return email
}

test("an invite shows the code that was e-mailed", async () => {
  const { email } = createCredentials()
  await openTeam()
  await pressText("Invite someone")

  await fillFields({ "Their e-mail": email })
  await pressText("Send invite")

  const codeText = await screen.findByText(/^\w{5}-\w{5}$/)
  const [{ body }] = await listEmails(email)
  expect(body).toContain(codeText.props.children)
})

test("an invite can be sent again", async () => {
  const email = await openInviteMenu()

  await pressText("Send again")
  await screen.findByText("Send a new code?")
  await pressText("Send again")

  await screen.findByText("Invite sent")
  expect(await listEmails(email)).toHaveLength(2)
})

test("a revoked invite is removed from the list", async () => {
  const email = await openInviteMenu()

  await pressText("Revoke invite")
  await screen.findByText("Revoke this invite?")
  await pressText("Revoke invite")

  await waitUntilRemoved(email)
})

test("a removed member is no longer listed", async () => {
  await openTeam()
  await pressText("Leo Alvarez")
  await pressLabel("More actions")

  await pressText("Remove from team")
  await pressText("Remove")

  expect(await screen.findByText("Members · 1")).toBeOnTheScreen()
})

test("removing the last owner shows an error in the sheet", async () => {
  await openTeam()
  await pressText("Maya Chen (you)")
  await pressLabel("More actions")

  await pressText("Remove from team")
  await pressText("Remove")

  expect(await screen.findByText(/Your team needs an owner/)).toBeOnTheScreen()
})

test("the location filter hides the members of other locations", async () => {
  const { id } = await createLocation(restaurant, "Astoria")
  await inviteUser(restaurant.approver, {
    name: "Gina Torres",
    role: "requester",
    locationIds: [id],
  })
  await openTeam()
  await screen.findByText("Gina Torres")

  await pressLabel("All locations")
  await pressText("Downtown")

  await screen.findByText("Members · 2")
  expect(screen.queryByText("Gina Torres")).toBeNull()
})

test("a large team is searched without regard to accents", async () => {
  await Promise.all(
    Array.from({ length: 7 }, createCredentials).map(({ email }) =>
      restaurant.approver.api.post("/invites", { email, role: "requester" })
    )
  )
  await openTeam()

  await fillFields({ "Name, e-mail or role": "álvarez" })

  await screen.findByText("Members · 1")
  expect(screen.getByText("Leo Alvarez")).toBeOnTheScreen()
})
