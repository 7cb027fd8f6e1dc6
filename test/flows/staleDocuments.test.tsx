import { screen } from "@testing-library/react-native"
import { signInAsRole } from "../api/accounts"
import { advanceJob, buildLines, createJob } from "../api/jobs"
import { createHoodVendor, createRecommendation } from "../api/maintenance"
import { createRestaurant } from "../api/restaurants"
import { fillFields, pressText } from "../interactions"
import { renderTab } from "../renderApp"
import { fetchJob, openJobRoute } from "../vendorSteps"

describe("a colleague quotes while New quote is open", () => {
  let scenario

  beforeEach(async () => {
    scenario = await createJob({ stage: "accepted" })
    await openJobRoute(scenario, "QuoteEditor")
    await screen.findByText(/^Send quote/)
    await scenario.vendorUser.api.post(`/jobs/${scenario.job.id}/quote`, {
      lines: buildLines("979.88"),
    })
    await pressText(/^Send quote/)
    await screen.findByText("Your team has sent a quote for $979.88")
  })

  test("that quote is shown and not superseded", async () => {
    expect((await fetchJob(scenario)).quotes).toMatchObject([
      { total: "979.88", status: "pending" },
    ])
  })

  test("sending again supersedes it", async () => {
    await pressText(/^Send quote/)

    await screen.findByText("Quote sent")
    expect((await fetchJob(scenario)).quotes).toHaveLength(2)
  })
})

describe("a quote is approved after a draft was abandoned", () => {
  beforeEach(async () => {
    const scenario = await createJob({ stage: "accepted", quoteTotal: "400" })
    const params = { jobId: scenario.job.id }
    const app = await openJobRoute(scenario)
    app.navigate("QuoteEditor", params)
    await fillFields({ Hours: "7" })
    app.goBack()
    await advanceJob(scenario, "quote_approved")
    await screen.findAllByText(/approved/i)
    app.navigate("QuoteEditor", params)
  })

  test("the change order starts from the approved lines", async () => {
    expect(
      await screen.findByText("Send new price · $400.00")
    ).toBeOnTheScreen()
  })

  test("the draft's lines open on request", async () => {
    await pressText("Use the draft's lines")

    expect(
      await screen.findByText("Send new price · $750.00")
    ).toBeOnTheScreen()
  })
})

describe("a plan's terms change while its Accept sheet is open", () => {
  let approver

  beforeEach(async () => {
    const restaurant = await createRestaurant()
    approver = restaurant.approver
    const coordinator = await signInAsRole("coordinator")
    const { id } = await createRecommendation(restaurant, {
      estCost: "200",
      everyDays: 120,
      vendorId: (await createHoodVendor()).id,
    })
    await renderTab(approver, "Maintenance")
    await pressText("Accept plan")
    await coordinator.api.patch(`/recommendations/${id}`, {
      estCost: "400",
      everyDays: 30,
    })
    await pressText(/^Start plan on/)
    await screen.findByText(/^These terms have just changed/)
  })

  test("the new terms are shown and no plan starts", async () => {
    expect(screen.getByRole("alert", { name: /\$400/ })).toBeOnTheScreen()
    expect((await approver.api.get("/plans")).results).toEqual([])
  })

  test("confirming again accepts the new terms", async () => {
    await pressText(/^Start plan on/)

    await screen.findByText("Plan started")
    expect((await approver.api.get("/plans")).results).toMatchObject([
      { everyDays: 30 },
    ])
  })
})
