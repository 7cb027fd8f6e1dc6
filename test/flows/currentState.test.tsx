import { screen, waitFor } from "@testing-library/react-native"
import { addCard } from "test/api/cards"
import { scheduleGatewayTimeout } from "test/api/gateway"
import { advanceJob, createJob } from "test/api/jobs"
import { sendMessage } from "test/api/messages"
import { QUERY_CACHE_KEY } from "services/storage/queryPersister"
import { storage } from "services/storage/storage"
import { pressText, waitUntilRemoved } from "test/interactions"
import { openJob } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function waitForSocket() {
  return waitFor(() => expect(network.hasOpenSocket()).toBe(true))
}

test("a visit booked while Schedule is closed opens offline, with its job", async () => {
  const scenario = await createJob({ stage: "slots_proposed" })
  const app = await renderApp({ account: scenario.vendorUser })
  await waitForSocket()
  const { job } = await advanceJob(scenario, "scheduled")
  await waitFor(() =>
    expect(storage.getString(QUERY_CACHE_KEY)?.includes("jobUpdatedAt")).toBe(
      true
    )
  )

  network.goOffline()
  await app.restart()
  app.navigate("Tabs", { screen: "Schedule" })
  await screen.findByText("Directions")
  await pressText(job.category.name)

  expect(await screen.findByText("Start visit")).toBeOnTheScreen()
})

test("an open list shows a vendor's new name", async () => {
  const { approver, coordinator, vendor } = await createJob({
    stage: "invoice_approved",
  })
  await renderTab(approver, "Payments", { segment: "toPay" })
  await screen.findByText(vendor.name)
  await waitForSocket()
  const name = `${vendor.name} & Sons`

  await coordinator.api.patch(`/vendors/${vendor.id}`, { name })

  expect(await screen.findByText(name)).toBeOnTheScreen()
})

test("a demoted approver loses Approve and Payments at once", async () => {
  const scenario = await createJob({ stage: "quoted" })
  const { approver: owner, requester: manager } = scenario
  const memberPath = `/members/${manager.user.id}`
  await owner.api.patch(memberPath, { role: "approver" })
  const app = await openJob(scenario, manager)
  await screen.findByText(/^Approve \$/)
  await waitForSocket()

  await owner.api.patch(memberPath, { role: "requester" })

  await waitUntilRemoved(/^Approve \$/)
  await screen.findByText("Messages")
  expect(screen.queryByText(/^Approve \$/)).toBeNull()
  app.goBack()
  expect(screen.queryByText("Payments")).toBeNull()
})

test("an open chat drops the name of a deleted user", async () => {
  const { job, requester, vendorUser } = await createJob({ stage: "accepted" })
  await sendMessage(requester, job.id, { text: "Use the side door." })
  const params = { jobId: job.id, tab: "messages" }
  await renderApp({ account: vendorUser, route: "JobDetail", params })
  await screen.findByText("Use the side door.")
  await waitForSocket()

  await requester.api.post("/me/deletion", { password: requester.password })

  expect(await screen.findByText(/^Former user ·/)).toBeOnTheScreen()
})

describe("a payment that timed out on another device", () => {
  let scenario

  beforeEach(async () => {
    scenario = await createJob({ stage: "invoice_approved" })
    const { approver, job } = scenario
    await addCard(approver, "5555555555554444")
    const card = await addCard(approver)
    await scheduleGatewayTimeout(scenario, "after_charge")
    const payment = {
      invoiceId: job.invoices[0].id,
      cardId: card.id,
      idempotencyKey: "other-device",
    }
    await Promise.allSettled([
      approver.api.post(`/jobs/${job.id}/payment`, payment),
    ])
  })

  test("shows on the invoice with its card", async () => {
    await openJob(scenario, scenario.approver)

    expect(
      await screen.findByText("Payment pending on Visa ending 4242")
    ).toBeOnTheScreen()
  })

  test("locks the pay sheet to its card", async () => {
    await renderTab(scenario.approver, "Payments", { segment: "toPay" })

    await pressText(/Payment pending on card ending 4242/)

    await screen.findByRole("radio", { name: /4242/, checked: true })
    expect(screen.getByRole("radio", { name: /4444/ })).toBeDisabled()
  })
})
