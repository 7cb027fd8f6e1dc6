import { createCredentials, signInAsRole } from "../api/accounts"
import { createJob } from "../api/jobs"
import { signUp } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { fillFields, pressButton, pressRow } from "./interactions"

test("an unverified address", async ({ app, page }) => {
  const account = await signUp()
  const { email } = createCredentials()
  await account.api.post("/invites", { email, role: "requester" })
  await app.open({ account })
  await app.capture("home-unverified")
  await pressButton(page, "account:email.enterCode")
  await fillFields(page, { "account:email.code": "7KQ2M-XH9TB" })
  await pressButton(page, "account:email.confirm")
  await app.capture("wrong-code")
  await pressButton(page, "account:email.useAnother")
  await app.capture("change-address")
  await app.navigate("Team")
  await app.capture("invite-sender")
})

test("the coordinator's unverified addresses", async ({ app, page }) => {
  await signUp()
  await app.open({ role: "coordinator", route: "UnverifiedUsers" })
  await app.capture("unverified-users")
  for (const action of ["verify", "release"]) {
    await pressRow(page, /Maya Chen.*@/)
    await pressButton(page, `account:unverified.${action}`)
    await app.capture(`${action}-address`)
    await page.keyboard.press("Escape")
  }
})

test("a suspension and a released address", async ({ app, page }) => {
  const account = await signUp()
  const { id, orgId } = account.user
  const coordinator = await signInAsRole("coordinator")
  await app.open({
    account: coordinator,
    route: "OrganisationDetail",
    params: { orgId },
  })
  await pressButton(page, "coordinator:suspension.start")
  await app.capture("suspend")
  await pressButton(page, "coordinator:suspension.startConfirm")
  await app.capture("suspended")
  await coordinator.api.delete(`/unverified-users/${id}/email`)
  await app.open({ account })
  await app.capture("home-suspended")
})

test("closing with an unpaid invoice", async ({ app, page }) => {
  const scenario = await createJob({ stage: "invoiced" })
  const { approver, requester, job } = scenario
  await createJob({ stage: "in_progress", restaurant: scenario })
  await approver.api.delete(`/members/${requester.user.id}`)
  await app.open({ account: approver, route: "AccountDeletion" })
  await app.capture("deletion-unpaid")
  await approver.api.post("/me/deletion", { password: approver.password })
  await app.open({
    role: "coordinator",
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("closed-job")
  await page.getByRole("button", { name: /500/ }).last().click()
  await app.capture("closed-approval")
})
