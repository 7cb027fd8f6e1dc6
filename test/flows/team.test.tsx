import { screen } from "@testing-library/react-native"
import { createCredentials } from "test/api/accounts"
import { createRestaurant, type Restaurant } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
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

test("a requester can be made an approver", async () => {
  await openTeam()
  await pressText("Leo Alvarez")

  await pressText("Make an approver")
  await pressText("Change role")

  expect(
    await screen.findByText(`Approver · ${restaurant.requester.email}`)
  ).toBeOnTheScreen()
})

test("a removed member is no longer listed", async () => {
  await openTeam()
  await pressText("Leo Alvarez")

  await pressText("Remove from team")
  await pressText("Remove")

  await waitUntilRemoved("Leo Alvarez")
})

test("removing the last approver shows an error in the sheet", async () => {
  await openTeam()
  await pressText("Maya Chen (you)")

  await pressText("Remove from team")
  await pressText("Remove")

  expect(
    await screen.findByText(/Your team needs an approver/)
  ).toBeOnTheScreen()
})
