import { describeJobEvent } from "utils/jobEvents"

const CONTEXT = { user: { id: "user", role: "approver" }, timeZone: "UTC" }

test.each([
  [true, "Repair quote sent"],
  [false, "New price sent"],
])(
  "a change order with isRepairQuote %s reads %s",
  (isRepairQuote, expected) => {
    const event = { kind: "change_order_submitted", isRepairQuote }

    expect(describeJobEvent(event, CONTEXT)).toBe(expected)
  }
)
