import { randomUUID } from "node:crypto"
import { subDays } from "date-fns/subDays"
import { writeItems } from "services/outbox/storedItems"
import { storage } from "services/storage/storage"
import { getCategory } from "test/api/categories"
import { createRestaurant, type Restaurant } from "test/api/restaurants"
import { HeadlessApp } from "test/HeadlessApp"
import { network } from "test/network"
import type { Schemas } from "services/api/types"

let restaurant: Restaurant
let app: HeadlessApp

beforeEach(async () => {
  restaurant = await createRestaurant()
  app = new HeadlessApp()
  await app.runtime.session.start(restaurant.requester)
})

afterEach(() => app.stop())

async function buildRequest(photoCount: number) {
  return {
    body: {
      clientId: randomUUID(),
      locationId: restaurant.location.id,
      categoryId: (await getCategory()).id,
      description: "The prep sink drain is leaking.",
      urgency: "flexible" as const,
    },
    photoNames: await app.storePhotos(photoCount),
    display: { title: "Plumbing", locationName: "Downtown" },
  }
}

/** Resolves to the photo count of each job that reached the server. */
async function listDeliveredPhotoCounts() {
  await app.waitUntilSettled()
  const page = await restaurant.approver.api.get<Schemas["JobPage"]>("/jobs")
  return page.results.map((job) => job.photoCount)
}

test("a request whose response is lost creates one job", async () => {
  network.loseNextResponse("POST /jobs")

  const outcome = await app.runtime.outbox.sendRequest(await buildRequest(1))

  expect(outcome.status).toBe("queued")
  expect(await listDeliveredPhotoCounts()).toEqual([1])
})

test("after 3 of 6 photos, a restart uploads only the other 3", async () => {
  const { outbox } = app.runtime
  const unsubscribe = outbox.changes.subscribe(() => {
    if (outbox.items[0]?.photos[2]?.uploadId) network.goOffline()
  })
  await outbox.sendRequest(await buildRequest(6))
  unsubscribe()
  expect(network.countRequests("POST /photos")).toBe(3)

  app.restart()
  network.goOnline()

  expect(await listDeliveredPhotoCounts()).toEqual([6])
  expect(network.countRequests("POST /photos")).toBe(6)
})

test("a request stored 8 days ago in format v1 is delivered", async () => {
  const { body, photoNames, display } = await buildRequest(1)
  const storedItem = {
    kind: "request",
    clientId: body.clientId,
    queuedAt: subDays(new Date(), 8),
    photos: [
      { storedName: photoNames[0], clientId: randomUUID(), uploadId: null },
    ],
    refusalReason: null,
    body,
    display,
  }
  storage.set(
    `outbox.v1.${restaurant.requester.user.id}`,
    JSON.stringify([storedItem])
  )

  app.restart()

  expect(await listDeliveredPhotoCounts()).toEqual([1])
})

test("photos that the server has removed are uploaded again", async () => {
  network.goOffline()
  await app.runtime.outbox.sendRequest(await buildRequest(2))
  const [item] = app.runtime.outbox.items
  const photos = item!.photos.map((photo) => ({
    ...photo,
    uploadId: randomUUID(),
  }))
  writeItems(restaurant.requester.user.id, [{ ...item!, photos }])

  app.restart()
  network.goOnline()

  expect(await listDeliveredPhotoCounts()).toEqual([2])
})

test("a delivered request leaves no photo on the phone", async () => {
  await app.runtime.outbox.sendRequest(await buildRequest(2))

  expect(await app.device.files.listStoredFiles()).toEqual([])
})

test("a missing photo file rejects the item instead of retrying", async () => {
  const request = await buildRequest(1)
  await app.device.files.deleteStoredFile(request.photoNames[0]!)

  await app.runtime.outbox.sendRequest(request)

  expect(app.runtime.outbox.items[0]?.refusalReason).toMatch(
    /no longer on this phone/
  )
})

test("a suspended organisation's request is sent once the suspension ends", async () => {
  const endSuspension = network.failRequests("POST /jobs", {
    status: 403,
    code: "organisation_suspended",
    message: "Your account is suspended.",
  })
  await app.runtime.outbox.sendRequest(await buildRequest(1))

  endSuspension()

  expect(await listDeliveredPhotoCounts()).toEqual([1])
})

test("a pending request that is edited offline is sent as edited", async () => {
  network.goOffline()
  const request = await buildRequest(2)
  await app.runtime.outbox.sendRequest(request)

  await app.runtime.outbox.sendRequest({ ...request, photoNames: [] })
  network.goOnline()

  expect(await listDeliveredPhotoCounts()).toEqual([0])
})
