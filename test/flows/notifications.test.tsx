import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { containerRef } from "navigation/containerRef"
import type { NotificationSettings } from "services/api/notifications"
import type { Account } from "test/api/accounts"
import { advanceJob, createJob } from "test/api/jobs"
import { sendMessage } from "test/api/messages"
import { createRestaurant } from "test/api/restaurants"
import { createFakeDevice } from "test/fakeDevice"
import { pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

async function renderConnectedApp(account: Account) {
  const app = await renderApp({ account })
  await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
  return app
}

test("acceptance check 5: the vendor is notified immediately that its quote was approved", async () => {
  const scenario = await createJob({ stage: "quoted", quoteTotal: "900.00" })
  await renderConnectedApp(scenario.vendorUser)

  await advanceJob(scenario, "quote_approved")

  expect(await screen.findByText("Quote approved: $900.00")).toBeOnTheScreen()
})

test("a tap on a message's banner opens the chat", async () => {
  const { job, requester, vendorUser } = await createJob({ stage: "assigned" })
  await renderConnectedApp(requester)
  await sendMessage(vendorUser, job.id, { text: "On the way." })

  await pressText("Message from Marcus Reed")

  expect(await screen.findByLabelText("Send message")).toBeOnTheScreen()
})

test("a push that arrives in the foreground shows as a banner", async () => {
  const { requester } = await createRestaurant()
  const app = await renderApp({ account: requester })

  app.device.receivePush({ title: "Pick a visit time", body: "Plumbing" })

  expect(screen.getByText("Pick a visit time")).toBeOnTheScreen()
})

test.each([
  ["kind=vendor_suggestion_linked&topic=jobs", "MyVendors"],
  ["kind=plan_request_declined&topic=maintenance", "Maintenance"],
  ["kind=unknown&topic=jobs", "Notifications"],
])("a push link with %s opens %s", async (query, routeName) => {
  const { approver } = await createRestaurant()
  const { device } = await renderApp({ account: approver })

  device.receiveLink(`pilotlight://notifications?${query}`)

  await waitFor(() =>
    expect(containerRef.getCurrentRoute()?.name).toBe(routeName)
  )
})

test("without push, the bell still counts and lists notifications", async () => {
  const { approver } = await createJob({ stage: "quoted" })
  const device = createFakeDevice()
  device.push.getToken.mockResolvedValue(null)
  await renderApp({ account: approver, device })

  await pressLabel("Notifications, 2 new")

  expect(await screen.findByText("Quote to approve: $500.00")).toBeOnTheScreen()
})

test("Mark all read leaves nothing unread", async () => {
  const { approver } = await createJob({ stage: "quoted" })
  await renderApp({ account: approver, route: "Notifications" })
  await screen.findAllByLabelText(/^Unread/)

  await pressText("Mark all read")

  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0)
  )
})

test("a toggle is saved on the server", async () => {
  const { approver } = await createRestaurant()
  await renderApp({ account: approver, route: "NotificationSettings" })

  fireEvent(
    await screen.findByLabelText("Quotes: E-mail"),
    "valueChange",
    false
  )

  await waitFor(async () => {
    const { preferences } = await approver.api.get<NotificationSettings>(
      "/me/notification-settings"
    )
    expect(preferences).toContainEqual({
      topic: "quotes",
      channel: "email",
      isEnabled: false,
    })
  })
})

test("a toggle that fails to save reverts and shows a toast", async () => {
  const { approver } = await createRestaurant()
  await renderApp({ account: approver, route: "NotificationSettings" })
  network.failRequests("POST /me/notification-settings")

  fireEvent(
    await screen.findByLabelText("Quotes: E-mail"),
    "valueChange",
    false
  )

  await screen.findByText(/went wrong on our side/)
  // `toBeChecked` does not support Android's native switch.
  const toggle = screen.UNSAFE_getByProps({
    accessibilityLabel: "Quotes: E-mail",
  })
  await waitFor(() => expect(toggle.props.value).toBe(true))
})
