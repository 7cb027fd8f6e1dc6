import { setTimeout } from "node:timers/promises"
import { screen, waitFor } from "@testing-library/react-native"
import {
  LIST_REFRESH_DELAY_MS,
  REFRESH_DELAY_MS,
} from "services/api/QueryRefresher"
import { advanceJob, createJob } from "test/api/jobs"
import { sendMessage } from "test/api/messages"
import { createLocation } from "test/api/restaurants"
import { pressText, waitUntilRemoved } from "test/interactions"
import { openJob } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

const UUID_PATTERN = /[0-9a-f-]{36}/

/** Resolves once no request is running, and every scheduled refresh has been sent. */
async function waitUntilIdle() {
  let requestCount
  do {
    await waitFor(() => expect(network.hasPendingRequest()).toBe(false))
    requestCount = network.listRequests().length
    await setTimeout(LIST_REFRESH_DELAY_MS + 2 * REFRESH_DELAY_MS)
  } while (network.listRequests().length > requestCount)
}

/** Resolves to the app's requests that `action` causes, sorted. */
async function recordRequests(action) {
  await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
  await waitUntilIdle()
  const earlierCount = network.listRequests().length
  await action()
  await waitUntilIdle()
  return network
    .listRequests()
    .slice(earlierCount)
    .map((requestLine) => requestLine.replace(UUID_PATTERN, "{id}"))
    .sort()
}

/** Changes the job as its approver, whose own phones get no notification. */
function lowerUrgency({ approver, job }) {
  return approver.api.post(`/jobs/${job.id}/urgency`, { urgency: "flexible" })
}

function cancelJob({ approver, job }) {
  return approver.api.post(`/jobs/${job.id}/cancellation`, { reason: "Fixed" })
}

describe("a job change", () => {
  test("refetches Home, and a hidden tab only when it is shown", async () => {
    const scenario = await createJob({ stage: "scheduled" })
    const app = await renderTab(scenario.approver, "Jobs")
    await screen.findByText(new RegExp(`#${scenario.job.jobNumber}`))
    app.navigate("Tabs", { screen: "Home" })

    const changeRequests = await recordRequests(() => cancelJob(scenario))
    const tabRequests = await recordRequests(async () => {
      app.navigate("Tabs", { screen: "Jobs" })
      await waitUntilRemoved(new RegExp(`#${scenario.job.jobNumber}`))
    })

    expect(changeRequests).toEqual(["GET /home/changes"])
    expect(tabRequests.filter((line) => line === "GET /jobs")).toHaveLength(1)
  })

  test("refetches an open job, and not Home below it", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await openJob(scenario, scenario.approver)

    const requests = await recordRequests(() => lowerUrgency(scenario))

    expect(requests).toEqual(["GET /jobs/{id}"])
  })

  test("that notifies the viewer is marked read with one write", async () => {
    const scenario = await createJob({ stage: "accepted" })
    // Its notification stays unread.
    await createJob({ restaurant: scenario, stage: "quoted" })
    await openJob(scenario, scenario.approver)

    const requests = await recordRequests(() => advanceJob(scenario, "quoted"))

    expect(requests.filter((line) => /unread|POST/.test(line))).toEqual([
      "GET /me/unread-counts",
      "GET /me/unread-counts",
      "POST /notifications/read",
    ])
  })

  test("leaves another open job alone, and refetches Home after going back", async () => {
    const scenario = await createJob({ stage: "accepted" })
    const otherScenario = await createJob({ restaurant: scenario })
    // Opening the job would otherwise change Home's badge.
    await scenario.approver.api.post("/notifications/read", {})
    const app = await renderApp({ account: scenario.approver })
    await waitUntilIdle()
    app.navigate("JobDetail", { jobId: scenario.job.id })

    const changeRequests = await recordRequests(() => cancelJob(otherScenario))
    const backRequests = await recordRequests(app.goBack)

    expect([changeRequests, backRequests]).toEqual([[], ["GET /home/changes"]])
  })

  test("prefetches a new job only when its screen next appears", async () => {
    const scenario = await createJob()
    const app = await renderApp({ account: scenario.requester })

    const changeRequests = await recordRequests(async () => {
      await createJob({ restaurant: scenario })
      await screen.findByText("Finding a vendor · 2")
    })
    await recordRequests(() => app.navigate("Tabs", { screen: "Account" }))
    const returnRequests = await recordRequests(() =>
      app.navigate("Tabs", { screen: "Home" })
    )

    expect(changeRequests).toEqual(["GET /home/changes"])
    expect(returnRequests).toEqual(["GET /jobs/{id}"])
  })

  test("reloads a restaurant's offline visits only at its next navigation", async () => {
    const scenario = await createJob({ stage: "scheduled" })
    const app = await renderApp({ account: scenario.approver })

    const changeRequests = await recordRequests(() => cancelJob(scenario))
    const tabRequests = await recordRequests(() =>
      app.navigate("Tabs", { screen: "Account" })
    )

    expect(changeRequests).not.toContain("GET /visits")
    expect(tabRequests).toContain("GET /visits")
  })

  test("leaves another location's Home alone", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await createLocation(scenario, "Astoria")
    await renderApp({ account: scenario.approver })
    await pressText("All locations")
    await pressText("Astoria")

    expect(await recordRequests(() => cancelJob(scenario))).toEqual([])
  })

  test("syncs only the two Inbox groups that the job moves between", async () => {
    const scenario = await createJob({ stage: "quoted" })
    const acceptedScenario = await createJob({
      vendor: scenario,
      stage: "accepted",
    })
    await renderApp({ account: scenario.vendorUser })

    const requests = await recordRequests(() =>
      advanceJob(acceptedScenario, "quoted")
    )

    expect(requests).toEqual(["GET /jobs", "GET /jobs", "GET /jobs/counts"])
  })
})

test("a write and its socket event refetch each visible query once", async () => {
  const { vendorUser } = await createJob({ stage: "assigned" })
  await renderApp({ account: vendorUser })

  const requests = await recordRequests(() => pressText("Accept job"))

  expect(requests.filter((line) => line.startsWith("GET"))).toEqual([
    "GET /jobs",
    "GET /jobs",
    "GET /jobs",
    "GET /jobs/counts",
    // A write has no scope, since its socket event may never arrive.
    "GET /visits",
  ])
})

test("a reconnection on Home refetches three queries, and no token", async () => {
  const { approver } = await createJob()
  await renderApp({ account: approver })

  const requests = await recordRequests(async () => {
    network.dropSockets()
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
  })

  expect(requests).toEqual(["GET /home", "GET /me", "GET /me/unread-counts"])
})

describe("a chat message", () => {
  test("causes no request on a phone without the job open or a badge", async () => {
    const { job, vendorUser } = await createJob({ stage: "scheduled" })
    await renderApp({ account: vendorUser })

    const requests = await recordRequests(() =>
      sendMessage(vendorUser, job.id, { text: "On my way." })
    )

    expect(requests).toEqual([])
  })

  test("shows on the recipient's row", async () => {
    const { job, requester, vendorUser } = await createJob({
      stage: "accepted",
    })
    await renderTab(requester, "Jobs")

    const requests = await recordRequests(async () => {
      await sendMessage(vendorUser, job.id, { text: "On my way." })
      await screen.findByLabelText("1 unread message")
    })

    expect(requests).toEqual([
      "GET /jobs",
      "GET /me/unread-counts",
      "GET /notifications/{id}",
    ])
  })
})
