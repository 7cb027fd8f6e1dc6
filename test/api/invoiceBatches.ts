import { buildLines, createJob, type JobScenario } from "./jobs"
import { createRestaurant, type Restaurant } from "./restaurants"
import { createVendor, type VendorWithUser } from "./vendors"

type InvoiceOptions = {
  stage: "invoiced" | "invoice_approved"
  totals: readonly string[]
  restaurant?: Restaurant
  vendor?: VendorWithUser
}

/** Creates a job for each of `totals`, in order, with an invoice that matches its quote. */
export async function createInvoices({
  stage,
  totals,
  ...parties
}: InvoiceOptions): Promise<JobScenario[]> {
  const restaurant = parties.restaurant ?? (await createRestaurant())
  const vendor = parties.vendor ?? (await createVendor())
  const scenarios = []
  for (const quoteTotal of totals) {
    scenarios.push(await createJob({ stage, restaurant, vendor, quoteTotal }))
  }
  return scenarios
}

export async function reviseInvoice(
  { job, vendorUser }: JobScenario,
  total: string
): Promise<void> {
  await vendorUser.api.post(`/jobs/${job.id}/invoice`, {
    lines: buildLines(total),
  })
}

export function fetchJobs(
  scenarios: readonly JobScenario[]
): Promise<JobScenario["job"][]> {
  return Promise.all(
    scenarios.map(({ approver, job }) =>
      approver.api.get<JobScenario["job"]>(`/jobs/${job.id}`)
    )
  )
}

export async function fetchJobStatuses(
  scenarios: readonly JobScenario[]
): Promise<string[]> {
  return (await fetchJobs(scenarios)).map(({ status }) => status)
}
