import { screen } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"
import { buildSlot, createJob } from "test/api/jobs"
import { createRestaurant } from "test/api/restaurants"
import { pressLabel, pressText } from "test/interactions"
import { findSheet, openJob } from "test/jobDetailSteps"

test("a pending decision replaces the latest events", async () => {
  const scenario = await createJob({ stage: "quoted" })

  await openJob(scenario, scenario.approver)

  expect(screen.getByLabelText("Timeline")).toBeOnTheScreen()
  expect(screen.queryByText("Quote sent · $500.00")).toBeNull()
})

test("a user who cannot decide sees the next step and the latest events", async () => {
  const scenario = await createJob({ stage: "quoted" })

  await openJob(scenario, scenario.requester)

  expect(screen.getByText("Waiting for Maya Chen to approve")).toBeOnTheScreen()
  expect(screen.getByText("Quote sent · $500.00")).toBeOnTheScreen()
})

test("an invoice's Approve shows only beside the invoice", async () => {
  const scenario = await createJob({ stage: "invoiced" })
  await openJob(scenario, scenario.approver)

  await pressLabel("Quote")
  expect(screen.queryByLabelText("Approve $500.00")).toBeNull()
  await pressLabel("See the invoice")

  expect(screen.getByLabelText("Approve $500.00")).toBeOnTheScreen()
})

test("a decision offers the next job that waits for one", async () => {
  const restaurant = await createRestaurant()
  await createJob({ restaurant, stage: "quoted", quoteTotal: "720.00" })
  const scenario = await createJob({ restaurant, stage: "quoted" })
  await openJob(scenario, scenario.approver)
  expect(screen.queryByText(/^Next job: /)).toBeNull()

  await pressLabel("Approve $500.00")
  await pressText("Next job: Quote ready")

  expect(await screen.findByLabelText("Approve $720.00")).toBeOnTheScreen()
})

describe("the job omits", () => {
  test("a vendor's own name", async () => {
    const scenario = await createJob({ stage: "accepted" })

    await openJob(scenario, scenario.vendorUser)

    expect(
      screen.queryByText(scenario.vendor.name, { exact: false })
    ).toBeNull()
  })

  test("a tax of 0 and its subtotal", async () => {
    const scenario = await createJob({ stage: "quoted" })

    await openJob(scenario, scenario.approver)

    expect(screen.queryByText(/^Tax|^Subtotal/)).toBeNull()
  })

  test("a second button that calls the coordinators", async () => {
    const scenario = await createJob({ request: { urgency: "emergency" } })

    await openJob(scenario, scenario.requester)

    expect(screen.getAllByLabelText("Call Pilotlight")).toHaveLength(1)
  })

  test("the preferred times of an emergency", async () => {
    const preferredWindows = [buildSlot(addDays(new Date(), 1))]
    const scenario = await createJob({
      request: { urgency: "emergency", preferredWindows },
    })
    await openJob(scenario, scenario.approver)

    await pressText(scenario.job.description)

    const sheet = await findSheet("Where")
    expect(sheet.queryByText("Good times to come")).toBeNull()
  })

  test("certificates from the report of a repair", async () => {
    const scenario = await createJob({ stage: "in_progress" })
    await openJob(scenario, scenario.vendorUser)

    await pressLabel("Finish visit")

    await screen.findByLabelText("Work notes")
    expect(screen.queryByText("Attach a PDF")).toBeNull()
  })
})
