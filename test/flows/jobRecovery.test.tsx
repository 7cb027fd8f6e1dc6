import { screen } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"
import { advanceJob, buildSlot, createJob } from "test/api/jobs"
import { runScheduler } from "test/api/server"
import { shiftJobTime } from "test/api/timeShift"
import { createVendor } from "test/api/vendors"
import { setUpDedicatedServer } from "test/dedicatedServer"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { renderApp } from "test/renderApp"
import { fetchJob, openJobRoute, sendVisitReport } from "test/vendorSteps"

setUpDedicatedServer()

/** Advances the job from `stage` to `nextStage` through the API. */
async function advanceAsRestaurant(scenario, stage, nextStage) {
  const job = await fetchJob(scenario)
  return (await advanceJob({ ...scenario, job, stage }, nextStage)).job
}

test("a second vendor completes an emergency that the first one ignored", async () => {
  const scenario = await createJob({
    stage: "assigned",
    request: { urgency: "emergency" },
  })
  const { vendor, vendorUser } = await createVendor()
  await shiftJobTime(scenario.job.id, 1)
  await runScheduler()
  await scenario.coordinator.api.post(`/jobs/${scenario.job.id}/assignment`, {
    vendorId: vendor.id,
  })

  await renderApp({ account: vendorUser })
  await pressText("Accept job")
  await pressText(/^Send · /)
  await screen.findByText("Waiting on the restaurant")
  await advanceAsRestaurant(scenario, "quoted", "quote_approved")
  await pressText(/^Visit booked · /)
  await pressText("Start visit")
  await pressText("Finish visit")
  await sendVisitReport("Cleared the blocked trap.")

  expect(
    await advanceAsRestaurant(scenario, "work_finished", "completed")
  ).toMatchObject({ status: "completed", vendorId: vendor.id })
})

test("additional work requires a change order and a return visit", async () => {
  const preferredWindows = [buildSlot(addDays(new Date(), 2))]
  const scenario = await createJob({
    stage: "in_progress",
    request: { preferredWindows },
  })
  await openJobRoute(scenario)

  await pressText("Change price")
  await pressLabel("Add line: Parts")
  await fillFields({ Part: "Shut-off valve", "Price each": "200" })
  await pressText("Send new price · $700.00")
  await screen.findAllByText("New price sent")
  await advanceAsRestaurant(scenario, "quoted", "quote_approved")

  await pressText("Finish visit")
  await pressText("I need to come back")
  await sendVisitReport("The valve is on order.")
  await pressText("Offer times")
  await pressText("Offer this time")
  await screen.findByText("Times sent to the restaurant")
  await advanceAsRestaurant(scenario, "slots_proposed", "scheduled")

  await pressText("Start visit")
  await pressText("Start now")
  await screen.findByText("Your time on site is being recorded")
  await pressText("Finish visit")
  await sendVisitReport("Fitted the valve.")

  expect(
    await advanceAsRestaurant(scenario, "work_finished", "completed")
  ).toMatchObject({
    status: "completed",
    amount: "700.00",
    appointments: [
      { workNote: "Fitted the valve." },
      { workNote: "The valve is on order." },
    ],
  })
})

test("a missed visit is reported and booked again", async () => {
  const scenario = await createJob({ stage: "scheduled" })
  await shiftJobTime(scenario.job.id, 72)
  await openJobRoute(scenario, "JobDetail", scenario.requester)

  await pressText("Report a missed visit")
  await pressText("Report it")
  await screen.findByText("Missed visit reported.")
  await advanceJob({ ...scenario, stage: "quote_approved" }, "slots_proposed")
  await pressText("Standard rate")
  await pressText("Confirm visit")
  await screen.findByText("Booked")

  expect(await fetchJob(scenario)).toMatchObject({
    status: "scheduled",
    appointments: [{ status: "confirmed" }, { status: "missed" }],
  })
})

test("a disputed invoice is revised, approved and paid manually", async () => {
  const scenario = await createJob({
    stage: "disputed",
    invoiceTotal: "600.00",
  })
  await openJobRoute(scenario)

  await pressText("Revise invoice")
  await screen.findByText("$100.00 over the approved $500.00")
  await fillFields({ "Price each": "500" })
  await pressText("Send invoice · $500.00")
  await screen.findByText("Waiting for approval")
  await advanceAsRestaurant(scenario, "invoiced", "invoice_approved")
  await pressText("Record a payment")
  await fillFields({ "Check number or transfer reference": "Check 2041" })
  await pressText("Mark as paid")
  await screen.findByText("Payment recorded.")

  expect(await fetchJob(scenario)).toMatchObject({
    status: "paid",
    invoices: [
      { total: "500.00", paymentRef: "Check 2041" },
      { total: "600.00", status: "disputed" },
    ],
  })
})
