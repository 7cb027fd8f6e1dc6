import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { QUERY_CACHE_KEY } from "services/storage/queryPersister"
import { storage } from "services/storage/storage"
import { createBookedJob } from "test/api/bookedJobs"
import { advanceJob, createJob } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import {
  assignTechnician,
  createTechnician,
  createVendor,
} from "test/api/vendors"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"
import { fetchJob, openJobRoute } from "test/vendorSteps"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate, getToday, getZonedDate } from "utils/dates"
import { createWindow } from "utils/timeWindows"

const TIME_ZONE = "America/New_York"

function getWindow(dayOffset = 2) {
  return createWindow(addDaysToDate(getToday(), dayOffset), 9, TIME_ZONE)
}

async function createTeam() {
  const vendor = await createVendor()
  const [ana, theo] = await Promise.all([
    createTechnician(vendor, "Ana Ortiz"),
    createTechnician(vendor, "Theo Kim"),
  ])
  return { vendor, office: vendor.vendorUser, ana, theo }
}

/** Selects `date`, which is at most a week from today. */
async function selectDate(date: string) {
  const label = new RegExp(formatDate(date, "full"))
  await screen.findByLabelText("Next week")
  if (!screen.queryByLabelText(label)) {
    await pressLabel(date > getToday() ? "Next week" : "Previous week")
  }
  await pressLabel(label)
}

async function openNextVisitDay(office) {
  await renderTab(office, "Schedule")
  await pressText(/^Next visit/)
}

describe("the day view", () => {
  test("a lane warns of its technician's overlapping visits", async () => {
    const { vendor, office, ana } = await createTeam()
    await createBookedJob(getWindow(), { vendor, technician: ana })
    await createBookedJob(getWindow(), { vendor, technician: ana })

    await openNextVisitDay(office)

    expect(
      await screen.findByLabelText(/^Ana Ortiz · Visits overlap/)
    ).toBeOnTheScreen()
  })

  test("pressing a lane lists only that technician's visits", async () => {
    const { vendor, office, ana } = await createTeam()
    await createBookedJob(getWindow(), { vendor, technician: ana })
    await openNextVisitDay(office)

    await pressLabel("Theo Kim · No visits")

    expect(
      await screen.findByText("No visits for Theo Kim this day")
    ).toBeOnTheScreen()
  })

  test("another week marks the day that needs a technician", async () => {
    const { vendor, office } = await createTeam()
    await createBookedJob(getWindow(7), { vendor })
    await renderTab(office, "Schedule")

    await pressLabel("Next week")

    expect(
      await screen.findByLabelText(/1 visit · Needs a technician$/)
    ).toBeOnTheScreen()
  })

  test("a visit changes from on site to done without a refresh", async () => {
    const { vendor, office } = await createTeam()
    const scenario = await createJob({ vendor, stage: "in_progress" })
    await renderTab(office, "Schedule")
    await selectDate(
      getZonedDate(scenario.job.appointments[0].startedAt, TIME_ZONE)
    )
    await screen.findByText(/^On site since/)
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))

    await advanceJob(scenario, "work_finished")

    expect(await screen.findByText("Done")).toBeOnTheScreen()
  })

  test("today lists an overdue visit of an earlier week", async () => {
    const { vendor, office, ana } = await createTeam()
    const { job } = await createBookedJob(getWindow(), {
      vendor,
      technician: ana,
    })
    await shiftJobTime(job.id, 24 * 12)

    await renderTab(office, "Schedule")

    expect(await screen.findByText("Overdue")).toBeOnTheScreen()
  })

  test("the coming week opens offline, though Schedule was never opened", async () => {
    const { vendor, office, ana } = await createTeam()
    await createBookedJob(getWindow(7), { vendor, technician: ana })
    const app = await renderApp({ account: office })
    await waitFor(() => {
      const cache = storage.getString(QUERY_CACHE_KEY) ?? ""
      expect(cache.includes("jobUpdatedAt") && cache.includes("Theo")).toBe(
        true
      )
    })

    network.goOffline()
    await app.restart()
    app.navigate("Tabs", { screen: "Schedule" })
    await pressLabel("Next week")

    expect(
      await screen.findByLabelText(/^Ana Ortiz · .*9 AM – 12 PM$/)
    ).toBeOnTheScreen()
  })

  test("a past week that fails to load offers Retry", async () => {
    const { office } = await createTeam()
    network.holdSockets()
    await renderTab(office, "Schedule")
    await screen.findByText("No visits this day")
    network.failRequests("GET /visits")

    await pressLabel("Previous week")

    expect(await screen.findByText("Retry")).toBeOnTheScreen()
  })
})

describe("assignment", () => {
  test("Assign and a name give a visit its technician", async () => {
    const { vendor, office, ana } = await createTeam()
    const scenario = await createBookedJob(getWindow(), { vendor })
    await openNextVisitDay(office)

    await pressText("Assign")
    await pressText("Ana Ortiz")

    await waitUntilRemoved("Needs a technician")
    expect((await fetchJob(scenario)).technicianId).toBe(ana.user.id)
  })

  test("the sheet warns beside the technician whose visit overlaps", async () => {
    const { vendor, office, ana } = await createTeam()
    const { job } = await createBookedJob(getWindow(), {
      vendor,
      technician: ana,
    })
    await createBookedJob(getWindow(), { vendor })
    await openNextVisitDay(office)

    await pressText("Assign")

    await screen.findByText(`Overlaps #${job.jobNumber}, 9 AM – 12 PM`)
    expect(screen.getByRole("radio", { name: /Overlaps/ })).toHaveTextContent(
      /Ana Ortiz/
    )
  })

  async function chooseAfterColleague() {
    const { vendor, office, theo } = await createTeam()
    const scenario = await createBookedJob(getWindow(), { vendor })
    await openNextVisitDay(office)
    await pressText("Assign")
    await assignTechnician(scenario, theo)
    await pressText("Ana Ortiz")
    await screen.findByText("A colleague just changed the technician")
    return scenario
  }

  test("a colleague's simultaneous choice is kept", async () => {
    const scenario = await chooseAfterColleague()

    expect((await fetchJob(scenario)).technicianName).toBe("Theo Kim")
  })

  test("choosing again after a conflict replaces the colleague's choice", async () => {
    await chooseAfterColleague()

    await pressText("Ana Ortiz")

    expect(await screen.findByText("Assigned to Ana Ortiz")).toBeOnTheScreen()
  })

  test("a job without a visit is assigned from its technician row", async () => {
    const { vendor } = await createTeam()
    await openJobRoute(await createJob({ vendor, stage: "accepted" }))

    await pressText("Assign")
    await pressText("Theo Kim")

    expect(await screen.findByText("Assigned to Theo Kim")).toBeOnTheScreen()
  })

  test("the job's menu removes the technician", async () => {
    const { vendor, ana } = await createTeam()
    const scenario = await createBookedJob(getWindow(), {
      vendor,
      technician: ana,
    })
    await openJobRoute(scenario)

    await pressLabel("More actions")
    await pressText("Change technician")
    await pressText("No technician")

    await screen.findByText("Needs a technician")
    expect((await fetchJob(scenario)).technicianId).toBeNull()
  })

  test("a long team is searchable", async () => {
    const { vendor } = await createTeam()
    for (let index = 0; index < 8; index++) {
      await createTechnician(vendor, `Technician ${index}`)
    }
    await openJobRoute(await createJob({ vendor, stage: "accepted" }))
    await pressText("Assign")

    fireEvent.changeText(await screen.findByPlaceholderText("Search"), "kim")

    await waitUntilRemoved("Ana Ortiz")
    expect(screen.getByText("Theo Kim")).toBeOnTheScreen()
  })

  test("a one-person vendor's job has no assignment control", async () => {
    await openJobRoute(await createJob({ stage: "scheduled" }))
    await waitFor(() =>
      expect(storage.getString(QUERY_CACHE_KEY)?.includes("/members")).toBe(
        true
      )
    )

    await pressLabel("More actions")

    await screen.findByText("Offer other times")
    expect(screen.queryAllByText(/technician/i).length).toBe(0)
  })
})

describe("other screens", () => {
  test("an Inbox row names the technician", async () => {
    const { vendor, office, ana } = await createTeam()
    await createBookedJob(getWindow(), { vendor, technician: ana })

    await renderTab(office, "Inbox")

    expect(await screen.findByText(/Ana Ortiz/)).toBeOnTheScreen()
  })

  test("Jobs filters by technician", async () => {
    const { vendor, office, ana, theo } = await createTeam()
    await createBookedJob(getWindow(), { vendor, technician: ana })
    await createBookedJob(getWindow(), { vendor, technician: theo })
    await renderTab(office, "VendorJobs")

    await pressText("All technicians")
    await pressText("Theo Kim")

    await waitUntilRemoved(/#.*Ana Ortiz/)
    expect(await screen.findByText(/#.*Theo Kim/)).toBeOnTheScreen()
  })

  test("offering a time warns of the technician's other visit", async () => {
    const { vendor, ana } = await createTeam()
    const window = getWindow()
    const { job } = await createBookedJob(window, { vendor, technician: ana })
    const scenario = await createJob({
      vendor,
      stage: "quote_approved",
      request: { preferredWindows: [window] },
    })
    await assignTechnician(scenario, ana)

    await openJobRoute(scenario, "OfferSlots")

    expect(
      await screen.findByText(new RegExp(`^Ana Ortiz has #${job.jobNumber}`))
    ).toBeOnTheScreen()
  })
})
