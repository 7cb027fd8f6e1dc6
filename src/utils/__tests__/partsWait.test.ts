import {
  describeBlockingPartsWait,
  describeConcurrentPartsWait,
  describePartsWait,
} from "utils/partsWait"

const TIME_ZONE = "America/New_York"

// Saturday, January 9 in New York, and already Sunday in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T03:00Z") }))
afterEach(() => jest.useRealTimers())

test.each([
  ["2027-01-05", "Waiting for parts that were due Jan 5"],
  ["2027-01-08", "Waiting for parts that were due yesterday"],
  ["2027-01-09", "Waiting for parts, expected today"],
  ["2027-01-10", "Waiting for parts, expected tomorrow"],
  ["2027-01-12", "Waiting for parts, expected Tuesday"],
  ["2027-01-15", "Waiting for parts, expected Friday"],
  ["2027-01-16", "Waiting for parts, expected Jan 16"],
])("parts expected on %s read: %s", (date, expectedSummary) => {
  expect(describePartsWait(date, TIME_ZONE).summary).toBe(expectedSummary)
})

test("a wait for parts does not replace a pending decision", () => {
  const job = { nextStep: "confirm_slot", partsExpectedOn: "2027-01-12" }

  expect(describeBlockingPartsWait(job, TIME_ZONE)).toBeUndefined()
})

test.each([
  ["2027-01-09", "Expected today"],
  ["2027-01-08", undefined],
])(
  "a booked return visit with parts for %s shows %s",
  (partsExpectedOn, expectedDetail) => {
    const job = { nextStep: "start_visit", partsExpectedOn }

    expect(describeConcurrentPartsWait(job, TIME_ZONE)?.detail).toBe(
      expectedDetail
    )
  }
)
