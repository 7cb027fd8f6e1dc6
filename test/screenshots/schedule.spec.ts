import { addDays, addHours } from "date-fns"
import { formatInTimeZone, fromZonedTime } from "date-fns-tz"
import { createBookedJob } from "../api/bookedJobs"
import { advanceJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { createTechnician, createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { pressButton } from "./interactions"

const TIME_ZONE = "America/New_York"

function getWindow(dayOffset, hour, hourCount = 3) {
  const day = addDays(new Date(), dayOffset)
  const date = formatInTimeZone(day, TIME_ZONE, "yyyy-MM-dd")
  const start = addHours(fromZonedTime(`${date}T00:00`, TIME_ZONE), hour)
  return {
    start: start.toISOString(),
    end: addHours(start, hourCount).toISOString(),
  }
}

async function createTeam(names) {
  const vendor = await createVendor()
  const restaurant = await createRestaurant()
  const technicians = []
  for (const name of names) {
    technicians.push(await createTechnician(vendor, name))
  }
  const bookVisit = (window, technician?) =>
    createBookedJob(window, { vendor, restaurant, technician })
  return { vendor, technicians, bookVisit }
}

test("team day", async ({ app, page }) => {
  const { vendor, technicians, bookVisit } = await createTeam([
    "Marcus Bell",
    "Ana Ortiz",
    "Theo Kim",
  ])
  const [marcus, ana] = technicians
  const hour = Number(formatInTimeZone(new Date(), TIME_ZONE, "H")) + 1
  await advanceJob(await bookVisit(getWindow(0, hour), marcus), "in_progress")
  const { job } = await bookVisit(getWindow(0, hour), ana)
  await ana.api.post(`/jobs/${job.id}/visit/arrival-estimate`, {
    expectedArrivalAt: addHours(new Date(), 1),
  })
  await bookVisit(getWindow(0, hour + 4), marcus)
  const unassigned = await bookVisit(getWindow(0, hour))
  await bookVisit(getWindow(1, 15))

  await app.open({ account: vendor.vendorUser })
  await app.capture("inbox")
  await app.navigate("Tabs", { screen: "Schedule" })
  await app.capture("day")
  await app.navigate("Tabs", { screen: "VendorJobs" })
  await app.capture("jobs")
  await app.navigate("JobDetail", { jobId: unassigned.job.id })
  await app.capture("job")
  await pressButton(page, "schedule:assignment.title")
  await app.capture("assignment")
})

test("large team at night", async ({ app, page }) => {
  const { vendor, technicians, bookVisit } = await createTeam([
    "Maximiliano Fernández de la Vega",
    "Ana Ortiz",
    "Theo Kim",
    "Bea Novak",
    "Cal Singh",
    "Dee Walsh",
    "Eli Haddad",
    "Fay Chen",
  ])
  const [maximiliano, ana, theo] = technicians
  await bookVisit(getWindow(6, 23), maximiliano)
  await bookVisit(getWindow(7, 9), ana)
  await bookVisit(getWindow(5, 23, 100), theo)
  const { approver, location } = await createBookedJob(getWindow(7, 11), {
    vendor,
    technician: ana,
  })
  await approver.api.patch(`/locations/${location.id}`, {
    timezone: "America/Chicago",
  })

  await app.open({ account: vendor.vendorUser })
  await app.navigate("Tabs", { screen: "Schedule" })
  await app.capture("empty-day")
  await pressButton(page, "schedule:week.next")
  await app.capture("night")
  await app.network.goOffline()
  await pressButton(page, "schedule:week.previous")
  await pressButton(page, "schedule:week.previous")
  await app.capture("past-week-offline")
})

test("one person", async ({ app }) => {
  const { vendor, bookVisit } = await createTeam([])
  await advanceJob(await bookVisit(getWindow(1, 7)), "in_progress")
  await bookVisit(getWindow(3, 15))

  await app.open({ account: vendor.vendorUser })
  await app.navigate("Tabs", { screen: "Schedule" })
  await app.capture("one-person")
})
