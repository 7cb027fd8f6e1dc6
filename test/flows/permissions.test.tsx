import { screen } from "@testing-library/react-native"
import { createJob, type JobScenario } from "test/api/jobs"
import { createBookkeeper, createManager } from "test/api/members"
import { createRestaurant } from "test/api/restaurants"
import { pressText } from "test/interactions"
import { openJob, submitReason } from "test/jobDetailSteps"
import { renderApp, renderTab } from "test/renderApp"

describe("a manager with a $300 limit and a $500 quote", () => {
  let scenario: JobScenario
  let manager

  beforeEach(async () => {
    scenario = await createJob({ stage: "quoted" })
    manager = await createManager(scenario, { spendingLimit: "300.00" })
    await scenario.approver.api.patch("/me", { phone: "+12125550177" })
  })

  test("is shown who decides and why", async () => {
    await openJob(scenario, manager)

    expect(
      screen.getByText("Waiting for Maya Chen to approve")
    ).toBeOnTheScreen()
    expect(
      screen.getByText("$500.00 is over your $300 limit")
    ).toBeOnTheScreen()
    expect(screen.queryByText("Approve $500.00")).toBeNull()
  })

  test("can call the owner", async () => {
    const { device } = await openJob(scenario, manager)

    await pressText("Call Maya Chen")

    expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550177")
  })

  test("can decline it", async () => {
    await openJob(scenario, manager)

    await pressText("Decline")
    await submitReason("Too expensive", "Decline quote")

    expect(await screen.findByText("Quote on its way")).toBeOnTheScreen()
  })

  test("is led from Home only to a quote within the limit", async () => {
    await createJob({
      stage: "quoted",
      restaurant: scenario,
      vendor: scenario,
      quoteTotal: "300.00",
    })
    await renderApp({ account: manager })

    await pressText("Quote to approve")

    expect(await screen.findByText("Approve $300.00")).toBeOnTheScreen()
  })
})

describe("a manager", () => {
  test("has no settings for the limit or the cards", async () => {
    await renderTab(await createManager(await createRestaurant()), "Account")

    await screen.findByText("Locations and equipment")

    expect(screen.queryByText("Name and approval limit")).toBeNull()
    expect(screen.queryByText("Saved cards")).toBeNull()
  })

  test("is not offered a new location", async () => {
    const manager = await createManager(await createRestaurant())
    await renderApp({ account: manager, route: "Locations" })

    await screen.findByText("12 Mercer Street, New York")

    expect(screen.queryByText(/^Add .*location/)).toBeNull()
  })

  test("is shown who adds a card when there is none to pay with", async () => {
    const scenario = await createJob({ stage: "invoice_approved" })
    await openJob(scenario, await createManager(scenario))

    await pressText("Pay $500.00")

    await screen.findByText("Ask an owner or a bookkeeper to add one.")
    expect(screen.queryByText("Add a card")).toBeNull()
  })
})

describe("a bookkeeper", () => {
  test("has payments waiting on Home, but no approvals", async () => {
    const scenario = await createJob({ stage: "invoice_approved" })
    await createJob({ stage: "quoted", restaurant: scenario, vendor: scenario })
    await renderApp({ account: await createBookkeeper(scenario) })

    await screen.findByText("Invoice to pay")

    expect(screen.queryByText("Quote to approve")).toBeNull()
  })

  test("is offered Dispute on an invoice, but not Approve", async () => {
    const scenario = await createJob({ stage: "invoiced" })

    await openJob(scenario, await createBookkeeper(scenario))

    expect(screen.getByText("Dispute")).toBeOnTheScreen()
    expect(screen.queryByText("Approve $500.00")).toBeNull()
  })
})
