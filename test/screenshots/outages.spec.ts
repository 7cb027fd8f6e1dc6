import { test } from "../browser/fixtures"

test("late scheduler", async ({ app }) => {
  await app.network.stubRequests("GET /health", {
    status: "ok",
    schedulerAgeSeconds: 900,
    isSchedulerLate: true,
  })
  await app.open({ role: "coordinator" })
  await app.capture("queue-scheduler-late")
})
