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
import { createJob } from "test/api/jobs"
import { pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

const PAYMENT_REQUEST = /^POST \/jobs\/.+\/payment$/
const PAY_LABEL = "Pay $500.00"
const RETRY_LABEL = "Try again · $500.00"
const PAID_TITLE = "$500.00 paid"
const UNKNOWN_TITLE = "We couldn't confirm the payment"

function openPayments({ approver }, segment = "toPay") {
  return renderTab(approver, "Payments", { segment })
}

async function openPaySheet(cardNumbers = [VALID_CARD_NUMBER]) {
  const scenario = await createJob({ stage: "invoice_approved" })
  for (const cardNumber of cardNumbers) {
    await addCard(scenario.approver, cardNumber)
  }
  const app = await openPayments(scenario)
  await pressText(PAY_LABEL)
  await screen.findByLabelText(PAY_LABEL)
  return { app, scenario }
}

async function fetchJobStatus({ approver, job }) {
  return (await approver.api.get(`/jobs/${job.id}`)).status
}

describe("paying", () => {
  test("acceptance check 8: a test card pays the invoice and a receipt is listed", async () => {
    const { scenario } = await openPaySheet()

    await pressText(PAY_LABEL)
    await pressText("Done")
    await pressText("See receipts")

    expect(await screen.findByText(/Visa ending 4242/)).toBeOnTheScreen()
    expect(await fetchJobStatus(scenario)).toBe("paid")
  })

  test("acceptance check 9: a declined card shows the provider's reason and leaves the invoice approved", async () => {
    const { scenario } = await openPaySheet([DECLINED_CARD_NUMBER])

    await pressText(PAY_LABEL)

    expect(await screen.findByText("Card declined")).toBeOnTheScreen()
    expect(await fetchJobStatus(scenario)).toBe("invoice_approved")
  })

  test("a card added after a decline is selected and pays", async () => {
    const { app } = await openPaySheet([DECLINED_CARD_NUMBER])
    await pressText(PAY_LABEL)
    await screen.findByText("Card declined")

    await pressText("Add a card")
    await app.device.enterCard(VALID_CARD_NUMBER)
    await screen.findByRole("radio", { name: /4242/, checked: true })
    await pressText(PAY_LABEL)

    expect(await screen.findByText(PAID_TITLE)).toBeOnTheScreen()
  })

  test("a payment made from the job leads to its receipt", async () => {
    const { approver, job, vendor } = await createJob({
      stage: "invoice_approved",
    })
    await addCard(approver)
    await renderApp({
      account: approver,
      route: "JobDetail",
      params: { jobId: job.id },
    })
    await pressText(PAY_LABEL)
    const sheet = within(await screen.findByTestId("sheet"))

    fireEvent.press(await sheet.findByText(PAY_LABEL))
    fireEvent.press(await sheet.findByText("View receipt"))

    expect(await screen.findByText(`Paid to ${vendor.name}`)).toBeOnTheScreen()
  })

  test("a double tap on Pay sends one payment", async () => {
    await openPaySheet()
    const payButton = await screen.findByLabelText(PAY_LABEL)

    fireEvent.press(payButton)
    fireEvent.press(payButton)
    await screen.findByText(PAID_TITLE)

    expect(network.countRequests(PAYMENT_REQUEST)).toBe(1)
  })

  test("a retry after a gateway timeout completes the payment", async () => {
    const { scenario } = await openPaySheet()
    await scheduleGatewayTimeout(scenario, "after_charge")
    await pressText(PAY_LABEL)

    await pressText(RETRY_LABEL)

    expect(await screen.findByText(PAID_TITLE)).toBeOnTheScreen()
  })

  test("a retry after an unknown outcome repeats the idempotency key", async () => {
    await openPaySheet()
    const keys = []
    network.interceptRequests(PAYMENT_REQUEST, async (request) => {
      keys.push((await request.json()).idempotencyKey)
      throw new TypeError("Network request failed")
    })
    await pressText(PAY_LABEL)

    await pressText(RETRY_LABEL)

    await waitFor(() => expect(keys).toEqual([expect.any(String), keys[0]]))
  })

  test("a payment whose response is lost shows as paid without a retry", async () => {
    await openPaySheet()
    network.loseNextResponse(PAYMENT_REQUEST)

    await pressText(PAY_LABEL)

    expect(await screen.findByText(PAID_TITLE)).toBeOnTheScreen()
  })

  test("Pay is disabled while offline", async () => {
    await openPaySheet()
    await screen.findByLabelText(PAY_LABEL)

    network.goOffline()

    await waitFor(() => expect(screen.getByLabelText(PAY_LABEL)).toBeDisabled())
  })

  test("a payment tapped as the connection drops is never sent later", async () => {
    const { app, scenario } = await openPaySheet()

    fireEvent.press(await screen.findByLabelText(PAY_LABEL))
    network.goOffline()
    await screen.findByText(UNKNOWN_TITLE)
    const requestCount = network.countRequests(PAYMENT_REQUEST)
    network.goOnline()
    await app.restart()
    app.navigate("Tabs", {
      screen: "Payments",
      params: { segment: "receipts" },
    })
    await screen.findByText("No receipts yet")

    expect(network.countRequests(PAYMENT_REQUEST)).toBe(requestCount)
    expect(await fetchJobStatus(scenario)).toBe("invoice_approved")
  })

  test("without a gateway the sheet shows the vendor's instructions", async () => {
    const scenario = await createJob({ stage: "invoice_approved" })
    const paymentInstructions = "Mail a check to PO Box 120."
    await scenario.coordinator.api.patch(`/vendors/${scenario.vendor.id}`, {
      paymentInstructions,
    })
    network.failRequests("GET /cards", NO_GATEWAY_ERROR)
    await openPayments(scenario)

    await pressText(PAY_LABEL)

    expect(await screen.findByText(paymentInstructions)).toBeOnTheScreen()
    expect(screen.queryByLabelText(PAY_LABEL)).toBeNull()
  })
})

describe("after a payment", () => {
  let scenario

  beforeAll(async () => {
    scenario = await createJob({ stage: "paid" })
    await createJob({ restaurant: scenario, vendor: scenario })
  })

  test("a receipt is shared as a PDF", async () => {
    const { device } = await openPayments(scenario, "receipts")

    await pressText(/Visa ending 4242/)
    await pressText("Share PDF")

    const file = await device.waitForSharedFile()
    expect(file.name).toBe(`receipt-${scenario.job.jobNumber}.pdf`)
    expect(await file.content.text()).toMatch(/^%PDF/)
  })

  test("spending is exported as a CSV file", async () => {
    const { device } = await openPayments(scenario, "spending")

    fireEvent.press(await screen.findByLabelText("Export"))
    await pressText("Share file")

    const file = await device.waitForSharedFile()
    expect(await file.content.text()).toContain(scenario.vendor.name)
  })

  test("a breakdown row opens only the jobs in its total", async () => {
    await openPayments(scenario, "spending")

    await pressText("Change")
    await pressText("Planned or unplanned")
    await pressText("Unplanned")

    expect(await screen.findByText("Paid")).toBeOnTheScreen()
    expect(screen.queryByText("Finding a vendor")).toBeNull()
  })

  test("a card is removed after confirmation", async () => {
    await renderApp({ account: scenario.approver, route: "Cards" })

    fireEvent.press(await screen.findByLabelText("Remove Visa ending 4242"))
    await pressText("Remove card")

    expect(await screen.findByText("No cards yet")).toBeOnTheScreen()
  })
})
