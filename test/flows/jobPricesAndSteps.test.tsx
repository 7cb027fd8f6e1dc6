import { screen } from "@testing-library/react-native"
import { differenceInHours } from "date-fns/differenceInHours"
import { advanceJob, buildLines, createJob } from "test/api/jobs"
import { createEquipment, createRestaurant } from "test/api/restaurants"
import { shiftJobTime } from "test/api/timeShift"
import { pressText } from "test/interactions"
import { openJob, postAsVendor } from "test/jobDetailSteps"
import { addDaysToDate, getToday } from "utils/dates"
import { createWindow } from "utils/timeWindows"

test("the invoice editor compares after-hours labor on a daytime visit with the standard rate", async () => {
  const accepted = await createJob({ stage: "accepted" })
  const { rateCard, location } = accepted.job
  const [line] = buildLines(rateCard.afterHoursRate)
  const job = await postAsVendor(accepted, "quote", {
    lines: [{ ...line, kind: "labour", isAfterHours: true }],
  })
  const scenario = await advanceJob(
    { ...accepted, job, stage: "quoted" },
    "completed"
  )
  const [visit] = scenario.job.appointments
  const date = addDaysToDate(getToday(location.timezone), -1)
  const workedPeriod = createWindow(date, 12, location.timezone)
  await shiftJobTime(
    job.id,
    differenceInHours(visit.start, workedPeriod.start) + 1
  )
  await postAsVendor(scenario, `appointments/${visit.id}/time`, {
    workedPeriod,
  })
  await openJob(scenario, scenario.vendorUser)

  await pressText("Write invoice")

  expect(
    await screen.findByText("$50.00 above the agreed rate")
  ).toBeOnTheScreen()
  expect(screen.getByText(/No visit was after hours/)).toBeOnTheScreen()
})

test("a warranty stays on the job after an automatic approval", async () => {
  const restaurant = await createRestaurant({ approvalLimit: "600" })
  const equipment = await createEquipment(restaurant, {
    warrantyEndsOn: "2040-01-31",
  })
  const scenario = await createJob({
    restaurant,
    stage: "scheduled",
    request: { equipmentId: equipment.id },
  })

  await openJob(scenario, scenario.approver)

  expect(await screen.findByText(/Under warranty until/)).toBeOnTheScreen()
})

test("a cancelled job still shows its undecided quote", async () => {
  const scenario = await createJob({ stage: "quoted" })
  await scenario.approver.api.post(`/jobs/${scenario.job.id}/cancellation`, {
    reason: "It's working again",
  })

  await openJob(scenario, scenario.approver)

  expect(screen.getByText("No longer applies")).toBeOnTheScreen()
  expect(screen.queryByText("No quote")).toBeNull()
})

test("a released visit shows as moved once another is booked", async () => {
  const scenario = await createJob({ stage: "scheduled" })
  await postAsVendor(scenario, "reschedule", { reason: "No part yet" })
  await advanceJob({ ...scenario, stage: "quote_approved" }, "scheduled")

  await openJob(scenario, scenario.approver)

  expect(screen.getByText("Moved to another time")).toBeOnTheScreen()
})
