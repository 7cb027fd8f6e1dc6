import { screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import { setUpDedicatedServer } from "test/dedicatedServer"
import { pressText } from "test/interactions"
import { renderApp } from "test/renderApp"
import { fetchJob } from "test/vendorSteps"

setUpDedicatedServer()

test("the queue confirms work that has waited 3 days", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await shiftJobTime(scenario.job.id, 73)
  await renderApp({ account: scenario.coordinator })

  await pressText(/^Stalled/)
  await pressText("Confirm for the restaurant")
  await pressText("Confirmed by phone")
  await pressText("Confirm the work")

  await screen.findByText("Work confirmed. The invoice comes next.")
  expect((await fetchJob(scenario)).status).toBe("completed")
})
