import { screen, waitFor } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { createLongInvoices } from "test/api/longInvoices"
import { createManager } from "test/api/members"
import { shiftJobTime, shiftJobToLastMonth } from "test/api/timeShift"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { renderApp, renderTab } from "test/renderApp"

const ACCOUNTS_PATH = "/organisation/ledger-accounts"

async function createLastMonthJob(options = {}) {
  const scenario = await createJob({ stage: "invoice_approved", ...options })
  await shiftJobToLastMonth(scenario.job.id)
  return scenario
}

function openExport(account) {
  return renderApp({ account, route: "InvoiceExport" })
}

async function shareFile({ device }) {
  await pressText("Share file")
  return (await device.waitForSharedFile()).content.text()
}

describe("exporting invoices", () => {
  let scenario

  beforeAll(async () => {
    scenario = await createLastMonthJob()
    const { job: olderJob } = await createJob({
      stage: "invoice_approved",
      restaurant: scenario,
      vendor: scenario,
    })
    // On the device's first day of a month, the location can still be in the last one.
    await shiftJobTime(olderJob.id, 100 * 24)
  })

  test("Payments opens the export with last month's count and total", async () => {
    await renderTab(scenario.approver, "Payments")

    await pressLabel("Export")

    expect(
      await screen.findByText("1 invoice approved in this period")
    ).toBeOnTheScreen()
  })

  test("the chosen program is used again after a restart", async () => {
    const app = await openExport(scenario.approver)
    await pressText("Xero")
    await screen.findByText("Account codes")

    await app.restart()
    app.navigate("InvoiceExport")

    expect(await shareFile(app)).toMatch(/^\*ContactName/)
  })

  test("a vendor's office gets a spreadsheet with no choice of program", async () => {
    const app = await openExport(scenario.vendorUser)

    expect(await shareFile(app)).toContain(`PL-${scenario.job.jobNumber}`)
    expect(screen.queryByText("QuickBooks")).toBeNull()
  })

  test("a manager sees the accounts but cannot open them", async () => {
    await openExport(await createManager(scenario))

    await pressText("QuickBooks")

    await screen.findByText("Repairs & Maintenance")
    expect(screen.queryByRole("button", { name: /^Accounts/ })).toBeNull()
  })
})

test("a period without invoices has no file to share", async () => {
  await openExport((await createJob()).approver)

  await screen.findByText("No invoices in this period")

  expect(screen.getByRole("button", { name: "Share file" })).toBeDisabled()
})

test("a period past the row limit is shared as files of whole invoices", async () => {
  const { approver } = await createLongInvoices()
  const { device } = await openExport(approver)
  await pressText("Xero")

  await pressText("Share file 1 of 2")
  await pressText("Share file 2 of 2")

  const { calls } = jest.mocked(device.sharing.shareFile).mock
  await waitFor(() => expect(calls).toHaveLength(2))
  const texts = await Promise.all(calls.map(([file]) => file.content.text()))
  expect(texts.map((text) => text.match(/Gasket/g)?.length)).toEqual([400, 100])
})

describe("accounts", () => {
  async function openAccounts() {
    const { approver } = await createLastMonthJob()
    const app = await openExport(approver)
    await pressText("QuickBooks")
    await pressText("Repairs & Maintenance")
    return { app, approver }
  }

  test("a category's saved account is in the next file", async () => {
    const { app } = await openAccounts()

    await fillFields({ Plumbing: "Building Repairs" })
    await pressText("Save")

    await screen.findByText("Accounts saved")
    expect(await shareFile(app)).toContain(",Building Repairs,")
  })

  test("an account that someone else changed shows the conflict", async () => {
    const { approver } = await openAccounts()
    await fillFields({ "Hoods and grease": "Hood Cleaning" })
    await approver.api.patch(ACCOUNTS_PATH, { hoodsAndGrease: "Janitorial" })

    await pressText("Save")

    expect(await screen.findByText(/changed.*Janitorial/)).toBeOnTheScreen()
  })
})

describe("not yet approved", () => {
  let scenario

  beforeAll(async () => {
    scenario = await createLastMonthJob({
      stage: "invoiced",
      invoiceTotal: "650.00",
    })
  })

  test("last month's finished work is listed at its quoted amount", async () => {
    await openExport(scenario.approver)

    await pressText("Not yet approved")

    await screen.findByText("1 finished job, as quoted")
    expect(screen.getAllByText("$500.00")).toHaveLength(2)
  })

  test("the list is shared as a CSV file", async () => {
    const app = await renderApp({
      account: scenario.approver,
      route: "Accruals",
    })

    expect(await shareFile(app)).toContain(scenario.vendor.name)
  })
})
