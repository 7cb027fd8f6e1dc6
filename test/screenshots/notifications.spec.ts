import { signInAsRole } from "../api/accounts"
import { createJob } from "../api/jobs"
import { sendMessage } from "../api/messages"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"

test("notifications", async ({ app, page }) => {
  const { job, approver, vendorUser } = await createJob({ stage: "invoiced" })
  await approver.api.post("/notifications/read", {})
  await app.open({ account: approver })
  await app.capture("bell")

  await sendMessage(vendorUser, job.id, {
    text: "The invoice includes the new trap. Call me if anything is unclear.",
  })
  await expect(
    page.getByLabel(getTranslation("notifications:dismiss"))
  ).toBeVisible()
  await app.capture("banner", { showsBanner: true })

  await app.navigate("Notifications")
  await app.capture("list")

  await app.navigate("NotificationSettings")
  await app.capture("settings")

  await app.denyPermission("notifications")
  await app.network.goOffline()
  await page.getByText(getTranslation("notifications:push.allow")).click()
  await page
    .getByText(getTranslation("notifications:push.openSettings"))
    .scrollIntoViewIfNeeded()
  await app.capture("settings-offline-push-denied")
})

test("notifications of a new vendor", async ({ app }) => {
  const { vendor, vendorUser } = await createVendor()
  const coordinator = await signInAsRole("coordinator")
  await coordinator.api.patch(`/vendors/${vendor.id}`, {
    dispatchEmail: "dispatch@hudson.example",
  })
  await app.open({ account: vendorUser, route: "Notifications" })
  await app.capture("list-empty")

  await app.navigate("NotificationSettings")
  await app.capture("settings-dispatch-address")
})
