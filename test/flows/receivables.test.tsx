import { screen, within } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import type { Account } from "test/api/accounts"
import { createJob, type JobScenario } from "test/api/jobs"
import { signUp } from "test/api/restaurants"
import { shiftJobTime } from "test/api/timeShift"
import { createVendor, type VendorWithUser } from "test/api/vendors"
import { openAsCoordinator } from "test/coordinatorSteps"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"
import { fetchJob } from "test/vendorSteps"

const MISSING_ADDRESS = "Your invoices don't show your address yet."

function openInvoices({ vendorUser }: { vendorUser: Account }) {
  return renderTab(vendorUser, "Invoices")
}

async function createJobWithNotice(): Promise<JobScenario> {
  const scenario = await createJob({ stage: "invoice_approved" })
  const { job, approver } = scenario
  await approver.api.post(`/jobs/${job.id}/payment/notice`, {
    invoiceId: job.invoices[0]?.id,
    reference: "Check 4512",
  })
  return scenario
}

function fetchVendor({ vendor, vendorUser }: VendorWithUser) {
  return vendorUser.api.get(`/vendors/${vendor.id}`)
}

function buildOwedTotal(currency: string, total: string): Schemas["OwedTotal"] {
  return {
    currency,
    total,
    invoiceCount: 1,
    notDueTotal: total,
    recentlyOverdueTotal: "0.00",
    longOverdueTotal: "0.00",
    unapprovedCount: 0,
    unapprovedTotal: "0.00",
  }
}

describe("To send", () => {
  test("a completed job opens the invoice editor", async () => {
    await openInvoices(await createJob({ stage: "completed" }))

    await pressText("See invoices to send")
    await pressText("Juniper Kitchen")

    expect(await screen.findByText("Send invoice · $500.00")).toBeOnTheScreen()
  })

  test("a disputed invoice asks for a revision", async () => {
    await openInvoices(await createJob({ stage: "disputed" }))

    await pressText("To send")

    expect(
      await screen.findByText("Disputed: send a revision")
    ).toBeOnTheScreen()
  })
})

describe("Owed to you", () => {
  test("an unapproved invoice is marked", async () => {
    await openInvoices(await createJob({ stage: "invoiced" }))

    expect(
      await screen.findByText(/^Due .* · Awaiting approval$/)
    ).toBeOnTheScreen()
  })

  test("an invoice that is 38 days overdue counts as over 30 days", async () => {
    const scenario = await createJob({ stage: "invoice_approved" })
    await shiftJobTime(scenario.job.id, (30 + 38) * 24)

    await openInvoices(scenario)

    await screen.findByText("Over 30 days")
    expect(screen.root).toHaveTextContent(/Over 30 days\$500\.00/)
  })

  test("each currency has its own total", async () => {
    const scenario = await createJob({ stage: "invoiced" })
    const owed = [
      buildOwedTotal("USD", "500.00"),
      buildOwedTotal("CAD", "80.00"),
    ]
    network.interceptRequests("GET /receivables", async () =>
      Response.json({ toSendCount: 0, owed, recentlyPaid: [] })
    )

    await openInvoices(scenario)

    expect(await screen.findAllByText(/^(USD|CAD) · 1 invoice$/)).toHaveLength(
      2
    )
  })

  test("Received records the payment with the notice's reference", async () => {
    const scenario = await createJobWithNotice()
    await openInvoices(scenario)

    await pressText("Received")
    await within(await screen.findByTestId("sheet")).findByText("Check 4512")
    await pressText("I received $500.00")

    await screen.findByText("Nobody owes you")
    expect((await fetchJob(scenario)).invoices).toMatchObject([
      { status: "paid", paymentRef: "Check 4512" },
    ])
  })

  test("a payment that never arrived is due again", async () => {
    await openInvoices(await createJobWithNotice())

    await pressText("Received")
    await pressText("It never arrived")
    await fillFields({ Reason: "Nothing in the mail." })
    await pressText("Tell the restaurant")

    expect(await screen.findByText(/^Due /)).toBeOnTheScreen()
  })

  test("a payment without a notice is recorded from its invoice", async () => {
    const app = await openInvoices(
      await createJob({ stage: "invoice_approved" })
    )

    await pressText("Juniper Kitchen")
    await pressText("Record a payment")
    await fillFields({ "Check number or transfer reference": "Wire 77" })
    await pressText("Mark as paid")
    await screen.findByText("Payment recorded.")
    app.goBack()

    expect(await screen.findByText("Nobody owes you")).toBeOnTheScreen()
  })

  test("Retry loads both the rows and the total", async () => {
    const scenario = await createJob({ stage: "invoice_approved" })
    network.holdSockets()
    const stopFailing = network.failRequests(/^GET \/(invoices|receivables)/)
    await openInvoices(scenario)
    await screen.findByText("Retry")
    stopFailing()

    await pressText("Retry")

    expect(await screen.findByText("1 invoice")).toBeOnTheScreen()
  })
})

describe("Paid", () => {
  test("a payment counts toward the last 30 days", async () => {
    await openInvoices(await createJob({ stage: "paid" }))

    await pressText("Paid")

    expect(
      await screen.findByText("1 invoice · Last 30 days")
    ).toBeOnTheScreen()
  })

  test("a waived invoice shows no amount", async () => {
    const scenario = await createJob({ stage: "disputed" })
    await scenario.coordinator.api.post(
      `/jobs/${scenario.job.id}/payment/waiver`,
      {
        note: "Covered by the guarantee.",
      }
    )
    await openInvoices(scenario)

    await pressText("Paid")

    await screen.findByText("Closed, no charge")
    expect(screen.queryAllByText("$500.00").length).toBe(0)
  })
})

describe("business details", () => {
  test("saving an address removes the notice from Invoices", async () => {
    await openInvoices(await createVendor())
    await screen.findByText(MISSING_ADDRESS)

    await pressText("Add business details")
    await fillFields({ "Billing address": "48 Van Dam Street" })
    await pressText("Save")

    await screen.findByText("Nobody owes you")
    await waitUntilRemoved(MISSING_ADDRESS)
  })

  test("the office sets custom terms", async () => {
    const scenario = await createVendor()
    await renderApp({ account: scenario.vendorUser, route: "BusinessDetails" })

    await fillFields({ "Days to pay": "21" })
    await pressText("Save")

    await screen.findByText("Business details saved")
    expect(await fetchVendor(scenario)).toMatchObject({ paymentTermsDays: 21 })
  })

  test("terms over a year are rejected", async () => {
    const { vendorUser } = await createVendor()
    await renderApp({ account: vendorUser, route: "BusinessDetails" })

    await fillFields({ "Days to pay": "366" })
    await pressText("Save")

    expect(await screen.findByText("Enter 365 or less.")).toBeOnTheScreen()
  })

  test("a coordinator makes a vendor's invoices due on receipt", async () => {
    const scenario = await createVendor()
    await openAsCoordinator("EditVendor", { vendorId: scenario.vendor.id })

    await pressText("On receipt")
    await pressText("Save")

    await waitUntilRemoved("On receipt")
    expect(await fetchVendor(scenario)).toMatchObject({ paymentTermsDays: 0 })
  })

  test("an owner saves the restaurant's tax ID", async () => {
    const owner = await signUp()
    await renderApp({ account: owner, route: "Organisation" })

    await fillFields({ "Tax ID (optional)": " 12-3456789 " })
    await pressText("Save")

    await screen.findByText("Changes saved")
    expect(await owner.api.get("/organisation")).toMatchObject({
      taxId: "12-3456789",
    })
  })
})
