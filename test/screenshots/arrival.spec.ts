import { addDays } from "date-fns/addDays"
import { formatISO } from "date-fns/formatISO"
import { createAssignedVisit, orderParts, sendEstimate } from "../api/arrivals"
import { shiftJobTime } from "../api/timeShift"
import { test } from "../browser/fixtures"

const request = { urgency: "emergency" }

for (const state of ["ahead", "late"]) {
  test(`an arrival estimate that is ${state}`, async ({ app }) => {
    const emergency = await createAssignedVisit({ request })
    await sendEstimate(emergency)
    if (state === "late") await shiftJobTime(emergency.job.id, 1)

    await app.open({ account: emergency.requester })
    await app.capture(`${state}-home`)
    await app.navigate("JobDetail", { jobId: emergency.job.id })
    await app.capture(`${state}-job`)
  })
}

test("a wait for parts", async ({ app }) => {
  const scenario = await createAssignedVisit()
  const date = addDays(new Date(), 3)
  await orderParts(scenario, formatISO(date, { representation: "date" }))

  await app.open({ account: scenario.requester })
  await app.capture("parts-home")
  await app.navigate("JobDetail", { jobId: scenario.job.id })
  await app.capture("parts-job")
})

test("an ordinary visit on its way", async ({ app }) => {
  const scenario = await createAssignedVisit()
  await sendEstimate(scenario)
  const booked = await createAssignedVisit({ restaurant: scenario })

  await app.open({ account: scenario.requester })
  await app.capture("visits-home")
  await app.navigate("JobDetail", { jobId: booked.job.id })
  await app.capture("booked-job")
})
