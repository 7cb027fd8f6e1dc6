import { createJob } from "../api/jobs"
import { sendMessage } from "../api/messages"
import { uploadPhoto } from "../api/photos"
import { getCategory } from "../api/categories"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"

const GET_MESSAGES = /^GET .*\/messages$/
const REJECTION = {
  status: 404,
  code: "not_found",
  message: "We couldn't find that, or you no longer have access to it.",
}

test("chat", async ({ app, page }) => {
  const { job, requester, vendorUser } = await createJob({ stage: "scheduled" })
  await sendMessage(vendorUser, job.id, {
    text: "On the way. Can you send a photo of the data plate?",
  })
  await sendMessage(requester, job.id, {
    photoId: (await uploadPhoto(requester)).id,
  })
  await sendMessage(vendorUser, job.id, {
    text: "Got it, that part is on the truck.",
  })
  const composer = page.getByRole("textbox")
  const sendButton = page.getByLabel(getTranslation("messaging:composer.send"))

  await app.open({ account: requester })
  await app.capture("unread-on-home")
  await app.navigate("JobDetail", { jobId: job.id, tab: "messages" })
  await app.capture("chat")

  await app.network.goOffline()
  await composer.fill("Use the side door, we have a delivery out front.")
  await sendButton.click()
  await app.capture("chat-offline")

  await app.network.failRequests(/^POST .*\/messages$/, REJECTION)
  await app.network.goOnline()
  await expect(page.getByText(REJECTION.message)).toBeVisible()
  await app.capture("chat-rejected")

  await page.getByLabel(getTranslation("messaging:composer.addPhoto")).click()
  await app.choosePhotos(
    page.getByRole("button", { name: getTranslation("request:photos.choose") }),
    2
  )
  await composer.fill("Water is pooling behind the unit. ".repeat(60))
  await app.capture("composer-too-long")

  await app.navigate("Notifications")
  await app.capture("rejected-behind-bell")
})

test("transfers", async ({ app, page }) => {
  const { job, approver, coordinator } = await createJob({ stage: "accepted" })
  const { vendor } = await createVendor()
  const sendButton = page.getByLabel(getTranslation("messaging:composer.send"))
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
  await app.network.holdRequests("POST /photos")
  await page.getByLabel(getTranslation("messaging:composer.addPhoto")).click()
  await app.choosePhotos(
    page.getByRole("button", { name: getTranslation("request:photos.choose") }),
    1
  )
  await sendButton.click()
  await app.capture("chat-uploading")

  await coordinator.api.post(`/jobs/${job.id}/assignment/replacement`, {
    vendorId: vendor.id,
    reason: "No technician tonight",
  })
  await app.network.restoreRequests()
  await expect(
    page.getByText(
      getTranslation("messaging:sendToVendor", { vendor: vendor.name })
    )
  ).toBeVisible()
  await app.capture("chat-vendor-changed")
})

test("chat without messages", async ({ app, page }) => {
  const { job, requester } = await createJob({ stage: "accepted" })
  const retryButton = page.getByText(getTranslation("common:actions.retry"))
  await app.network.holdRequests(GET_MESSAGES)
  const options = {
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  }
  await app.open(options)
  await app.capture("chat-loading")

  await app.network.restoreRequests()
  await app.capture("chat-empty")

  await app.network.failRequests(GET_MESSAGES)
  await app.open(options)
  await expect(retryButton).toBeVisible()
  await app.capture("chat-failed")
})

test("queued request", async ({ app, page }) => {
  const { requester } = await createJob()
  await app.open({
    account: requester,
    route: "RequestService",
    params: { categoryId: (await getCategory()).id },
  })
  await page
    .getByRole("textbox")
    .fill("Sewage is coming up through the floor drain.")
  await page
    .getByRole("radio", { name: getTranslation("jobStatus:urgency.emergency") })
    .click()
  await app.network.goOffline()
  await page.getByRole("button").last().click()
  await app.navigate("Tabs", { screen: "Home" })
  await app.capture("request-queued")

  await app.network.failRequests("POST /jobs", REJECTION)
  await app.network.goOnline()
  await expect(page.getByText(REJECTION.message)).toBeVisible()
  await app.navigate("Tabs", { screen: "Jobs" })
  await app.capture("request-rejected")
})
