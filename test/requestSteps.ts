import { screen } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import type { Account } from "./api/accounts"
import { getCategory } from "./api/categories"
import { createRestaurant } from "./api/restaurants"
import type { FakeDevice } from "./fakeDevice"
import { fillFields, pressLabel, pressText } from "./interactions"
import { renderApp } from "./renderApp"

/** Opens the second step as the requester of a new organisation. */
export async function openRequest(categorySlug?: string) {
  const { requester } = await createRestaurant()
  const params = { categoryId: (await getCategory(categorySlug)).id }
  const app = await renderApp({
    account: requester,
    route: "RequestService",
    params,
  })
  return { app, requester }
}

export async function typeDescription(text: string) {
  await fillFields({ Description: text })
}

export async function addPhotos(
  device: FakeDevice,
  count: number,
  { totalCount = count } = {}
) {
  device.photos.pickPhotos.mockResolvedValueOnce(
    Array.from({ length: count }, device.createPhoto)
  )
  await pressLabel("Add a photo")
  await pressText("Choose from library")
  await screen.findByText(`${totalCount} of 6 photos`)
}

/** The brief confirmation has this text, and so has the job that replaces it. */
export async function waitUntilRequestIsSent() {
  await screen.findAllByText(/Request sent/)
}

/** Presses Send, and waits until the job is created. */
export async function sendRequest() {
  await pressText(/^Send request/)
  await waitUntilRequestIsSent()
}

export async function listJobs({ api }: Account) {
  const page = await api.get<{ results: Schemas["JobSummary"][] }>(
    "/jobs?segment=current"
  )
  return page.results
}
