import { screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { createRestaurant, signUp } from "test/api/restaurants"
import { openAsCoordinator } from "test/coordinatorSteps"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

const OWNER_TITLE = "Be ready for a bad night"

test("saving an emergency limit completes its step", async () => {
  const app = await renderApp({ account: await signUp() })
  await pressText("Set an emergency limit")

  await fillFields({ "Approve emergencies up to": "300" })
  await pressText("Save")
  await screen.findByText("Changes saved")
  app.navigate("Tabs", { screen: "Home" })

  expect(
    await screen.findByLabelText("Done: Set an emergency limit")
  ).toBeOnTheScreen()
})

test("saving a mobile number completes its step", async () => {
  const app = await renderApp({ account: await signUp() })
  await pressText("Add your mobile number")

  await fillFields({ "Phone (optional)": "212 555 0101" })
  await pressText("Save")
  await screen.findByText("Profile saved")
  app.navigate("Tabs", { screen: "Home" })

  expect(
    await screen.findByLabelText("Done: Add your mobile number")
  ).toBeOnTheScreen()
})

test("the list stays after the first job", async () => {
  const { approver } = await createJob()

  await renderApp({ account: approver })

  expect(await screen.findByText(OWNER_TITLE)).toBeOnTheScreen()
})

test("a dismissed list stays hidden after a restart", async () => {
  const app = await renderApp({ account: await signUp() })
  await pressLabel("Hide the setup list")

  await app.restart()

  await screen.findByText("No jobs yet")
  expect(screen.queryByText(OWNER_TITLE)).toBeNull()
})

test("Undo restores a dismissed list", async () => {
  await renderApp({ account: await signUp() })
  await pressLabel("Hide the setup list")

  await pressText("Undo")

  expect(await screen.findByText(OWNER_TITLE)).toBeOnTheScreen()
})

test("a requester's Home requests no steps", async () => {
  const { requester } = await createRestaurant()

  await renderApp({ account: requester })

  await screen.findByText("No jobs yet")
  expect(network.countRequests("GET /setup")).toBe(0)
})

test("a coordinator's first step opens the vendor form", async () => {
  // The tests share one installation, whose steps are all done.
  network.interceptRequests("GET /setup", async () =>
    Response.json({ steps: [{ name: "add_vendor", isDone: false }] })
  )
  await openAsCoordinator()

  await pressText("Add your first vendor")

  expect(await screen.findByText("New vendor")).toBeOnTheScreen()
})
