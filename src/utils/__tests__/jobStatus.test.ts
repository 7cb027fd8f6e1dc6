import { describeJobStatus } from "utils/jobStatus"

const QUOTED_JOB = {
  status: "quoted",
  nextStep: "approve_quote",
}

test("a quoted job's status prompts the user whom it waits for", () => {
  expect(describeJobStatus({ ...QUOTED_JOB, isWaitingForMe: true })).toEqual({
    title: "Quote ready",
    detail: "Waiting for your approval",
    tone: "warning",
  })
})

test("a quoted job's status shows any other user what it waits for", () => {
  expect(
    describeJobStatus({ ...QUOTED_JOB, isWaitingForMe: false })
  ).toMatchObject({
    detail: "Waiting for approval",
    tone: "info",
  })
})

test("a waived job is not described as paid", () => {
  const job = { status: "paid", nextStep: "none", isNoCharge: true }

  expect(describeJobStatus(job).title).toBe("Closed, no charge")
})

test.each([
  [true, "Repair quote to approve"],
  [false, "New price to approve"],
])(
  "a change order with isRepairQuotePending %s is a %s",
  (isRepairQuotePending, expected) => {
    const job = {
      status: "in_progress",
      nextStep: "approve_change_order",
      isWaitingForMe: true,
      isRepairQuotePending,
    }

    expect(describeJobStatus(job).title).toBe(expected)
  }
)
