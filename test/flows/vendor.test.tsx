import { screen, userEvent, waitFor } from "@testing-library/react-native"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { subDays } from "date-fns/subDays"
import en from "locales/en"
import { createJob } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { postAsVendor } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"
import { fetchJob, openJobRoute, sendVisitReport } from "test/vendorSteps"

const PDF_CONTENT =
  "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"

describe("inbox", () => {
  test("an accepted job moves to the vendor's next steps", async () => {
    const { vendorUser } = await createJob({ stage: "assigned" })
    await renderApp({ account: vendorUser })

    await pressText("Accept job")

    expect(await screen.findByText("Send a quote")).toBeOnTheScreen()
  })

  test("a rejected job returns to the queue with its reason", async () => {
    const scenario = await createJob({ stage: "assigned" })
    await renderApp({ account: scenario.vendorUser })

    await pressText("Reject")
    await pressText("Fully booked")
    await pressText("Reject job")

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen()
    expect(await fetchJob(scenario)).toMatchObject({
      status: "submitted",
      returnNote: "Fully booked",
    })
  })
})

describe("quote editor", () => {
  test("a draft survives a restart", async () => {
    const scenario = await createJob({ stage: "accepted" })
    const app = await openJobRoute(scenario, "QuoteEditor")
    await fillFields({ Hours: "3" })
    await pressText("Trip fee")

    await app.restart()
    app.navigate("QuoteEditor", { jobId: scenario.job.id })

    expect(await screen.findByText("Send quote · $350.00")).toBeOnTheScreen()
  })

  test("Start over discards the draft", async () => {
    const scenario = await createJob({ stage: "accepted" })
    const app = await openJobRoute(scenario, "QuoteEditor")
    await fillFields({ Hours: "3" })
    app.goBack()
    app.navigate("QuoteEditor", { jobId: scenario.job.id })

    await pressText("Start over")
    await pressText("Discard")
    await screen.findByText("Send quote · $150.00")
    app.goBack()
    app.navigate("QuoteEditor", { jobId: scenario.job.id })

    expect(await screen.findByLabelText("Hours")).toHaveDisplayValue("1")
    expect(screen.queryByText("Start over")).toBeNull()
  })

  test("sending again after a lost response creates one quote", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await openJobRoute(scenario, "QuoteEditor")
    network.loseNextResponse(/^POST .*\/quote$/)
    await pressText("Send quote · $150.00")
    await screen.findByText(en.errors.network)
    await waitFor(() =>
      expect(screen.getByLabelText("Send quote · $150.00")).toBeEnabled()
    )

    await pressText("Send quote · $150.00")

    await screen.findByText("Waiting on the restaurant")
    expect((await fetchJob(scenario)).quotes).toHaveLength(1)
  })
})

describe("visits", () => {
  test("a preferred window that overlaps another visit shows a warning", async () => {
    const scheduledScenario = await createJob({ stage: "scheduled" })
    const preferredWindows = [
      {
        start: scheduledScenario.job.visitStart,
        end: scheduledScenario.job.visitEnd,
      },
    ]
    const scenario = await createJob({
      stage: "accepted",
      vendor: scheduledScenario,
      restaurant: scheduledScenario,
      request: { preferredWindows },
    })

    await openJobRoute(scenario, "OfferSlots")

    expect(
      await screen.findByText(`Overlaps #${scheduledScenario.job.jobNumber}`, {
        exact: false,
      })
    ).toBeOnTheScreen()
  })

  test("a vendor reschedules a visit with a custom reason", async () => {
    await openJobRoute(await createJob({ stage: "scheduled" }))

    await pressText("Reschedule")
    await pressText("The part hasn't arrived")
    await pressText("Tell the restaurant")

    expect(await screen.findByText("Offer visit times")).toBeOnTheScreen()
  })

  test("a custom slot is offered with the chosen end time", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await openJobRoute(scenario, "OfferSlots")

    await pressText("Custom or multi-day")
    await pressLabel("End time")
    await pressText("2 PM")
    await pressText(":30")
    await pressText("Done")
    await pressText("Add")
    await pressText("Offer this time")

    await screen.findByText("Times sent to the restaurant")
    const [{ start, end }] = (await fetchJob(scenario)).appointments
    expect(differenceInMinutes(end, start)).toBe(330)
  })

  test("the schedule opens a visit's address in the maps app", async () => {
    const { vendorUser } = await createJob({ stage: "scheduled" })
    const { device } = await renderTab(vendorUser, "Schedule")

    await pressText("Directions")

    expect(device.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining("12%20Mercer%20Street")
    )
  })

  test("the recorded time on site can be corrected", async () => {
    const scenario = await createJob({ stage: "completed" })
    const { job, location, approver, vendorUser } = scenario
    const [{ id, finishedAt }] = job.appointments
    // Phoenix has no repeated hour, and an earlier day's 12 AM precedes any end.
    await approver.api.patch(`/locations/${location.id}`, {
      timezone: "America/Phoenix",
    })
    await shiftJobTime(job.id, 96)
    await vendorUser.api.post(`/jobs/${job.id}/appointments/${id}/time`, {
      workedPeriod: { start: subDays(finishedAt, 2), end: finishedAt },
    })
    await openJobRoute(scenario)

    await pressLabel("More actions")
    await pressText("Correct time on site")
    await pressLabel("Start time")
    await pressText("12 AM")
    await pressText(":00")
    await pressText("Done")
    await pressText("Save")

    await screen.findByText("Time corrected")
    const [visit] = (await fetchJob(scenario)).appointments
    expect(visit.startedAt).toMatch(/T07:00:00/)
  })

  test("an unsent report does not prefill the return visit's report", async () => {
    const scenario = await createJob({ stage: "in_progress" })
    const app = await openJobRoute(scenario)
    await pressText("Finish visit")
    await fillFields({ "Work notes": "The valve is on order." })
    app.goBack()
    await postAsVendor(scenario, "visit/finish", {
      note: "Sent by the office.",
      isWorkFinished: false,
    })

    await pressText("Back on site")
    await pressText("Start now")
    await waitUntilRemoved("Start now")
    await pressText("Finish visit")

    expect(await screen.findByLabelText("Work notes")).toHaveDisplayValue("")
  })

  test("a visit report includes its photo and PDF certificate", async () => {
    const scenario = await createJob({
      stage: "in_progress",
      categorySlug: "grease-trap-cleaning",
    })
    const { device } = await openJobRoute(scenario, "FinishVisit")
    device.files.pickDocument.mockResolvedValue(
      device.createFile("manifest.pdf", "application/pdf", PDF_CONTENT)
    )

    await pressText("Attach a PDF")
    await screen.findByText("manifest.pdf")
    await userEvent.press(screen.getAllByLabelText("Add a photo")[0])
    await pressText("Choose from library")
    await screen.findByText("1 of 6 photos")
    await sendVisitReport("Pumped the trap.")

    const [visit] = (await fetchJob(scenario)).appointments
    expect(visit.photos).toHaveLength(1)
    expect(visit.certificates).toMatchObject([{ kind: "document" }])
  })
})

test("the Jobs tab lists an approved invoice with its amount", async () => {
  const { vendorUser } = await createJob({ stage: "invoice_approved" })
  await renderTab(vendorUser, "VendorJobs")
  await pressText("Invoiced")
  await screen.findByText("No invoices in review")

  await pressText("Approved")

  expect(await screen.findByText("$500.00")).toBeOnTheScreen()
})
