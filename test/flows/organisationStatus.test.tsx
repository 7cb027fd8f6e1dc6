import { fireEvent, screen } from "@testing-library/react-native"
import { signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { closeRestaurant, signUp } from "test/api/restaurants"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { findSheet, openJob } from "test/jobDetailSteps"
import { renderApp } from "test/renderApp"

test("a coordinator suspends an organisation", async () => {
  const { user } = await signUp()
  await renderApp({
    account: await signInAsRole("coordinator"),
    route: "OrganisationDetail",
    params: { orgId: user.orgId },
  })

  await pressText("Suspend this restaurant")
  await pressText("Suspend")

  expect(await screen.findByText("Suspended")).toBeOnTheScreen()
})

test("Home reports a suspension", async () => {
  const account = await signUp()
  const coordinator = await signInAsRole("coordinator")
  await coordinator.api.post(`/organisations/${account.user.orgId}/suspension`)

  await renderApp({ account })

  expect(await screen.findByText("This account is suspended")).toBeOnTheScreen()
})

test("a suspension replaces the request form", async () => {
  const account = await signUp()
  const coordinator = await signInAsRole("coordinator")
  await coordinator.api.post(`/organisations/${account.user.orgId}/suspension`)
  await renderApp({ account })
  await screen.findByText("This account is suspended")

  await pressText("What needs fixing?")

  await screen.findByLabelText("Back")
  expect(screen.getByText("This account is suspended")).toBeOnTheScreen()
})

test("account deletion names what the last member owes", async () => {
  const { approver, requester } = await createJob({ stage: "invoiced" })
  await approver.api.delete(`/members/${requester.user.id}`)

  await renderApp({ account: approver, route: "AccountDeletion" })

  expect(
    await screen.findByText("Your restaurant still owes $500.00")
  ).toBeOnTheScreen()
})

test("a coordinator approves a closed organisation's invoice with a note", async () => {
  const scenario = await createJob({ stage: "invoiced" })
  await closeRestaurant(scenario)
  await openJob(scenario, scenario.coordinator)
  await pressLabel("Approve $500.00")
  const sheet = await findSheet("Approve this invoice?")

  fireEvent.changeText(sheet.getByLabelText("Note (required)"), "Owner agreed")
  fireEvent.press(sheet.getByLabelText("Approve $500.00"))

  await waitUntilRemoved("Approve this invoice?")
  expect(
    await scenario.coordinator.api.get(`/jobs/${scenario.job.id}`)
  ).toMatchObject({
    status: "invoice_approved",
    invoices: [{ approvalNote: "Owner agreed" }],
  })
})
