import { addDays, formatISO } from "date-fns"
import { createJob } from "../api/jobs"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { pressButton } from "./interactions"

function getDateAfter(dayCount: number) {
  return formatISO(addDays(new Date(), dayCount), { representation: "date" })
}

test("vendor availability", async ({ app, page }) => {
  const { vendor, vendorUser, coordinator } = await createJob({
    stage: "assigned",
  })
  await coordinator.api.patch(`/vendors/${vendor.id}`, {
    unavailableUntil: getDateAfter(6),
    insuranceExpiresOn: getDateAfter(20),
  })
  await app.open({ account: vendorUser })
  await app.capture("inbox-away")
  await pressButton(page, "vendor:availability.review")
  await app.capture("away")
  await pressButton(page, "vendor:availability.endAbsence")
  await app.capture("available")
})

test("match eligibility", async ({ app, page }, { project }) => {
  // Each project needs its own vendors, and so its own category.
  const categorySlug =
    project.name === "en-390" ? "smoker-repair" : "rotisserie-repair"
  const { job, vendor, approver, coordinator } = await createJob({
    stage: "accepted",
    categorySlug,
    request: { urgency: "emergency" },
  })
  const preferred = await createVendor({ categorySlug, namePrefix: "Hotside" })
  const away = await createVendor({ categorySlug, namePrefix: "Bowery" })
  const current = await createVendor({ categorySlug, namePrefix: "Atlas" })

  await approver.api.post("/vendor-preferences", {
    vendorId: vendor.id,
    kind: "blocked",
  })
  await coordinator.api.post(`/jobs/${job.id}/assignment/replacement`, {
    vendorId: current.vendor.id,
    reason: "Not answering",
  })
  const suggestion = await approver.api.post<{ id: string }>(
    "/vendor-suggestions",
    {
      name: "Hotside",
      phone: "212 555 0142",
      categoryGroups: [job.category.group],
    }
  )
  await coordinator.api.post(`/vendor-suggestions/${suggestion.id}/link`, {
    vendorId: preferred.vendor.id,
  })
  await coordinator.api.patch(`/vendors/${preferred.vendor.id}`, {
    insuranceExpiresOn: getDateAfter(200),
  })
  await coordinator.api.patch(`/vendors/${away.vendor.id}`, {
    unavailableUntil: getDateAfter(6),
    insuranceExpiresOn: getDateAfter(-3),
  })

  await app.open({
    account: coordinator,
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await page.getByRole("radio").last().scrollIntoViewIfNeeded()
  await app.capture("matches")
  await app.navigate("VendorDetail", { vendorId: away.vendor.id })
  await app.capture("vendor-uninsured")
  await app.navigate("EditVendor", { vendorId: away.vendor.id })
  await page.getByRole("switch").scrollIntoViewIfNeeded()
  await app.capture("vendor-form")
})

test("shared message notice", async ({ app }) => {
  const { job, requester } = await createJob()
  await app.open({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
  await app.capture("chat-before-assignment")
})
