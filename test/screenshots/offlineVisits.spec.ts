import { createJob } from "../api/jobs"
import { assignTechnician, createTechnician } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import {
  chooseOption,
  fillFields,
  getButton,
  pressButton,
} from "./interactions"

test("a visit without a signal, on a job that is cancelled", async ({
  app,
  page,
}) => {
  const scenario = await createJob({ stage: "scheduled" })
  const { job, approver } = scenario
  const account = await createTechnician(scenario)
  await assignTechnician(scenario, account)
  await app.open({ account, route: "JobDetail", params: { jobId: job.id } })
  await expect(getButton(page, "common:actions.more")).toBeVisible()
  await app.network.waitUntilLoaded()
  await app.network.goOffline()
  await pressButton(page, "vendor:actions.startVisit")
  await pressButton(page, "vendor:start.confirm")
  await app.capture("started")

  await pressButton(page, "vendor:actions.finishVisit")
  await chooseOption(page, getTranslation("vendor:finish.returnTitle"))
  await fillFields(page, {
    "vendor:finish.note":
      "The trap is cracked. I capped the line and ordered a new one.",
  })
  await pressButton(page, "request:photos.add")
  await app.choosePhotos(getButton(page, "request:photos.choose"), 2)
  await app.capture("form")
  await pressButton(page, "vendor:finish.send")
  await app.capture("saved")
  await page.getByText("The trap is cracked").last().scrollIntoViewIfNeeded()
  await app.capture("saved-schedule")

  await approver.api.post(`/jobs/${job.id}/cancellation`, {
    reason: "We fixed it ourselves.",
  })
  await app.navigate("Tabs")
  await app.network.goOnline()
  await expect(getButton(page, "visitReports:notice.open")).toBeVisible()
  await app.capture("notice")
  await app.navigate("Tabs", { screen: "Account" })
  await pressButton(page, "account:signOut.label")
  await app.capture("sign-out")
  await pressButton(page, "common:actions.cancel")
  await app.navigate("UnsentReports")
  await app.capture("rejected")
  await pressButton(page, "common:actions.delete")
  await pressButton(page, "visitReports:deleteConfirm")
  await app.capture("empty")
})
