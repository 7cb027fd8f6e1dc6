import { createJob } from "../api/jobs"
import { createBookkeeper, createManager } from "../api/members"
import { createRestaurant } from "../api/restaurants"
import { test } from "../browser/fixtures"

/** Creates a job at each decision, and a second quote above the manager's limit. */
async function createDecisions() {
  const restaurant = await createRestaurant({ approvalLimit: "300" })
  await restaurant.approver.api.patch("/me", { phone: "+12125550177" })
  const vendor = await createJob({ stage: "quoted", restaurant })
  const parties = { restaurant, vendor }
  const [manager, bookkeeper, overLimit, invoiced, payable] = await Promise.all(
    [
      createManager(restaurant, { spendingLimit: "1500.00" }),
      createBookkeeper(restaurant),
      createJob({ ...parties, stage: "quoted", quoteTotal: "2400.00" }),
      createJob({ ...parties, stage: "invoiced" }),
      createJob({ ...parties, stage: "invoice_approved" }),
    ]
  )
  return { manager, bookkeeper, overLimit, invoiced, payable }
}

test("a manager with a limit", async ({ app, page }) => {
  const { manager, overLimit, payable } = await createDecisions()
  await app.open({ account: manager })
  await app.capture("manager-home")

  await app.navigate("JobDetail", { jobId: overLimit.job.id })
  await app.capture("manager-over-limit")

  await app.navigate("Tabs", { screen: "Account" })
  await app.capture("manager-account")

  await app.navigate("Tabs", { screen: "Payments" })
  await page.getByRole("button", { name: payable.vendor.name }).click()
  await app.capture("manager-no-card")
})

test("a bookkeeper", async ({ app }) => {
  const { bookkeeper, invoiced } = await createDecisions()
  await app.open({ account: bookkeeper })
  await app.capture("bookkeeper-home")

  await app.navigate("JobDetail", { jobId: invoiced.job.id })
  await app.capture("bookkeeper-invoice")

  await app.navigate("Tabs", { screen: "Account" })
  await app.capture("bookkeeper-account")
})
