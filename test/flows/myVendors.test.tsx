import { screen } from "@testing-library/react-native"
import { createJob, type JobScenario } from "test/api/jobs"
import { createPlan } from "test/api/maintenance"
import { createManager } from "test/api/members"
import { createLocation } from "test/api/restaurants"
import {
  blockVendor,
  preferVendor,
  rateVendor,
} from "test/api/vendorPreferences"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { findSheet, openJob } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function openVendor({ approver, vendor }: JobScenario) {
  return renderApp({
    account: approver,
    route: "MyVendor",
    params: { vendorId: vendor.id },
  })
}

test("a vendor becomes the first choice at one location", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await createLocation(scenario, "Harlem")
  await renderTab(scenario.approver, "Account")
  await pressText("My vendors")

  await pressLabel(`Make ${scenario.vendor.name} your first choice`)
  await pressText("Harlem")
  await pressText("Make first choice")

  expect(await screen.findByText("Plumbing at Harlem")).toBeOnTheScreen()
})

test("the sheet names the first choice that is replaced", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await preferVendor(scenario)
  await openVendor(await createJob({ stage: "accepted", restaurant: scenario }))

  await pressText("Make first choice")

  expect(
    await screen.findByText(`They take the place of ${scenario.vendor.name}.`)
  ).toBeOnTheScreen()
})

test("a first choice is removed on the vendor's screen", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await preferVendor(scenario)
  await openVendor(scenario)

  await pressLabel("Remove: Plumbing")

  expect(await screen.findByText("Make first choice")).toBeOnTheScreen()
})

test("the block confirmation lists the vendor's plans", async () => {
  const scenario = await createJob({ stage: "accepted" })
  const { vendor, job } = scenario
  await createPlan(scenario, {
    vendorId: vendor.id,
    categoryId: job.categoryId,
  })
  await openVendor(scenario)

  await pressText("Don't send them again")

  expect(await screen.findByText("They have 1 of your plans")).toBeOnTheScreen()
})

test("a blocked vendor is allowed again", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await blockVendor(scenario)
  await renderApp({ account: scenario.approver, route: "MyVendors" })

  await pressText("Allow")

  expect(await screen.findByText("Worked with before")).toBeOnTheScreen()
})

describe("after a rating", () => {
  async function createRatedJob(rating: number) {
    const scenario = await createJob({ stage: "completed" })
    await rateVendor(scenario, rating)
    return scenario
  }

  test("5 stars offer to prefer the vendor for the job's group", async () => {
    const scenario = await createRatedJob(5)
    await openJob(scenario, scenario.approver)

    await pressText("Make first choice")
    await findSheet("For which work?")
    await pressText("Make first choice")

    await waitUntilRemoved(/Glad it went well/)
    expect(
      await scenario.approver.api.get("/vendor-preferences")
    ).toMatchObject({
      results: [{ kind: "preferred", categoryGroup: "plumbing" }],
    })
  })

  test("2 stars offer to block the vendor", async () => {
    const scenario = await createRatedJob(2)
    await openJob(scenario, scenario.approver)

    await pressText("Don't send them again")
    await pressText("Block")

    await waitUntilRemoved(/Sorry it didn't go well/)
    expect(
      await scenario.approver.api.get("/vendor-preferences")
    ).toMatchObject({
      results: [{ kind: "blocked" }],
    })
  })

  test("a manager's app does not request the vendors", async () => {
    const scenario = await createRatedJob(5)

    await openJob(scenario, await createManager(scenario))

    await screen.findAllByText(scenario.vendor.name)
    expect(network.countRequests("GET /organisation/vendors")).toBe(0)
  })
})
