import { test } from "../browser/fixtures"
import { fillFields, pressButton } from "./interactions"
import { getTranslation } from "./getTranslation"

test("sign-in and password reset", async ({ app, page }) => {
  await app.open()
  await app.capture("welcome")
  await pressButton(page, "auth:signIn.submit")
  await app.capture("sign-in")
  await fillFields(page, {
    "auth:fields.email": "ana@example.com",
    "auth:fields.password": "wrong",
  })
  await pressButton(page, "auth:signIn.submit")
  await app.capture("sign-in-rejected")
  await app.open({
    route: "ForgotPassword",
    params: { email: "ana@example.com" },
  })
  await app.capture("forgot-password")
  await pressButton(page, "auth:forgotPassword.submit")
  await app.capture("reset-password")
  await app.network.goOffline()
  await app.capture("reset-password-offline")
})

test("sign-up", async ({ app, page }) => {
  await app.network.failRequests("GET /auth/regions")
  await app.open({ route: "SignUp" })
  await page.getByText(getTranslation("common:actions.retry")).waitFor()
  await app.capture("sign-up-failed")
  await app.network.restoreRequests()
  await pressButton(page, "common:actions.retry")
  await fillFields(page, { "account:organisation.name": "Ember & Rye" })
  await app.capture("sign-up-1-restaurant")
  await pressButton(page, "account:organisation.country")
  await page.getByRole("searchbox").fill("uni")
  await app.capture("sign-up-1-country")
  await pressButton(page, "common:actions.close")
  await pressButton(page, "common:actions.continue")
  await app.capture("sign-up-2-location")
  await fillFields(page, {
    "account:location.name": "Canal Street",
    "account:location.street": "210 Canal Street",
    "account:location.city": "New York",
    "account:location.postcode": "10013",
  })
  await pressButton(page, "account:location.timeZone")
  await app.capture("sign-up-2-time-zone")
  await pressButton(page, "common:actions.close")
  await pressButton(page, "common:actions.continue")
  await fillFields(page, { "account:approvalLimit.label": "300" })
  await app.capture("sign-up-3-approval-limit")
  await pressButton(page, "common:actions.continue")
  await app.capture("sign-up-4-account")
})

test("joining by invite", async ({ app, page }) => {
  await app.open({ route: "JoinByInvite" })
  await app.capture("join")
  await fillFields(page, {
    "auth:fields.email": "ana@",
    "auth:fields.password": "short",
  })
  await pressButton(page, "auth:join.submit")
  await app.capture("join-invalid")
})
