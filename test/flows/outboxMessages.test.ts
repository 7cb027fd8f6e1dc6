import { waitFor } from "@testing-library/react-native"
import { signIn } from "test/api/accounts"
import { createJob, type JobScenario } from "test/api/jobs"
import { listMessages } from "test/api/messages"
import { HeadlessApp } from "test/HeadlessApp"
import { network } from "test/network"
import { REJECTION } from "test/requestPatterns"

const POST_MESSAGE = /^POST .*\/messages$/
const TEXTS = ["One", "Two", "Three"]

let scenario: JobScenario
let app: HeadlessApp

beforeEach(async () => {
  scenario = await createJob({ restaurant: scenario, vendor: scenario })
  app = new HeadlessApp()
  await app.runtime.session.start(await signIn(scenario.requester))
})

afterEach(() => app.stop())

function queueMessages() {
  TEXTS.forEach((text) => app.queueMessage(scenario.job.id, text))
}

async function listDeliveredTexts() {
  await app.waitUntilSettled()
  const messages = await listMessages(scenario.approver, scenario.job.id)
  return messages.map((message) => message.text)
}

async function revokeSessionWithQueuedMessages() {
  network.goOffline()
  queueMessages()
  const tokens = await app.device.tokenStorage.readTokens()
  await scenario.requester.api.post("/auth/signout", tokens!)
  network.goOnline()
  await waitFor(() => expect(app.runtime.session.user).toBeNull())
}

describe("messages are delivered once and in order", () => {
  test("when the app is killed while they are queued", async () => {
    network.goOffline()
    queueMessages()

    app.restart()
    network.goOnline()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test("when the app is killed in the middle of a send", async () => {
    const releaseRequests = network.holdRequests(POST_MESSAGE)
    queueMessages()
    await waitFor(() => expect(network.countRequests(POST_MESSAGE)).toBe(1))

    app.restart()
    releaseRequests()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test("when a response is lost", async () => {
    network.loseNextResponse(POST_MESSAGE)

    queueMessages()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test("when the access token expires while offline", async () => {
    network.goOffline()
    queueMessages()
    const tokens = await app.device.tokenStorage.readTokens()
    await app.device.tokenStorage.saveTokens({
      ...tokens!,
      accessToken: "expired",
    })

    app.restart()
    network.goOnline()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test("when the session ends and the user signs in again", async () => {
    await revokeSessionWithQueuedMessages()

    await app.runtime.session.start(await signIn(scenario.requester))

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test.each([
    ["a captive portal's page", 200, "text/html", "<h1>Guest Wi-Fi</h1>"],
    ["a captive portal's empty response", 200, "text/plain", ""],
    ["a proxy's 502 during a server restart", 502, "text/plain", "Bad Gateway"],
    ["a rate limit", 429, "application/json", '{"code":"rate_limited"}'],
    ["a server error", 500, "application/json", '{"code":"server_error"}'],
  ])("after %s", async (_cause, status, contentType, body) => {
    const headers = { "Content-Type": contentType }
    const restoreServer = network.interceptRequests(POST_MESSAGE, async () => {
      restoreServer()
      return new Response(body, { status, headers })
    })

    queueMessages()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })
})

describe("a rejected message", () => {
  test("doesn't block the next message", async () => {
    app.queueMessage(scenario.job.id, "a".repeat(2001))

    queueMessages()

    expect(await listDeliveredTexts()).toEqual(TEXTS)
  })

  test("keeps its reason after a restart", async () => {
    network.failRequests(POST_MESSAGE, REJECTION)
    app.queueMessage(scenario.job.id, "One")
    await app.waitUntilSettled()

    app.restart()

    expect(app.runtime.outbox.items).toMatchObject([
      { text: "One", refusalReason: REJECTION.message },
    ])
  })

  test("is delivered by Retry", async () => {
    const stopRejecting = network.failRequests(POST_MESSAGE, REJECTION)
    const clientId = app.queueMessage(scenario.job.id, "One")
    await app.waitUntilSettled()
    stopRejecting()

    app.runtime.outbox.retryItem(clientId)

    expect(await listDeliveredTexts()).toEqual(["One"])
  })
})

test("a job whose messages keep failing doesn't block another job", async () => {
  const { job: failingJob } = await createJob({
    restaurant: scenario,
    vendor: scenario,
  })
  network.failRequests(`POST /jobs/${failingJob.id}/messages`)
  app.queueMessage(failingJob.id, "Stuck")

  queueMessages()

  await waitFor(() =>
    expect(app.runtime.outbox.items).toMatchObject([{ text: "Stuck" }])
  )
})

test("a user's queue is not sent by the device's next user", async () => {
  await revokeSessionWithQueuedMessages()

  await app.runtime.session.start(scenario.approver)
  app.queueMessage(scenario.job.id, "From the next user")

  expect(await listDeliveredTexts()).toEqual(["From the next user"])
})

test("signing out deletes the queue and its photos", async () => {
  network.goOffline()
  app.queueMessage(scenario.job.id, "One", await app.storePhotos(1))

  await app.runtime.session.signOut()
  await app.runtime.session.start(scenario.requester)

  expect(app.runtime.outbox.items).toEqual([])
  expect(await app.device.files.listStoredFiles()).toEqual([])
})

test("deleting a message that waits to retry releases the next one", async () => {
  const restoreServer = network.interceptRequests(POST_MESSAGE, async () => {
    restoreServer()
    const body = { code: "rate_limited", message: "Too many." }
    return Response.json(body, {
      status: 429,
      headers: { "Retry-After": "3600" },
    })
  })
  const clientId = app.queueMessage(scenario.job.id, "Postponed")
  queueMessages()
  const { outbox } = app.runtime
  await waitFor(() =>
    expect(outbox.getItem(clientId)?.delayReason).toBe("Too many.")
  )

  outbox.deleteItem(clientId)

  expect(await listDeliveredTexts()).toEqual(TEXTS)
})
