import { fireEvent, screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { pressLabel } from "test/interactions"
import {
  chooseMenuItem,
  findSheet,
  openJob,
  submitReason,
} from "test/jobDetailSteps"
import { network } from "test/network"

test("a requester changes the urgency", async () => {
  const scenario = await createJob()
  await openJob(scenario, scenario.requester)

  await chooseMenuItem("Change urgency")
  fireEvent.press(await screen.findByText("Emergency"))
  await pressLabel("Save")

  expect(await screen.findByText("Changed to an emergency")).toBeOnTheScreen()
})

test("a requester rates the vendor", async () => {
  const scenario = await createJob({ stage: "completed" })
  await openJob(scenario, scenario.requester)

  await chooseMenuItem("Rate the vendor")
  fireEvent.press(await screen.findByLabelText("4 stars"))
  await pressLabel("Send rating")

  await screen.findByText(/You rated the vendor/)
  const job = await scenario.requester.api.get(`/jobs/${scenario.job.id}`)
  expect(job.rating).toBe(4)
})

test("a failed action shows its reason in the sheet and keeps the text", async () => {
  const scenario = await createJob()
  await openJob(scenario, scenario.approver)
  network.failRequests(/cancellation/, {
    status: 503,
    code: "unavailable",
    message: "Try again shortly.",
  })

  await chooseMenuItem("Cancel job")
  await submitReason("It fixed itself", "Cancel job")

  const sheet = await findSheet("Try again shortly.")
  expect(sheet.getByLabelText("Reason")).toHaveDisplayValue("It fixed itself")
})

test("the call button dials the vendor", async () => {
  const scenario = await createJob({ stage: "assigned" })
  const app = await openJob(scenario, scenario.requester)

  await pressLabel(`Call ${scenario.vendor.name}`)

  expect(app.device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
})

test("a coordinator returns a job to the queue", async () => {
  const scenario = await createJob({ stage: "quoted" })
  await openJob(scenario, scenario.coordinator)

  await chooseMenuItem("Return to the queue")
  await submitReason("Not responding", "Remove vendor")

  expect(await screen.findByLabelText("Choose a vendor")).toBeOnTheScreen()
})

test("an unassigned vendor loses access to the open job", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await openJob(scenario, scenario.vendorUser)

  await scenario.coordinator.api.post(
    `/jobs/${scenario.job.id}/assignment/removal`,
    { reason: "Not responding" }
  )

  expect(await screen.findByText("This job isn't available")).toBeOnTheScreen()
})
