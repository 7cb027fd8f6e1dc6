import { fireEvent, screen } from "@testing-library/react-native"
import { getCategory } from "test/api/categories"
import {
  createEquipment,
  createLocation,
  createRestaurant,
} from "test/api/restaurants"
import { pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { REJECTION } from "test/requestPatterns"
import {
  addPhotos,
  listJobs,
  openRequest,
  sendRequest,
  typeDescription,
  waitUntilRequestIsSent,
} from "test/requestSteps"

const SEARCH_LABEL = "Search equipment or services"

test("acceptance check 2: a plumbing request with 2 photos is submitted", async () => {
  const { requester } = await createRestaurant()
  const app = await renderApp({ account: requester })
  await pressLabel("Request service")
  fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), "plumber")
  await pressText("Plumbing")
  await typeDescription("The prep sink leaks at the trap.")
  await addPhotos(app.device, 2)

  await sendRequest()

  expect(await screen.findByText("No quote yet")).toBeOnTheScreen()
  expect(screen.getByText(/Request sent/)).toBeOnTheScreen()
  app.navigate("Tabs", { screen: "Jobs" })
  expect(await screen.findByText("Finding a vendor")).toBeOnTheScreen()
  expect(await listJobs(requester)).toMatchObject([
    { status: "submitted", categoryName: "Plumbing", photoCount: 2 },
  ])
})

test("acceptance check 3: a seventh photo is blocked with a message", async () => {
  const { app } = await openRequest()
  await addPhotos(app.device, 6)

  await pressLabel("Add a photo")

  expect(
    await screen.findByText(/You can add up to 6 photos/)
  ).toBeOnTheScreen()
  expect(screen.queryByText("Take a photo")).toBeNull()
})

test("a double tap on Send creates one job", async () => {
  const { requester } = await openRequest()
  await pressText("Leaking")
  const sendButton = screen.getByText(/^Send request/)

  fireEvent.press(sendButton)
  fireEvent.press(sendButton)

  await waitUntilRequestIsSent()
  expect(await listJobs(requester)).toHaveLength(1)
})

test("a description under 10 characters shows a field error", async () => {
  await openRequest()
  await typeDescription("Leak      ")

  await pressText(/^Send request/)

  expect(
    await screen.findByText("Use at least 10 characters.")
  ).toBeOnTheScreen()
})

test("another chip replaces the first one's sentence and keeps typed text", async () => {
  await openRequest()
  await typeDescription("By the mop sink.")
  await pressText("Leaking")

  await pressText("Blocked")

  expect(
    await screen.findByDisplayValue("It's completely blocked. By the mop sink.")
  ).toBeOnTheScreen()
})

test("a denied camera permission shows a link to Settings", async () => {
  const { app } = await openRequest()
  app.device.permissions.requestPermission.mockResolvedValue(false)
  await pressLabel("Add a photo")
  await pressText("Take a photo")

  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen()
  await pressText("Open Settings")

  expect(app.device.permissions.openSettings).toHaveBeenCalled()
})

test("a request is sent without photos after the library was denied", async () => {
  const { app, requester } = await openRequest()
  app.device.permissions.requestPermission.mockResolvedValue(false)
  await pressText("Leaking")
  await pressLabel("Add a photo")
  await pressText("Choose from library")
  await pressText("Not now")

  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([{ photoCount: 0 }])
})

test("one tap on the safety question shows the advice and suggests an emergency", async () => {
  await openRequest("fryer-repair")

  await pressText("Gas smell, smoke, fire or shock?")

  expect(await screen.findByText(/get everyone out first/)).toBeOnTheScreen()
  expect(screen.getByText("Send request · Emergency")).toBeOnTheScreen()
  expect(screen.queryByText(/quick checks/)).toBeNull()
})

test("a typed gas smell keeps the photo picker and shows no advice unasked", async () => {
  await openRequest("fryer-repair")

  await typeDescription("Huele a gas")

  expect(await screen.findByText("Send request · Emergency")).toBeOnTheScreen()
  expect(screen.getByLabelText("Add a photo")).toBeOnTheScreen()
  expect(screen.queryByText(/get everyone out first/)).toBeNull()
})

test("a self-check that fixes the fault sends no request", async () => {
  const { requester } = await openRequest("fryer-repair")
  await pressText("3 quick checks could save a call-out")
  await pressText("Oil level")

  await pressText("That fixed it")

  expect(await screen.findByText(/No request was sent/)).toBeOnTheScreen()
  expect(await listJobs(requester)).toEqual([])
})

test("a category keyword finds the location's equipment", async () => {
  const restaurant = await createRestaurant()
  const categoryId = (await getCategory("undercounter-fridge-repair")).id
  await createEquipment(restaurant, { label: "Garde manger", categoryId })
  await createEquipment(restaurant, { label: "Prep sink" })
  await renderApp({ account: restaurant.requester, route: "RequestService" })
  await screen.findByText("Prep sink")

  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), "lowboy")

  expect(screen.getByText("Garde manger")).toBeOnTheScreen()
  expect(screen.queryByText("Prep sink")).toBeNull()
})

test("equipment that is added inline is attached to the request", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "RequestService" })
  fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), "fryer")
  await pressLabel("Add equipment")
  fireEvent.changeText(await screen.findByLabelText("Name"), "Right fryer")
  await pressText("Add and continue")
  await pressText("Not heating")

  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([
    { equipmentLabel: "Right fryer", categoryName: "Fryer repair" },
  ])
})

test("a search without a match offers Something else", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "RequestService" })
  fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), "xyzzy")

  await pressText("Something else")

  expect(await screen.findByLabelText("Description")).toBeOnTheScreen()
})

test("with several locations, the form starts at the location step", async () => {
  const restaurant = await createRestaurant()
  const { approver } = restaurant
  await createLocation(restaurant, "Uptown")
  const params = { categoryId: (await getCategory()).id }
  await renderApp({ account: approver, route: "RequestService", params })
  await pressText("Uptown")
  await pressText("Leaking")

  await sendRequest()

  expect(await listJobs(approver)).toMatchObject([{ locationName: "Uptown" }])
})

test("offline, an emergency shows that it is unsent and offers a call", async () => {
  const { app } = await openRequest()
  await pressText("Flooding")
  network.goOffline()

  await pressText("Send request · Emergency")

  expect(
    await screen.findByText("Nobody has received this yet")
  ).toBeOnTheScreen()
  await pressText("Call now")
  expect(app.device.links.openUrl).toHaveBeenCalledWith("tel:+12125550100")
})

test("a rejected request keeps its form and can be sent again", async () => {
  const { app, requester } = await openRequest()
  await pressText("Leaking")
  await addPhotos(app.device, 1)
  const stopFailing = network.failRequests("POST /jobs", REJECTION)
  await pressText(/^Send request/)
  await screen.findByText(REJECTION.message)
  stopFailing()

  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([
    { description: "It's leaking.", photoCount: 1 },
  ])
})
