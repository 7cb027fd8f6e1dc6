import { fireEvent, screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { pressLabel, pressText } from "test/interactions"
import { chooseMenuItem, openJob, submitReason } from "test/jobDetailSteps"

test("a requester books the only offered time in one tap", async () => {
  const scenario = await createJob({ stage: "slots_proposed" })
  await openJob(scenario, scenario.requester)

  await pressLabel("Confirm visit")

  expect(await screen.findByText("Visit booked")).toBeOnTheScreen()
})

test("a requester reschedules a booked visit", async () => {
  const scenario = await createJob({ stage: "scheduled" })
  await openJob(scenario, scenario.requester)

  await pressText("Reschedule")
  await submitReason("We are closed that day", "Ask for new times")

  expect(await screen.findByText("Needs a new time")).toBeOnTheScreen()
})

test("a requester declines the offered times", async () => {
  const scenario = await createJob({ stage: "slots_proposed" })
  await openJob(scenario, scenario.requester)

  await pressText("None work")
  await submitReason("Mornings only", "Ask for new times")

  expect(await screen.findByText("Arranging a visit")).toBeOnTheScreen()
})

test("Not fixed returns the job to the vendor", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await openJob(scenario, scenario.requester)

  await pressText("Not fixed")
  await submitReason("It still drips.", "Tell the vendor")

  expect(await screen.findByText("Arranging a visit")).toBeOnTheScreen()
})

test("a requester confirms finished work", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await openJob(scenario, scenario.requester)

  await pressLabel("Yes, it's done")

  expect(await screen.findByText("Invoice on its way")).toBeOnTheScreen()
})

test("the vendor sees why the completion was rejected", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await scenario.requester.api.post(
    `/jobs/${scenario.job.id}/completion/decision`,
    { decision: "reject", reason: "It still drips." }
  )

  await openJob(scenario, scenario.vendorUser)

  // In the latest events, and in the notice on the Schedule tab.
  expect(screen.getAllByText("It still drips.").length).toBe(2)
})

test("the selected tab changes to the tab of the next step", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await openJob(scenario, scenario.requester)
  fireEvent.press(screen.getByRole("tab", { name: "Quote" }))
  fireEvent.press(screen.getByRole("tab", { name: "Schedule" }))

  await pressLabel("Yes, it's done")

  expect(await screen.findByText("No invoice yet")).toBeOnTheScreen()
})

test("closing a job unrepaired offers a follow-up request", async () => {
  const scenario = await createJob({ stage: "in_progress" })
  await openJob(scenario, scenario.approver)

  await chooseMenuItem("Close without a repair")
  await submitReason("Not worth it", "Close the job")

  expect(await screen.findByLabelText("Request a follow-up")).toBeOnTheScreen()
})
