import {
  applyVendorAction,
  createCallOut,
  createDiagnosedJob,
  FINDINGS,
} from "../api/diagnoses"
import { createJob } from "../api/jobs"
import { uploadPhoto } from "../api/photos"
import { shiftJobTime } from "../api/timeShift"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { chooseOption, getButton, pressButton, pressTab } from "./interactions"

const REPAIR_LINES = [
  {
    kind: "labour",
    description: "Replace the drain line",
    qty: "6",
    unitPrice: "95",
  },
  {
    kind: "parts",
    description: "Trap and 40 ft of pipe",
    qty: "1",
    unitPrice: "2900",
  },
  { kind: "trip", description: "Trip fee", qty: "1", unitPrice: "50" },
]

test("offering a diagnosis visit", async ({ app, page }) => {
  const { job, vendorUser } = await createJob({ stage: "accepted" })
  await app.open({
    account: vendorUser,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("accepted")
  await pressButton(page, "vendor:actions.diagnose")
  await app.capture("windows")
  await pressButton(page, "quotes:callOut.pickDay")
  await app.capture("calendar")
})

test("approving a diagnosis visit", async ({ app }) => {
  const { job, approver } = await createCallOut()
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("call-out")
})

test("writing the repair quote", async ({ app, page }) => {
  const { job, vendorUser } = await createDiagnosedJob()
  await app.open({
    account: vendorUser,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("diagnosed")
  await pressButton(page, "vendor:actions.quoteRepair")
  await app.capture("editor")
  await chooseOption(page, "90")
  await app.capture("editor-evidence")
})

test("deciding on the repair quote", async ({ app, page }) => {
  const scenario = await createDiagnosedJob()
  const { job, approver, vendorUser } = scenario
  const photos = await Promise.all([1, 2, 3].map(() => uploadPhoto(vendorUser)))
  await applyVendorAction(scenario, "quote", {
    lines: REPAIR_LINES,
    diagnosis: `${FINDINGS} The camera shows that the pipe has collapsed under the floor.`,
    photoIds: photos.map(({ id }) => id),
    guaranteeDays: 90,
  })
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("repair-quote")
  await page.getByText(FINDINGS).last().click()
  await app.capture("findings")
  await pressButton(page, "job:actions.decline")
  await chooseOption(page, getTranslation("quotes:decline.anotherVendor"))
  await page.getByRole("radio").last().click()
  await app.capture("decline")
  await pressButton(page, "quotes:decline.replacement.submitLabel")
  await getButton(page, "quotes:decline.openReplacement").waitFor()
  await app.capture("replaced")
})

test("work that nobody has confirmed", async ({ app }) => {
  const { job, requester, vendorUser } = await createJob({
    stage: "work_finished",
  })
  await requester.api.patch("/me", { phone: "+12125550101" })
  await shiftJobTime(job.id, 73)
  await app.open({
    account: vendorUser,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("unconfirmed")
})

test("confirming work from the queue", async ({ app, page }) => {
  const { job, requester, coordinator } = await createJob({
    stage: "work_finished",
    request: { urgency: "emergency" },
  })
  await requester.api.patch("/me", { phone: "+12125550101" })
  await shiftJobTime(job.id, 73)
  await app.open({ account: coordinator })
  await pressTab(page, "coordinator:queue.stalled.label")
  await app.capture("queue")
  await pressButton(page, "quotes:unconfirmed.confirm")
  await app.capture("queue-confirmation")
})
