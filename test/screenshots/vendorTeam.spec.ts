import { createCredentials, signInAsRole } from "../api/accounts"
import { createTechnician, createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import {
  fillFields,
  getButton,
  pressButton,
  pressRow,
  pressTab,
} from "./interactions"

const LONG_NAME = "María de los Ángeles Fernández-Villanueva Quintanilla"

async function createTeam() {
  const vendorWithUser = await createVendor()
  const [technician] = await Promise.all([
    createTechnician(vendorWithUser, "Luis Ortega"),
    createTechnician(vendorWithUser, LONG_NAME),
    vendorWithUser.vendorUser.api.post("/invites", {
      email: createCredentials().email,
      role: "vendor",
      accessLevel: "technician",
    }),
  ])
  await technician.api.patch("/me", { phone: "+1 212 555 0177" })
  return vendorWithUser
}

test("a one-person vendor's team", async ({ app, page }) => {
  const { vendorUser } = await createVendor()
  await app.network.holdRequests("GET /invites")
  await app.open({ account: vendorUser })
  await pressTab(page, "account:title")
  await pressButton(page, "account:team.title")
  await app.capture("solo-loading")
  await app.network.restoreRequests()
  await app.capture("solo-team")
  await pressButton(page, "account:team.invite")
  await fillFields(page, { "account:invite.email": createCredentials().email })
  await app.capture("solo-invite")
})

test("an office's team", async ({ app, page }) => {
  const { vendorUser } = await createTeam()
  await app.network.failRequests("GET /invites")
  await app.open({ account: vendorUser, route: "VendorTeam" })
  await getButton(page, "common:actions.retry").waitFor()
  await app.capture("office-failed")
  await app.network.restoreRequests()
  await pressButton(page, "common:actions.retry")
  await app.capture("office-team")
  await pressRow(page, "Luis Ortega")
  await pressButton(page, "account:member.remove")
  await app.capture("office-removal")
  await pressButton(page, "common:actions.cancel")
  await app.network.goOffline()
  await pressRow(page, "Luis Ortega")
  await app.capture("office-offline")
})

test("a coordinator's view of a vendor's team", async ({ app, page }) => {
  const { vendor, vendorUser } = await createTeam()
  await app.open({
    account: await signInAsRole("coordinator"),
    route: "VendorUsers",
    params: { vendorId: vendor.id },
  })
  await pressRow(page, vendorUser.email)
  await app.capture("coordinator-menu")
  await pressButton(page, "vendorTeam:levelChange.technician.label")
  await app.capture("coordinator-demotion")
  await pressButton(page, "vendorTeam:levelChange.confirm")
  await app.capture("coordinator-no-office")
})
