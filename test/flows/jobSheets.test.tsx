import { screen, waitFor } from "@testing-library/react-native"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { addCard } from "test/api/cards"
import { createJob } from "test/api/jobs"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { openJob, submitReason } from "test/jobDetailSteps"
import { network } from "test/network"
import { SERVER_ERROR } from "test/requestPatterns"

async function openDeclineSheet() {
  const scenario = await createJob({ stage: "quoted" })
  await openJob(scenario, scenario.approver)
  await pressText("Decline")
  await screen.findByLabelText("Reason")
}

test("only the open action's sheet is mounted", async () => {
  await openDeclineSheet()

  expect(screen.UNSAFE_queryAllByType(ReasonSheet).length).toBe(1)
})

test("a reopened sheet has its unsent text", async () => {
  await openDeclineSheet()
  await fillFields({ Reason: "Over our budget" })
  await pressLabel("Close")

  await pressText("Decline")

  expect(await screen.findByLabelText("Reason")).toHaveDisplayValue(
    "Over our budget"
  )
})

test("a sheet keeps its text when its request fails", async () => {
  await openDeclineSheet()
  network.failRequests(/^POST .*\/quote\/decision$/)

  await submitReason("Over our budget", "Decline quote")
  await screen.findByText(SERVER_ERROR.message)

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Over our budget")
})

test("a reopened pay sheet repeats the idempotency key of an unknown outcome", async () => {
  const scenario = await createJob({ stage: "invoice_approved" })
  await addCard(scenario.approver)
  await openJob(scenario, scenario.approver)
  const keys = []
  network.interceptRequests(/^POST .*\/payment$/, async (request) => {
    keys.push((await request.json()).idempotencyKey)
    throw new TypeError("Network request failed")
  })
  await pressText("Pay $500.00")
  await screen.findByRole("radio", { name: /4242/ })
  await pressText("Pay $500.00")
  await screen.findByText("Try again · $500.00")
  await pressLabel("Close")

  await pressText("Pay $500.00")
  await pressText("Try again · $500.00")

  await waitFor(() => expect(keys).toEqual([expect.any(String), keys[0]]))
})
