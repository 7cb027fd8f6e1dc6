import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native"
import {
  addCard,
  DECLINED_CARD_NUMBER,
  VALID_CARD_NUMBER,
} from "test/api/cards"
import { NO_GATEWAY_ERROR, scheduleGatewayTimeout } from "test/api/gateway"
import {
  createInvoices,
  fetchJobs,
  fetchJobStatuses,
} from "test/api/invoiceBatches"
import { advanceJob, createJob } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderTab } from "test/renderApp"

const PAYMENT_REQUEST = /^POST \/jobs\/.+\/payment$/
const NOTICE_REQUEST = /^POST \/jobs\/.+\/payment\/notice$/
const PAY_LABEL = "Pay $600.00"
const PAID_TITLE = "3 invoices paid · $600.00"
const SENT_TITLE = "3 invoices marked as sent · $600.00"
const REFERENCE_LABEL = "Check number or transfer reference"
const UNPAID = "invoice_approved"

function createPayableInvoices() {
  return createInvoices({
    stage: UNPAID,
    totals: ["100.00", "200.00", "300.00"],
  })
}

async function openVendorSheet(cardNumber = VALID_CARD_NUMBER) {
  const scenarios = await createPayableInvoices()
  await addCard(scenarios[0].approver, cardNumber)
  const app = await renderTab(scenarios[0].approver, "Payments")
  await pressText(PAY_LABEL)
  await screen.findByText("3 of 3 invoices")
  return { app, scenarios }
}

/** Pays the first invoice, leaves the second pending, and restarts the app. */
async function interruptPayment() {
  const { app, scenarios } = await openVendorSheet()
  await scheduleGatewayTimeout(scenarios[1], "after_charge")
  await pressText(PAY_LABEL)
  await screen.findByText(/^Payment pending on card/)
  await app.restart()
  app.navigate("Tabs", { screen: "Payments" })
  return scenarios
}

async function sendCheck(amount = "$600.00") {
  await fillFields({ [REFERENCE_LABEL]: "Check 4512" })
  await pressText(`I sent ${amount}`)
}

async function fetchReceiptAmounts([{ approver }]) {
  const { results } = await approver.api.get("/receipts")
  return results.map(({ amount }) => amount).sort()
}

describe("To pay", () => {
  let approver

  beforeAll(async () => {
    const [restaurant] = await createPayableInvoices()
    const { job } = await createJob({ stage: UNPAID, restaurant })
    await shiftJobTime(job.id, 40 * 24)
    approver = restaurant.approver
  })

  test("has one button for each vendor, the earliest due first", async () => {
    await renderTab(approver, "Payments")

    const labels = await screen.findAllByText(/^Pay \$/)

    expect(labels.map(({ props }) => props.children)).toEqual([
      "Pay $500.00",
      PAY_LABEL,
    ])
  })

  test("states the total and its overdue part", async () => {
    await renderTab(approver, "Payments")

    expect(await screen.findByText("$1,100.00")).toBeOnTheScreen()
    expect(screen.getByText("4 invoices · $500.00 overdue")).toBeOnTheScreen()
  })
})

describe("paying a vendor by card", () => {
  test("leaves an unchecked invoice unpaid", async () => {
    const { scenarios } = await openVendorSheet()

    fireEvent.press(screen.getByRole("checkbox", { name: /\$200\.00/ }))
    await pressText("Pay $400.00")

    await screen.findByText("2 invoices paid · $400.00")
    expect(await fetchJobStatuses(scenarios)).toEqual(["paid", UNPAID, "paid"])
  })

  test("does not select an invoice that is approved meanwhile", async () => {
    const {
      scenarios: [scenario],
    } = await openVendorSheet()

    await createJob({ stage: UNPAID, restaurant: scenario, vendor: scenario })

    await screen.findByText("3 of 4 invoices")
    expect(
      within(screen.getByTestId("sheet")).getByText(PAY_LABEL)
    ).toBeOnTheScreen()
  })

  test("stops at a declined card", async () => {
    await openVendorSheet(DECLINED_CARD_NUMBER)

    await pressText(PAY_LABEL)

    await screen.findByText("0 of 3 paid · $0.00")
    expect(screen.getByText("Card declined")).toBeOnTheScreen()
    expect(network.countRequests(PAYMENT_REQUEST)).toBe(1)
  })

  test("succeeds with a card that is added after a decline", async () => {
    const { app } = await openVendorSheet(DECLINED_CARD_NUMBER)
    await pressText(PAY_LABEL)

    await pressText("Pay another way")
    await pressText("Add a card")
    await app.device.enterCard(VALID_CARD_NUMBER)
    await screen.findByRole("radio", { name: /4242/, checked: true })
    await pressText(PAY_LABEL)

    expect(await screen.findByText(PAID_TITLE)).toBeOnTheScreen()
  })

  test("stops at an unknown outcome", async () => {
    const { scenarios } = await openVendorSheet()
    await scheduleGatewayTimeout(scenarios[1], "after_charge")

    await pressText(PAY_LABEL)

    await screen.findByText("1 of 3 paid · $100.00")
    expect(network.countRequests(PAYMENT_REQUEST)).toBe(2)
  })

  test("charges each invoice once on a retry after a lost response", async () => {
    const { scenarios } = await openVendorSheet()
    network.loseNextResponse(PAYMENT_REQUEST)
    await pressText(PAY_LABEL)

    await pressText("Try again · $600.00")

    await screen.findByText(PAID_TITLE)
    expect(await fetchReceiptAmounts(scenarios)).toEqual([
      "100.00",
      "200.00",
      "300.00",
    ])
  })

  test("charges each invoice once when it is repeated after a restart", async () => {
    const scenarios = await interruptPayment()

    await pressText("Pay $500.00")
    await screen.findByText("2 of 2 invoices")
    await pressText("Pay $500.00")

    await screen.findByText("2 invoices paid · $500.00")
    expect(await fetchReceiptAmounts(scenarios)).toEqual([
      "100.00",
      "200.00",
      "300.00",
    ])
  })

  test("skips an invoice that a colleague pays at the same time", async () => {
    const { scenarios } = await openVendorSheet()
    const releaseRequests = network.holdRequests(PAYMENT_REQUEST)
    await pressText(PAY_LABEL)

    await advanceJob(scenarios[1], "paid")
    releaseRequests()

    expect(await screen.findByText("2 of 3 paid · $400.00")).toBeOnTheScreen()
  })

  test("is disabled while offline", async () => {
    await openVendorSheet()
    await screen.findByLabelText(PAY_LABEL)

    network.goOffline()

    await waitFor(() => expect(screen.getByLabelText(PAY_LABEL)).toBeDisabled())
  })
})

describe("one check for a vendor", () => {
  test("is noted on each invoice", async () => {
    const { scenarios } = await openVendorSheet()

    await pressText("Check or transfer")
    await sendCheck()

    await screen.findByText(SENT_TITLE)
    const jobs = await fetchJobs(scenarios)
    expect(jobs.map((job) => job.invoices[0].paymentNotice.reference)).toEqual(
      Array(3).fill("Check 4512")
    )
  })

  test("is the only method without a gateway", async () => {
    network.failRequests("GET /cards", NO_GATEWAY_ERROR)

    await openVendorSheet()

    expect(screen.getByLabelText(REFERENCE_LABEL)).toBeOnTheScreen()
    expect(screen.queryByRole("tab", { name: "Card" })).toBeNull()
  })

  test("leaves out an invoice whose card payment is pending", async () => {
    await interruptPayment()

    await pressText("Pay $500.00")
    await pressText("Check or transfer")

    expect(await screen.findByText("I sent $300.00")).toBeOnTheScreen()
  })

  test("completes on a retry after a lost response", async () => {
    await openVendorSheet()
    network.loseNextResponse(NOTICE_REQUEST)
    await pressText("Check or transfer")
    await sendCheck()

    await pressText("Try again · $600.00")

    expect(await screen.findByText(SENT_TITLE)).toBeOnTheScreen()
  })

  test("keeps its reference when the sheet is closed", async () => {
    await openVendorSheet()
    await pressText("Check or transfer")
    await fillFields({ [REFERENCE_LABEL]: "Check 4512" })

    await pressLabel("Close")
    await pressText(PAY_LABEL)
    await pressText("Check or transfer")

    expect(await screen.findByDisplayValue("Check 4512")).toBeOnTheScreen()
  })
})

test("a withdrawn notice returns its invoice to the vendor's card", async () => {
  const { approver, job } = await createJob({ stage: UNPAID })
  await approver.api.post(`/jobs/${job.id}/payment/notice`, {
    invoiceId: job.invoices[0].id,
    reference: "Check 4512",
  })
  await renderTab(approver, "Payments")
  await screen.findByText(/^Check 4512 sent /)

  await pressText("Withdraw")
  await fillFields({ Reason: "The check was lost." })
  await pressText("Tell the vendor")

  expect(await screen.findByText("Pay $500.00")).toBeOnTheScreen()
})
