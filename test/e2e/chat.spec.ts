import { createJob, type JobScenario } from "../api/jobs"
import { sendMessage } from "../api/messages"
import { expect, test } from "../browser/fixtures"

const KEYBOARD_HEIGHT = 300

let scenario: JobScenario

test.beforeEach(async ({ app, page }) => {
  scenario = await createJob({ stage: "assigned" })
  const { job, requester, vendorUser } = scenario
  for (let index = 1; index <= 15; index += 1) {
    await sendMessage(vendorUser, job.id, { text: `Update ${index}.` })
  }
  await app.open({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
  await expect(page.getByText("Update 15.")).toBeInViewport()
})

test("a long chat scrolls to a new message", async ({ page }) => {
  await sendMessage(scenario.vendorUser, scenario.job.id, { text: "Outside." })

  await expect(page.getByText("Outside.")).toBeInViewport()
})

test("the last message stays visible when the chat's height shrinks", async ({
  page,
}) => {
  const { width, height } = page.viewportSize()!

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT })

  await expect(page.getByText("Update 15.")).toBeInViewport()
})
