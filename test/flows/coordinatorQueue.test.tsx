import { screen, userEvent } from "@testing-library/react-native"
import { addHours } from "date-fns/addHours"
import { createCoordinator } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { runScheduler } from "test/api/server"
import { shiftJobTime } from "test/api/timeShift"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { setUpDedicatedServer } from "test/dedicatedServer"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"

// The dispatch rules and the queue are global.
setUpDedicatedServer()

const scenarios: Awaited<ReturnType<typeof createJob>>[] = []

async function createQueuedJob(options?: Parameters<typeof createJob>[0]) {
  const scenario = await createJob(options)
  scenarios.push(scenario)
  return scenario
}

async function chooseOption(name: string) {
  await userEvent.press(await screen.findByRole("radio", { name }))
}

afterEach(async () => {
  for (const { job, coordinator } of scenarios.splice(0)) {
    await coordinator.api.post(`/jobs/${job.id}/cancellation`, {
      reason: "Fixed",
    })
  }
})

describe("queue", () => {
  test("an unheld emergency shows when its rule applies", async () => {
    await createQueuedJob({ request: { urgency: "emergency" } })

    await openAsCoordinator()

    expect(
      await screen.findByText("Goes out by rule in 2 min")
    ).toBeOnTheScreen()
  })

  test("a held emergency shows its hold reason", async () => {
    const { location } = await createQueuedJob({
      vendor: await createVendor(),
      categorySlug: "safe-repair",
      request: { urgency: "emergency" },
    })
    await runScheduler()

    await openAsCoordinator()

    expect(
      await screen.findByText(`No vendor available for ${location.postcode}`)
    ).toBeOnTheScreen()
  })

  test("the category group filter hides other groups", async () => {
    await createQueuedJob({ categorySlug: "smoker-repair" })
    await createQueuedJob({ categorySlug: "walk-in-cooler-repair" })
    await openAsCoordinator()

    await pressText("All trades")
    await chooseFromSheet("Refrigeration")

    await waitUntilRemoved("Smoker repair")
    expect(await screen.findByText("Walk-in cooler repair")).toBeOnTheScreen()
  })

  test("the claimant filter keeps only the user's claims", async () => {
    await createQueuedJob({ categorySlug: "smoker-repair" })
    await createQueuedJob({ request: { urgency: "emergency" } })
    await openAsCoordinator()
    await pressText("I'll take it")
    await screen.findByText("You took this job")

    await pressText("Anyone's")
    await chooseOption("Mine")

    await waitUntilRemoved("Smoker repair")
    expect(await screen.findByText("You took this job")).toBeOnTheScreen()
  })

  test("a rule's delay is changed from the queue", async () => {
    await openAsCoordinator()
    await pressText("Rules")
    await pressText("Flexible")

    await chooseOption("After 4 h")
    await pressText("Save")

    await waitUntilRemoved("Save")
    expect(await screen.findByText("After 4 h")).toBeOnTheScreen()
  })

  test("a rule is turned off", async () => {
    const { coordinator } = await createQueuedJob()
    await coordinator.api.put("/dispatch-rules/within_48h", {
      delayMinutes: 30,
    })
    await openAsCoordinator("DispatchRules")
    await pressText("After 30 min")

    await chooseOption("Never")
    await pressText("Save")

    await waitUntilRemoved("Save")
    expect(await coordinator.api.get("/dispatch-rules")).toContainEqual({
      urgency: "within_48h",
      delayMinutes: null,
    })
  })
})

describe("claims", () => {
  test("a released job can be claimed again", async () => {
    const { job, coordinator } = await createQueuedJob()
    await coordinator.api.post(`/jobs/${job.id}/claim`)
    await openAsCoordinator("AssignVendor", { jobId: job.id })

    await pressText("Release")

    await waitUntilRemoved("No rule will send it")
    expect(screen.getByText("I'll take it")).toBeOnTheScreen()
  })

  test("a colleague's claim can be replaced", async () => {
    const { job } = await createQueuedJob()
    const colleague = await createCoordinator()
    await colleague.api.post(`/jobs/${job.id}/claim`)
    await openAsCoordinator("AssignVendor", { jobId: job.id })

    await pressText("Take over")

    expect(await screen.findByText("Release")).toBeOnTheScreen()
  })
})

describe("follow-ups", () => {
  test("a follow-up reminds its coordinator", async () => {
    const { job, coordinator } = await createQueuedJob({ stage: "accepted" })
    await openAsCoordinator("JobDetail", { jobId: job.id })
    await pressText("Follow up")
    await chooseOption("In 15 min")
    await pressText("Remind me")
    await screen.findByText(/^Follow up: /)

    await shiftJobTime(job.id, 1)
    await runScheduler()

    expect(await coordinator.api.get("/notifications")).toMatchObject({
      results: expect.arrayContaining([
        expect.objectContaining({ title: "Time to follow up" }),
      ]),
    })
  })

  test("a due follow-up is cleared with Done", async () => {
    const { job, coordinator } = await createQueuedJob({ stage: "accepted" })
    await coordinator.api.post(`/jobs/${job.id}/follow-up`, {
      followUpAt: addHours(new Date(), 1),
    })
    await shiftJobTime(job.id, 2)
    await openAsCoordinator("JobDetail", { jobId: job.id })

    await pressText("Follow up now")
    await pressText("Done")

    await waitUntilRemoved("Remind me")
    expect(screen.queryByText("Follow up now")).toBeNull()
  })
})

describe("notes", () => {
  test("a note is added to a vendor", async () => {
    const { vendor } = await createVendor()
    await openAsCoordinator("VendorDetail", { vendorId: vendor.id })
    await pressText("Notes")
    await pressText("Add a note")

    await fillFields({ Note: "Ask for Dana after 6 PM." })
    await pressText("Save note")

    expect(
      await screen.findByText("Ask for Dana after 6 PM.")
    ).toBeOnTheScreen()
  })

  test("a job shows the note on its restaurant", async () => {
    const { job, coordinator, approver } = await createQueuedJob()
    const note = { orgId: approver.user.orgId, text: "Closed on Mondays." }
    await coordinator.api.post("/coordinator-notes", note)

    await openAsCoordinator("AssignVendor", { jobId: job.id })

    expect(await screen.findByText(note.text)).toBeOnTheScreen()
  })

  test("a note is deleted after confirmation", async () => {
    const { job, coordinator } = await createQueuedJob()
    await coordinator.api.post("/coordinator-notes", {
      jobId: job.id,
      text: "No answer.",
    })
    await openAsCoordinator("JobDetail", { jobId: job.id })
    await pressText("Notes")

    await pressLabel("Delete note")
    await pressText("Delete")

    expect(await screen.findByText("No notes yet")).toBeOnTheScreen()
  })
})
