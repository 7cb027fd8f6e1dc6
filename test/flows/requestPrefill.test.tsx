import { screen } from "@testing-library/react-native"
import { signInAsRole } from "test/api/accounts"
import { getCategory } from "test/api/categories"
import { createJob } from "test/api/jobs"
import { uploadPhoto } from "test/api/photos"
import {
  createEquipment,
  createLocation,
  createRestaurant,
} from "test/api/restaurants"
import { pressText } from "test/interactions"
import { renderApp } from "test/renderApp"
import {
  addPhotos,
  listJobs,
  sendRequest,
  typeDescription,
  waitUntilRequestIsSent,
} from "test/requestSteps"

async function createWalkIn() {
  const restaurant = await createRestaurant()
  const categoryId = (await getCategory("walk-in-cooler-repair")).id
  const equipment = await createEquipment(restaurant, {
    label: "Basement walk-in",
    categoryId,
  })
  return {
    ...restaurant,
    equipment,
    link: `pilotlight://equipment/${equipment.id}/request`,
  }
}

test("from a label, a chip and Send create a request", async () => {
  const { requester, equipment, link } = await createWalkIn()
  const app = await renderApp({ account: requester })
  app.device.receiveLink(link)

  await pressText("Not cold")
  await pressText("Send request · Emergency")

  await waitUntilRequestIsSent()
  expect(await listJobs(requester)).toMatchObject([
    {
      equipmentId: equipment.id,
      description: "Not cold enough.",
      urgency: "emergency",
    },
  ])
})

test("a past job prefills a new request", async () => {
  const { job, requester } = await createJob({ stage: "cancelled" })

  await renderApp({
    account: requester,
    route: "RequestService",
    params: { sourceJobId: job.id },
  })

  expect(await screen.findByDisplayValue(job.description)).toBeOnTheScreen()
})

test("a coordinator sends a request on behalf of an organisation", async () => {
  const { requester, location } = await createWalkIn()
  const account = await signInAsRole("coordinator")
  await renderApp({
    account,
    route: "RequestService",
    params: { orgId: location.orgId },
  })
  await screen.findByText("Your equipment")
  await pressText("Basement walk-in")
  await pressText("Iced up")

  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([
    { equipmentLabel: "Basement walk-in" },
  ])
})

test("another member corrects an unassigned request and keeps its photo", async () => {
  const restaurant = await createRestaurant()
  const photo = await uploadPhoto(restaurant.requester)
  const { job, approver } = await createJob({
    restaurant,
    stage: "submitted",
    request: { photoIds: [photo.id] },
  })
  const app = await renderApp({
    account: approver,
    route: "EditRequest",
    params: { jobId: job.id },
  })
  await typeDescription("It's the hand sink, not the prep sink.")
  await addPhotos(app.device, 1, { totalCount: 2 })

  await pressText("Save")

  await screen.findByText("Request updated")
  expect(await listJobs(approver)).toMatchObject([
    { description: "It's the hand sink, not the prep sink.", photoCount: 2 },
  ])
})

test("an assigned request can't be saved", async () => {
  const { job, requester } = await createJob({ stage: "assigned" })

  await renderApp({
    account: requester,
    route: "EditRequest",
    params: { jobId: job.id },
  })

  await screen.findByText(/can't be edited anymore/)
  expect(screen.getByLabelText("Save")).toBeDisabled()
})

test("the label of an archived location opens no request", async () => {
  const walkIn = await createWalkIn()
  await createLocation(walkIn, "Uptown")
  await walkIn.approver.api.patch(`/locations/${walkIn.location.id}`, {
    isArchived: true,
  })
  const app = await renderApp({ account: walkIn.requester })

  app.device.receiveLink(walkIn.link)

  expect(await screen.findByText("Downtown is archived")).toBeOnTheScreen()
})
