import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { addCard } from "test/api/cards"
import {
  createInvoices,
  fetchJobStatuses,
  reviseInvoice,
} from "test/api/invoiceBatches"
import { advanceJob, createJob } from "test/api/jobs"
import { createBookkeeper, createManager } from "test/api/members"
import { pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

const DECISION_REQUEST = /^POST \/jobs\/.+\/invoice\/decision$/
const LIST_REQUEST = "GET /invoices"
const OPEN_LABEL = "Approve 2 · $300.00"
const CONFIRM_LABEL = "Approve $300.00"
const SUCCESS_TITLE = "2 invoices approved · $300.00"

function createMatchingInvoices(totals = ["100.00", "200.00"]) {
  return createInvoices({ stage: "invoiced", totals })
}

function addInvoice(scenario, options) {
  return createJob({
    stage: "invoiced",
    restaurant: scenario,
    vendor: scenario,
    ...options,
  })
}

function openList(account) {
  return renderApp({ account, route: "InvoiceApproval" })
}

async function openConfirmation() {
  const scenarios = await createMatchingInvoices()
  const app = await openList(scenarios[0].approver)
  await pressText(OPEN_LABEL)
  await screen.findByText(CONFIRM_LABEL)
  return { app, scenarios }
}

/** Starts the batch, and resolves to the function that releases its first request. */
async function startHeldBatch() {
  const releaseRequests = network.holdRequests(DECISION_REQUEST)
  await pressText(CONFIRM_LABEL)
  await waitFor(() => expect(network.countRequests(DECISION_REQUEST)).toBe(1))
  return releaseRequests
}

/** Waits for each row in turn, so that one timeout covers one request. */
async function waitForResults(resultText, rowCount) {
  for (let index = 0; index < rowCount; index++) {
    await waitFor(() =>
      expect(screen.queryAllByText(resultText).length).toBeGreaterThan(index)
    )
  }
}

test("twenty invoices are approved in three taps from Home, and paid in three more", async () => {
  const scenarios = await createMatchingInvoices(Array(20).fill("100.10"))
  await addCard(scenarios[0].approver)
  await renderApp({ account: scenarios[0].approver })
  const approvalTaps = [
    "Invoices to approve",
    "Approve 20 · $2,002.00",
    "Approve $2,002.00",
  ]
  const paymentTaps = ["Pay vendors", "Pay $2,002.00", "Pay $2,002.00"]

  for (const label of approvalTaps) await pressText(label)
  await waitForResults("Approved", 20)
  for (const label of paymentTaps) await pressText(label)
  await waitForResults("Paid", 20)

  await screen.findByText("20 invoices paid · $2,002.00")
  expect(await fetchJobStatuses(scenarios)).toEqual(Array(20).fill("paid"))
}, 180_000)

describe("the list", () => {
  let scenario

  beforeAll(async () => {
    scenario = (await createMatchingInvoices())[0]
    await addInvoice(scenario, { quoteTotal: "500.00", invoiceTotal: "600.00" })
  })

  test("gives the reason for an invoice to check, and leaves it unselected", async () => {
    await openList(scenario.approver)

    expect(await screen.findByText("20% over the quote")).toBeOnTheScreen()
    expect(screen.getByText(OPEN_LABEL)).toBeOnTheScreen()
  })

  test("opens the job of a row", async () => {
    await openList(scenario.approver)

    await pressText("$100.00")

    expect(await screen.findByText("Approve $100.00")).toBeOnTheScreen()
  })

  test("subtracts an unchecked invoice from the amount", async () => {
    await openList(scenario.approver)

    fireEvent.press(await screen.findByRole("checkbox", { name: /\$100\.00/ }))

    expect(await screen.findByText("Approve 1 · $200.00")).toBeOnTheScreen()
  })

  test("disables Approve after Clear", async () => {
    await openList(scenario.approver)

    await pressText("Clear")

    expect(screen.getByLabelText("Select invoices to approve")).toBeDisabled()
  })

  test("leaves out an invoice above a manager's limit", async () => {
    await openList(await createManager(scenario, { spendingLimit: "150" }))

    expect(await screen.findByText("Approve 1 · $100.00")).toBeOnTheScreen()
  })

  test("selects the invoices of every page", async () => {
    network.limitPageSize(LIST_REQUEST, 1)

    await openList(scenario.approver)

    expect(await screen.findByText(OPEN_LABEL)).toBeOnTheScreen()
  })

  test("disables Approve while offline", async () => {
    await openList(scenario.approver)
    await screen.findByText(OPEN_LABEL)

    network.goOffline()

    await waitFor(() =>
      expect(screen.getByLabelText(OPEN_LABEL)).toBeDisabled()
    )
  })

  test("opens from Payments", async () => {
    await renderTab(scenario.approver, "Payments")

    await pressText("3 invoices to approve")

    expect(await screen.findByText(OPEN_LABEL)).toBeOnTheScreen()
  })

  test("is not offered to a bookkeeper", async () => {
    await renderTab(await createBookkeeper(scenario), "Payments")

    await screen.findByText("Nothing to pay")

    expect(screen.queryByText(/to approve/)).toBeNull()
  })
})

describe("while the confirmation is open", () => {
  test("a revised invoice is left out of the amount", async () => {
    const { scenarios } = await openConfirmation()

    await reviseInvoice(scenarios[1], "190.00")
    await pressText("Approve $100.00")

    await screen.findByText("1 invoice approved · $100.00")
    expect(await fetchJobStatuses(scenarios)).toEqual([
      "invoice_approved",
      "invoiced",
    ])
  })

  test("a new invoice is listed, but not selected", async () => {
    const { scenarios } = await openConfirmation()

    await addInvoice(scenarios[0])

    await screen.findByText("Just arrived")
    expect(screen.getByText(OPEN_LABEL)).toBeOnTheScreen()
    expect(screen.getByText(CONFIRM_LABEL)).toBeOnTheScreen()
  })
})

describe("a running batch", () => {
  test("shows its progress", async () => {
    await openConfirmation()

    await startHeldBatch()

    expect(screen.getByText("Approving 1 of 2")).toBeOnTheScreen()
  })

  test.each([
    [
      "revised",
      (scenario) => reviseInvoice(scenario, "90.00"),
      "The vendor has sent a new invoice. Review that one.",
    ],
    [
      "disputed",
      (scenario) => advanceJob(scenario, "disputed"),
      "Something changed. Check this one first.",
    ],
    [
      "approved",
      (scenario) => advanceJob(scenario, "invoice_approved"),
      "Someone already took care of this one.",
    ],
  ])(
    "skips an invoice that was just %s",
    async (_change, changeInvoice, expectedReason) => {
      const { scenarios } = await openConfirmation()
      const releaseRequests = await startHeldBatch()

      await changeInvoice(scenarios[0])
      releaseRequests()

      await screen.findByText("1 of 2 approved · $200.00")
      expect(screen.getByText(expectedReason)).toBeOnTheScreen()
    }
  )

  test("ends after the current invoice on Stop", async () => {
    await openConfirmation()
    const releaseRequests = await startHeldBatch()

    await pressText("Stop")
    releaseRequests()

    await screen.findByText("Not approved")
    expect(network.countRequests(DECISION_REQUEST)).toBe(1)
  })

  test("ignores a second tap", async () => {
    await openConfirmation()
    const confirmButton = screen.getByText(CONFIRM_LABEL)

    fireEvent.press(confirmButton)
    fireEvent.press(confirmButton)

    await screen.findByText(SUCCESS_TITLE)
    expect(network.countRequests(DECISION_REQUEST)).toBe(2)
  })

  test("completes on a retry after a lost response", async () => {
    await openConfirmation()
    network.loseNextResponse(DECISION_REQUEST)
    await pressText(CONFIRM_LABEL)

    await pressText("Try again · $300.00")

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen()
  })

  test("empties the list when it ends", async () => {
    await openConfirmation()

    await pressText(CONFIRM_LABEL)
    await pressText("Done")

    expect(await screen.findByText("Nothing to approve")).toBeOnTheScreen()
  })
})
