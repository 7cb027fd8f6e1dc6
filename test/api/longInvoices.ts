import type { Schemas } from "services/api/types"
import { createJob } from "./jobs"
import { createRestaurant, type Restaurant } from "./restaurants"
import { shiftJobToLastMonth } from "./timeShift"
import { createVendor } from "./vendors"

const INVOICE_COUNT = 5
const LINES = Array(100).fill({
  kind: "parts",
  description: "Gasket",
  qty: "1",
  unitPrice: "5.00",
})

/** Approves 500 invoice lines last month, which is one more than a Xero file holds. */
export async function createLongInvoices(): Promise<Restaurant> {
  const restaurant = await createRestaurant()
  const vendor = await createVendor()
  for (let index = 0; index < INVOICE_COUNT; index++) {
    const { job } = await createJob({ stage: "completed", restaurant, vendor })
    const path = `/jobs/${job.id}/invoice`
    const { invoices } = await vendor.vendorUser.api.post<Schemas["JobDetail"]>(
      path,
      { lines: LINES }
    )
    await restaurant.approver.api.post(`${path}/decision`, {
      decision: "approve",
      invoiceId: invoices[0]?.id,
    })
    await shiftJobToLastMonth(job.id)
  }
  return restaurant
}
