import { screen, waitFor } from "@testing-library/react-native"
import { getCategory } from "test/api/categories"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { REJECTION } from "test/requestPatterns"
import {
  addPhotos,
  listJobs,
  openRequest,
  sendRequest,
  typeDescription,
} from "test/requestSteps"

const DRAFT_STATUS = "Draft, not sent yet"

test("a draft with a photo survives a restart", async () => {
  const { app, requester } = await openRequest()
  await typeDescription("Water under the bar sink.")
  await addPhotos(app.device, 1)

  await app.restart()
  app.navigate("RequestService")
  await pressText(DRAFT_STATUS)
  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([
    { description: "Water under the bar sink.", photoCount: 1 },
  ])
})

test("a pre-filled request doesn't overwrite a draft", async () => {
  const { app } = await openRequest()
  await typeDescription("Water under the bar sink.")
  app.goBack()
  app.navigate("RequestService", {
    categoryId: (await getCategory("hood-cleaning")).id,
  })
  await pressText("Routine visit")
  await sendRequest()
  app.goBack()

  app.navigate("RequestService")
  await pressText(DRAFT_STATUS)

  expect(
    await screen.findByDisplayValue("Water under the bar sink.")
  ).toBeOnTheScreen()
})

test("the photo of a deleted draft is removed at the next start", async () => {
  const { app } = await openRequest()
  await addPhotos(app.device, 1)
  app.goBack()
  app.navigate("RequestService")
  await pressLabel("Delete draft: Plumbing")
  await pressText("Delete draft")
  await waitUntilRemoved(DRAFT_STATUS)

  await app.restart()

  await waitFor(async () =>
    expect(await app.device.files.listStoredFiles()).toEqual([])
  )
})

test("a rejected queued request can be edited and sent", async () => {
  const { app, requester } = await openRequest()
  await pressText("Leaking")
  await addPhotos(app.device, 1)
  network.goOffline()
  await pressText(/^Send request/)
  await screen.findByText("Nobody has received this yet")
  const stopFailing = network.failRequests("POST /jobs", REJECTION)
  network.goOnline()
  await pressText("Edit request")
  stopFailing()

  await typeDescription("The bar sink is leaking.")
  await sendRequest()

  expect(await listJobs(requester)).toMatchObject([
    { description: "The bar sink is leaking.", photoCount: 1 },
  ])
})
