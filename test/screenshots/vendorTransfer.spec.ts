import { createJob } from "../api/jobs"
import { createPlan } from "../api/maintenance"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { pressButton } from "./interactions"

test("moving a vendor's open work", async ({ app, page }) => {
  const scenario = await createJob({ stage: "quoted" })
  const vendorId = scenario.vendor.id
  await createPlan(scenario, { vendorId, categoryId: scenario.job.categoryId })
  await app.open({
    role: "coordinator",
    route: "ArchiveVendor",
    params: { vendorId },
  })
  await app.capture("vendor-open-work")
  await pressButton(page, "coordinator:transfer.move")
  await app.capture("vendor-transfer-picker")
  await page.getByRole("radio").first().click()
  await page
    .getByText(getTranslation("coordinator:transfer.confirmMessage"))
    .filter({ visible: true })
    .waitFor()
  await app.capture("vendor-transfer-confirm")
})
