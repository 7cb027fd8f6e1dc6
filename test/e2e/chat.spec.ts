import { createJob } from "../api/jobs"
import { sendMessage } from "../api/messages"
import { expect, test } from "../browser/fixtures"

test("a long chat opens at its end and follows a new message", async ({
  app,
  page,
}) => {
  const { job, requester, vendorUser } = await createJob({ stage: "assigned" })
  for (let index = 1; index <= 30; index += 1) {
    await sendMessage(vendorUser, job.id, { text: `Update ${index}` })
  }
  await app.open({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
  await expect(page.getByText("Update 30")).toBeInViewport()

  await sendMessage(vendorUser, job.id, { text: "At the door." })

  await expect(page.getByText("At the door.")).toBeInViewport()
})
