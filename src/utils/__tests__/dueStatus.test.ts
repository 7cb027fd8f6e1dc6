import { describeDueStatus } from "../dueStatus"

const TIME_ZONE = "America/New_York"

// January 9 in New York, and January 10 in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T02:00:00Z") }))
afterEach(() => jest.useRealTimers())

test.each([
  ["2027-02-03", "Due Feb 3", "neutral"],
  ["2028-01-03", "Due Jan 3, 2028", "neutral"],
  ["2027-01-09", "Due today", "neutral"],
  ["2027-01-08", "1 day overdue", "accent"],
  ["2027-01-05", "4 days overdue", "accent"],
])("an invoice due on %s reads %s", (dueOn, text, tone) => {
  expect(describeDueStatus({ dueOn }, TIME_ZONE)).toEqual({ text, tone })
})

test.each([
  ["Check 4512", "Check 4512 sent Jan 6"],
  ["4512", "Payment 4512 sent Jan 6"],
])(
  "a notice with the reference %s replaces the due date",
  (reference, text) => {
    const paymentNotice = { reference, sentAt: "2027-01-07T01:00:00Z" }

    expect(
      describeDueStatus({ dueOn: "2027-01-05", paymentNotice }, TIME_ZONE)
    ).toEqual({ text, tone: "info" })
  }
)
