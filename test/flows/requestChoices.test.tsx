import { screen } from "@testing-library/react-native"
import { getCategory } from "../api/categories"
import { createJob } from "../api/jobs"
import { createEquipment, createRestaurant } from "../api/restaurants"
import { fillFields, pressLabel, pressText } from "../interactions"
import { renderApp } from "../renderApp"
import { typeDescription } from "../requestSteps"

let restaurant
let walkIn

beforeAll(async () => {
  restaurant = await createRestaurant()
  walkIn = await createEquipment(restaurant, {
    label: "Back walk-in",
    categoryId: (await getCategory("walk-in-cooler-repair")).id,
  })
})

describe("a second search", () => {
  async function searchAndSelect(query, result) {
    await fillFields({ "Search equipment or services": query })
    await pressText(result)
    return screen.findByLabelText("Description")
  }

  beforeEach(async () => {
    await renderApp({ account: restaurant.requester, route: "RequestService" })
    await searchAndSelect("fryer will not light", "Fryer repair")
  })

  test("replaces the description that the first one filled in", async () => {
    await pressLabel("Back")

    const field = await searchAndSelect("walk in is warm", walkIn.label)

    expect(field).toHaveDisplayValue("Walk in is warm")
  })

  test("keeps a description that the user typed", async () => {
    await typeDescription("It has been like this since noon.")
    await pressLabel("Back")

    const field = await searchAndSelect("walk in is warm", walkIn.label)

    expect(field).toHaveDisplayValue("It has been like this since noon.")
  })
})

test("changing the equipment in Edit request changes the category", async () => {
  const { approver, job } = await createJob({ restaurant })
  await renderApp({
    account: approver,
    route: "EditRequest",
    params: { jobId: job.id },
  })
  await pressLabel(/^Equipment/)

  await pressText(walkIn.label)
  await pressText("Save")

  await screen.findByText("Request updated")
  expect(await approver.api.get(`/jobs/${job.id}`)).toMatchObject({
    equipmentId: walkIn.id,
    categoryId: walkIn.categoryId,
  })
})
