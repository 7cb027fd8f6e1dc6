import { screen, userEvent, within } from "@testing-library/react-native"
import {
  createAssignedVisit,
  orderParts,
  sendEstimate,
} from "test/api/arrivals"
import { shiftJobTime } from "test/api/timeShift"
import { pressLabel, pressText } from "test/interactions"
import { openJob } from "test/jobDetailSteps"
import { renderApp } from "test/renderApp"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"

const TECHNICIAN_PHONE_URL = "tel:+19175550161"

function startVisit({ job, technician }) {
  return technician.api.post(`/jobs/${job.id}/visit/start`)
}

async function createEstimatedVisit(options) {
  const scenario = await createAssignedVisit(options)
  await sendEstimate(scenario)
  return scenario
}

describe("an emergency on Home", () => {
  const options = { request: { urgency: "emergency" } }

  async function findCard() {
    return within(await screen.findByTestId("emergency-card"))
  }

  test("shows an estimate as it is sent", async () => {
    const scenario = await createAssignedVisit(options)
    await renderApp({ account: scenario.requester })
    const card = await findCard()

    await sendEstimate(scenario)

    expect(await card.findByText("Theo is on the way")).toBeOnTheScreen()
    expect(card.getByText(/^Arrives about \d/)).toBeOnTheScreen()
  })

  test("calls the technician", async () => {
    const scenario = await createEstimatedVisit(options)
    const app = await renderApp({ account: scenario.requester })

    await userEvent.press((await findCard()).getByLabelText("Call Theo Kim"))

    expect(app.device.links.openUrl).toHaveBeenCalledWith(TECHNICIAN_PHONE_URL)
  })

  test("shows a passed estimate as late", async () => {
    const scenario = await createEstimatedVisit(options)
    await shiftJobTime(scenario.job.id, 1)

    await renderApp({ account: scenario.requester })

    expect(
      (await findCard()).getByText("Theo is running late")
    ).toBeOnTheScreen()
    expect(screen.queryByText(/on the way|Arrives/)).toBeNull()
  })

  test("replaces the estimate when the visit starts", async () => {
    const scenario = await createEstimatedVisit(options)
    await renderApp({ account: scenario.requester })
    const card = await findCard()

    await startVisit(scenario)

    expect(await card.findByText("Theo is on site")).toBeOnTheScreen()
  })
})

test("Home calls the technician who sets off for an ordinary visit", async () => {
  const scenario = await createAssignedVisit()
  const app = await renderApp({ account: scenario.requester })
  await screen.findByLabelText("Theo Kim")
  await sendEstimate(scenario)

  await pressLabel("Call Theo Kim")

  expect(app.device.links.openUrl).toHaveBeenCalledWith(TECHNICIAN_PHONE_URL)
})

test("Home keeps a late technician's visit after its window", async () => {
  const scenario = await createEstimatedVisit()
  await shiftJobTime(scenario.job.id, 48)

  await renderApp({ account: scenario.requester })

  expect(await screen.findByLabelText("Call Theo Kim")).toBeOnTheScreen()
})

describe("a job with an estimate", () => {
  let scenario
  beforeAll(async () => {
    scenario = await createEstimatedVisit()
  })

  test.each(["requester", "vendorUser", "coordinator"])(
    "shows the %s whose estimate it is",
    async (party) => {
      await openJob(scenario, scenario[party])

      expect(screen.getByText(/^Theo's estimate, sent at \d/)).toBeOnTheScreen()
    }
  )

  test("never shows the technician's own name", async () => {
    await openJob(scenario, scenario.technician)

    expect(screen.getByText(/^Your estimate, sent at \d/)).toBeOnTheScreen()
    expect(screen.queryAllByText(/Theo/).length).toBe(0)
  })

  test("lists the estimate in the timeline", async () => {
    await openJob(scenario, scenario.requester)

    expect(
      screen.getByText(/^Theo Kim headed out, due about \d/)
    ).toBeOnTheScreen()
  })

  test("calls the technician", async () => {
    const app = await openJob(scenario, scenario.requester)

    await pressLabel("Call Theo Kim")

    expect(app.device.links.openUrl).toHaveBeenCalledWith(TECHNICIAN_PHONE_URL)
  })
})

test("a late technician's job also calls the vendor's office", async () => {
  const scenario = await createEstimatedVisit()
  await shiftJobTime(scenario.job.id, 1)
  const app = await openJob(scenario, scenario.requester)

  await pressLabel(`Call ${scenario.vendor.name}`)

  expect(app.device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
})

describe("a job that waits for parts", () => {
  const partsExpectedOn = addDaysToDate(getToday(), 4)
  const weekday = formatDate(partsExpectedOn, "longWeekday")
  let scenario
  beforeAll(async () => {
    scenario = await createAssignedVisit()
    await orderParts(scenario, partsExpectedOn)
  })

  test.each(["requester", "vendorUser"])(
    "is shown on the %s's first screen",
    async (party) => {
      await renderApp({ account: scenario[party] })

      expect(
        await screen.findByText(`Waiting for parts, expected ${weekday}`)
      ).toBeOnTheScreen()
    }
  )

  test.each(["requester", "technician"])(
    "leads with the expected day for the %s",
    async (party) => {
      await openJob(scenario, scenario[party])

      expect(screen.getByText(`Expected ${weekday}`)).toBeOnTheScreen()
    }
  )

  test("shows who made the first visit", async () => {
    await openJob(scenario, scenario.requester)

    await pressText("Schedule")

    expect(await screen.findByText("Visit by Theo Kim")).toBeOnTheScreen()
  })
})
