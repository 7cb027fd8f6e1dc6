import { describeDetailedStatus } from "../jobStatusText"

test("a pending card payment replaces the request to pay", () => {
  const job = {
    nextStep: "pay_invoice",
    waitsFor: "approver",
    deciders: [],
    invoices: [{ pendingPayment: { cardLast4: "4242" } }],
  }

  expect(describeDetailedStatus(job).title).toBe("Payment underway")
})

test("an invoice waits for a coordinator who can approve it", () => {
  const job = {
    nextStep: "approve_invoice",
    waitsFor: "approver",
    deciders: [],
    invoices: [{}],
    allowedActions: ["approve_invoice"],
  }

  expect(describeDetailedStatus(job).title).toBe("Invoice ready")
})
