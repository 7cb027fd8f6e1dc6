import { createCredentials, inviteUser } from "../api/accounts"
import { addCard } from "../api/cards"
import { createLocation, createRestaurant, signUp } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { chooseOption, fillFields, pressButton, pressRow } from "./interactions"

const LONG_NAME = "María de los Ángeles Fernández-Villanueva Quintanilla"
const PIER_NAMES = Array.from({ length: 12 }, (_, index) => `Pier ${index + 1}`)

async function createGroup() {
  const restaurant = await createRestaurant()
  const owner = restaurant.approver
  const locations = await Promise.all(
    ["Astoria", "Park Slope", ...PIER_NAMES].map((name) =>
      createLocation(restaurant, name)
    )
  )
  const ids = locations.map(({ id }) => id)
  const [manager] = await Promise.all([
    inviteUser(owner, {
      name: "Gina Torres",
      role: "approver",
      accessLevel: "manager",
      locationIds: ids.slice(0, 2),
      spendingLimit: "1500",
    }),
    inviteUser(owner, {
      name: "Walter Okoye",
      role: "approver",
      accessLevel: "bookkeeper",
    }),
    inviteUser(owner, { name: LONG_NAME, role: "requester", locationIds: ids }),
    ...["Aisha Karim", "Jonah Reed", "Tomás Peña"].map((name, index) =>
      inviteUser(owner, { name, role: "requester", locationIds: [ids[index]!] })
    ),
  ])
  await manager.api.post("/invites", {
    email: createCredentials().email,
    role: "requester",
  })
  return { ...restaurant, owner, manager }
}

test("a team of one location", async ({ app, page }) => {
  const account = await signUp()
  await app.network.holdRequests("GET /members")
  await app.open({ account, route: "Team" })
  await app.capture("single-loading")
  await app.network.restoreRequests()
  await pressButton(page, "account:team.invite")
  await fillFields(page, { "account:invite.email": createCredentials().email })
  await chooseOption(page, getTranslation("account:positions.manager"))
  await app.capture("single-invite")
  await pressButton(page, "account:invite.send")
  await page
    .getByText(getTranslation("account:invite.codeHint"))
    .filter({ visible: true })
    .waitFor()
  await app.capture("single-invite-sent")
  await pressButton(page, "common:actions.done")
  await app.capture("single-team")
  await pressRow(page, account.email)
  await chooseOption(page, getTranslation("account:positions.staff"))
  await pressButton(page, "common:actions.save")
  await app.capture("single-demotion")
  await pressButton(page, "account:member.demotionConfirm")
  await app.capture("single-last-owner")
  await app.navigate("ChangeLog")
  await app.capture("single-log-empty")
})

test("a group's team", async ({ app, page }) => {
  const { owner, manager, requester, location } = await createGroup()
  await owner.api.patch("/organisation", { approvalLimit: "300" })
  await owner.api.patch(`/members/${requester.user.id}`, {
    role: "approver",
    accessLevel: "manager",
    locationIds: [location.id],
    spendingLimit: "750",
  })
  await addCard(owner)
  await app.open({ account: owner, route: "Team" })
  await app.capture("group-team")
  await fillFields(page, { "account:team.searchPlaceholder": "gina" })
  await pressRow(page, "Gina Torres")
  await app.capture("group-member")
  await pressButton(page, "account:access.changeLocations")
  await app.capture("group-locations")
  await fillFields(page, { "common:actions.search": "pier" })
  await app.capture("group-locations-search")
  await pressButton(page, "common:actions.selectMatches", { total: 12 })
  await pressButton(page, "common:actions.done")
  await app.capture("group-member-many")
  await pressButton(page, "common:actions.save")
  await pressButton(page, "account:changeLog.link")
  await app.capture("group-log")
  await app.open({ account: manager, route: "Team" })
  await app.capture("manager-team")
  await pressButton(page, "account:team.invite")
  await app.capture("manager-invite")
})
