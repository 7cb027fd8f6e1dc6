import { screen } from "@testing-library/react-native"
import { signInAsRole } from "../api/accounts"
import { getCategory } from "../api/categories"
import { createJob } from "../api/jobs"
import { createPlan, saveWoodFiredProfile } from "../api/maintenance"
import { uploadPhoto } from "../api/photos"
import { createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { fillFields, pressText } from "../interactions"
import { renderApp } from "../renderApp"
import { addPhotos } from "../requestSteps"

describe("the approval limit is lowered while its form is open", () => {
  let approver

  beforeEach(async () => {
    approver = (await createRestaurant({ approvalLimit: "100" })).approver
    await renderApp({ account: approver, route: "Organisation" })
    await screen.findByDisplayValue("100")
    await approver.api.patch("/organisation", { approvalLimit: "0" })
  })

  test("saving a new name keeps the lower limit", async () => {
    await fillFields({ "Restaurant name": "Juniper & Co" })

    await pressText("Save")

    await screen.findByText("Changes saved")
    expect(await approver.api.get("/organisation")).toMatchObject({
      name: "Juniper & Co",
      approvalLimit: "0.00",
    })
  })

  test("saving another limit shows the new one and keeps the input", async () => {
    await fillFields({ "Approval limit": "250" })

    await pressText("Save")

    expect(await screen.findByText(/changed this to “0”/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Approval limit")).toHaveDisplayValue("250")
  })

  test("saving again after the conflict succeeds", async () => {
    await fillFields({ "Approval limit": "250" })
    await pressText("Save")
    await screen.findByText(/changed this to “0”/)

    await pressText("Save")

    await screen.findByText("Changes saved")
    expect(await approver.api.get("/organisation")).toMatchObject({
      approvalLimit: "250.00",
    })
  })
})

describe("Edit request", () => {
  async function openEditRequest() {
    const { approver, requester, job } = await createJob()
    const { device } = await renderApp({
      account: approver,
      route: "EditRequest",
      params: { jobId: job.id },
    })
    await screen.findByDisplayValue(job.description)
    const photos = [await uploadPhoto(requester), await uploadPhoto(requester)]
    const photoIds = photos.map(({ id }) => id)
    return { requester, device, photoIds, path: `/jobs/${job.id}` }
  }

  test("new text keeps the photos that a colleague added", async () => {
    const { requester, photoIds, path } = await openEditRequest()
    await fillFields({ Description: "The back sink leaks as well." })
    await requester.api.patch(path, { photoIds })

    await pressText("Save")

    await screen.findByText("Request updated")
    expect(await requester.api.get(path)).toMatchObject({
      description: "The back sink leaks as well.",
      photos: photoIds.map((id) => ({ id })),
    })
  })

  test("photos that both users added are merged", async () => {
    const { requester, device, photoIds, path } = await openEditRequest()
    const description = "The cook's newer description."
    await addPhotos(device, 1)
    await requester.api.patch(path, { description, photoIds })

    await pressText("Save")
    await screen.findByText(/their changes and yours/)
    await pressText("Save")

    await screen.findByText("Request updated")
    const job = await requester.api.get(path)
    expect([job.description, job.photos.length]).toEqual([description, 3])
  })
})

test("a vendor's new phone keeps a rate card and instructions added meanwhile", async () => {
  const coordinator = await signInAsRole("coordinator")
  const { vendor, rateCard } = await createVendor()
  const path = `/vendors/${vendor.id}`
  await renderApp({
    account: coordinator,
    route: "EditVendor",
    params: { vendorId: vendor.id },
  })
  await fillFields({ "Phone (optional)": "212 555 0199" })
  const categoryId = (await getCategory("hood-cleaning")).id
  await coordinator.api.post("/rate-cards", { ...rateCard, categoryId })
  await coordinator.api.patch(path, { paymentInstructions: "Net 30" })

  await pressText("Save")

  await screen.findByText("Vendor saved")
  expect(await coordinator.api.get(path)).toMatchObject({
    phone: "212 555 0199",
    paymentInstructions: "Net 30",
    categoryIds: expect.arrayContaining([categoryId]),
  })
})

test("a location's new name keeps a gate code added meanwhile", async () => {
  const { approver, location } = await createRestaurant()
  const path = `/locations/${location.id}`
  await renderApp({
    account: approver,
    route: "LocationForm",
    params: { locationId: location.id },
  })
  await fillFields({ "Location name": "SoHo" })
  await approver.api.patch(path, { accessNotes: "Gate code 4471" })

  await pressText("Save")

  await screen.findByText("Location saved")
  expect(await approver.api.get(path)).toMatchObject({
    name: "SoHo",
    accessNotes: "Gate code 4471",
  })
})

test("saving a rate twice replaces that rate and keeps a colleague's other one", async () => {
  const coordinator = await signInAsRole("coordinator")
  const { vendor, rateCard } = await createVendor()
  await renderApp({
    account: coordinator,
    route: "RatesForm",
    params: { vendorId: vendor.id, rateCardIds: [rateCard.id] },
  })
  await fillFields({ "Hourly rate": "120" })
  await coordinator.api.patch(`/rate-cards/${rateCard.id}`, {
    hourlyRate: "110",
    tripFee: "80",
  })

  await pressText("Save rates")
  await screen.findByText(/changed this to “\$110.00”/)
  await pressText("Save rates")

  await screen.findByText("Rates saved")
  expect(
    await coordinator.api.get(`/rate-cards?vendorId=${vendor.id}`)
  ).toMatchObject({
    results: [{ hourlyRate: "120.00", tripFee: "80.00" }],
  })
})

test("a plan's interval that a colleague changed is shown", async () => {
  const coordinator = await signInAsRole("coordinator")
  const plan = await createPlan(await createRestaurant())
  await renderApp({
    account: coordinator,
    route: "EditPlan",
    params: { planId: plan.id },
  })
  await fillFields({ "Days between visits": "60" })
  await coordinator.api.patch(`/plans/${plan.id}`, { everyDays: 45 })

  await pressText("Save plan")

  expect(await screen.findByText(/changed this to “45”/)).toBeOnTheScreen()
})

test("a kitchen answer that a colleague changed is shown", async () => {
  const restaurant = await createRestaurant()
  const { approver, location } = restaurant
  await saveWoodFiredProfile(restaurant)
  await renderApp({
    account: approver,
    route: "KitchenProfile",
    params: { locationId: location.id },
  })
  await pressText("Wood or charcoal")
  await pressText("Gas")
  await approver.api.put(`/locations/${location.id}/kitchen-profile`, {
    cookingFuel: "electric",
  })

  await pressText("Save profile")

  expect(
    await screen.findByText(/changed this to “Electricity only”/)
  ).toBeOnTheScreen()
})
