import { screen } from "@testing-library/react-native"
import en from "locales/en"
import {
  applyVendorAction,
  createCallOut,
  createDiagnosedJob,
  FINDINGS,
} from "test/api/diagnoses"
import { buildLines, createJob } from "test/api/jobs"
import { uploadPhoto } from "test/api/photos"
import { shiftJobTime } from "test/api/timeShift"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { openJob, submitReason } from "test/jobDetailSteps"
import { network } from "test/network"
import { fetchJob, openJobRoute } from "test/vendorSteps"

async function createRepairQuote() {
  return applyVendorAction(await createDiagnosedJob(), "quote", {
    lines: buildLines("3520.00"),
    diagnosis: FINDINGS,
    guaranteeDays: 90,
  })
}

async function sendQuote(scenario) {
  await pressText(/^Send (repair )?quote ·/)
  await screen.findAllByText("Quote sent")
  return (await fetchJob(scenario)).quotes[0]
}

describe("a diagnosis visit", () => {
  test("is offered beside the quote on an ordinary repair", async () => {
    const scenario = await createJob({ stage: "assigned" })
    await openJob(scenario, scenario.vendorUser)

    await pressLabel("Accept job")
    await pressLabel("Diagnose first")
    await pressText(/^Send · /)

    expect(await screen.findByText("Diagnosis visit offered")).toBeOnTheScreen()
  })

  test("shows its approver that a repair quote follows", async () => {
    const scenario = await createCallOut()

    await openJob(scenario, scenario.approver)

    expect(screen.getByText("Diagnosis visit to approve")).toBeOnTheScreen()
    expect(screen.getByText(/A quote for any repair follows/)).toBeOnTheScreen()
  })

  test("gives its notes and photos to the repair quote", async () => {
    const scenario = await createDiagnosedJob()
    await openJob(scenario, scenario.vendorUser)

    await pressLabel("Quote the repair")

    expect(await sendQuote(scenario)).toMatchObject({
      diagnosis: FINDINGS,
      photos: [{ id: scenario.job.appointments[0].photos[0].id }],
    })
  })
})

describe("a quote's evidence", () => {
  test("is sent with a new photo and a guarantee", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await openJobRoute(scenario, "QuoteEditor")

    await pressText("Add findings, photos or a guarantee")
    await fillFields({ "Diagnosis (optional)": FINDINGS })
    await pressLabel("Add a photo")
    await pressText("Choose from library")
    await screen.findByText("1 of 6 photos")
    await pressText("1 year")

    expect(await sendQuote(scenario)).toMatchObject({
      diagnosis: FINDINGS,
      photos: [expect.anything()],
      guaranteeDays: 365,
    })
  })

  test("is kept in the draft", async () => {
    const scenario = await createJob({ stage: "accepted" })
    await openJob(scenario, scenario.vendorUser)
    await pressLabel("Write quote")
    await pressText("Add findings, photos or a guarantee")
    await fillFields({ "Diagnosis (optional)": FINDINGS })

    await pressLabel("Back")
    await pressLabel("Write quote")

    expect(await screen.findByDisplayValue(FINDINGS)).toBeOnTheScreen()
  })

  test("carries into a revised quote", async () => {
    const scenario = await createJob({ stage: "accepted" })
    const { id } = await uploadPhoto(scenario.vendorUser)
    const evidence = { diagnosis: FINDINGS, guaranteeDays: 45 }
    await applyVendorAction(scenario, "quote", {
      lines: buildLines("500.00"),
      photoIds: [id],
      ...evidence,
    })

    await openJobRoute(scenario, "QuoteEditor")

    expect(await sendQuote(scenario)).toMatchObject({
      ...evidence,
      photos: [{ id }],
    })
  })

  test("is shown to the approver", async () => {
    const scenario = await createRepairQuote()

    await openJob(scenario, scenario.approver)

    expect(screen.getByText(/^What \w+ found$/)).toBeOnTheScreen()
    expect(screen.getByText(FINDINGS)).toBeOnTheScreen()
    expect(screen.getByText(/guaranteed for 90 days$/)).toBeOnTheScreen()
  })
})

test("a repair quote is not shown as an overrun of its call-out", async () => {
  const scenario = await createRepairQuote()

  await openJob(scenario, scenario.approver)

  expect(screen.getByText("Repair quote to approve")).toBeOnTheScreen()
  expect(screen.queryByText(/over the approved quote/)).toBeNull()
})

describe("declining", () => {
  async function declineForAnotherVendor(scenario) {
    await openJob(scenario, scenario.approver)
    await pressLabel("Decline")
    await pressText("Get another vendor")
    await submitReason("Too expensive", "Decline and find another")
  }

  test("a first quote for another vendor returns the job to the queue", async () => {
    await declineForAnotherVendor(await createJob({ stage: "quoted" }))

    expect(await screen.findByText("Finding a vendor")).toBeOnTheScreen()
  })

  test("a repair quote for a new price waits for that price", async () => {
    const scenario = await createRepairQuote()
    await openJob(scenario, scenario.approver)

    await pressLabel("Decline")
    await submitReason("Too expensive", "Decline quote")

    expect(await screen.findByText("Repair quote on its way")).toBeOnTheScreen()
  })

  test("a repair quote for another vendor leads to a new request", async () => {
    await declineForAnotherVendor(await createRepairQuote())

    await pressText("See the new request")

    expect(await screen.findByText("Finding a vendor")).toBeOnTheScreen()
  })

  test("again after a lost response creates one new request", async () => {
    const scenario = await createRepairQuote()
    network.loseNextResponse(/quote\/decision/)
    await declineForAnotherVendor(scenario)
    await screen.findByText(en.errors.network)

    await pressText("Decline and find another")

    await screen.findByText("We're finding you another vendor.")
    expect((await scenario.approver.api.get("/jobs")).results).toHaveLength(2)
  })
})

test("a vendor is shown who to call about work unconfirmed for 3 days", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  const { name } = await scenario.requester.api.patch("/me", {
    phone: "+12125550101",
  })
  await shiftJobTime(scenario.job.id, 73)

  await openJob(scenario, scenario.vendorUser)

  expect(screen.getByRole("button", { name: `Call ${name}` })).toBeOnTheScreen()
})
