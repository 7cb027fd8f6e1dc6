import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { listMessages } from "test/api/messages"
import { createVendor } from "test/api/vendors"
import { reportTransferProgress } from "test/FakeXmlHttpRequest"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { openJob } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import {
  addPhotos,
  listJobs,
  openRequest,
  typeDescription,
  waitUntilRequestIsSent,
} from "test/requestSteps"

const UPLOAD = "POST /photos"
const DOWNLOAD = /^GET .*\.pdf$/
const DESCRIPTION = "The prep sink leaks at the trap."

function waitForRequest(pattern) {
  return waitFor(() => expect(network.countRequests(pattern)).toBe(1))
}

async function choosePhotos() {
  await pressLabel("Add a photo")
  await pressText("Choose from library")
}

async function openChat() {
  const scenario = await createJob({ stage: "accepted" })
  const params = { jobId: scenario.job.id, tab: "messages" }
  await renderApp({ account: scenario.approver, route: "JobDetail", params })
  await screen.findByText("No messages yet")
  return scenario
}

async function sendText(text) {
  await fillFields({ Message: text })
  await pressLabel("Send message")
}

describe("a chat photo that is still uploading", () => {
  let scenario
  let releaseUploads

  beforeEach(async () => {
    scenario = await openChat()
    releaseUploads = network.holdRequests(UPLOAD)
    await choosePhotos()
    await pressLabel("Send message")
    await waitForRequest(UPLOAD)
  })

  test("shows its progress", async () => {
    act(() => reportTransferProgress(40))

    expect(await screen.findByText("Uploading · 40%")).toBeOnTheScreen()
  })

  test("doesn't delay a later text", async () => {
    await sendText("URGENT use the back door")

    await waitFor(async () =>
      expect(
        await listMessages(scenario.vendorUser, scenario.job.id)
      ).toMatchObject([{ text: "URGENT use the back door" }])
    )
  })

  test("can be deleted", async () => {
    await pressText("Delete")
    await pressText("Delete message")
    await waitUntilRemoved("Pending")
    releaseUploads()

    expect(await listMessages(scenario.vendorUser, scenario.job.id)).toEqual([])
  })
})

describe("a message queued for a vendor that is then replaced", () => {
  const TEXT = "Alarm code is 9912"
  let jobId
  let replacement

  beforeEach(async () => {
    const { job, coordinator } = await openChat()
    jobId = job.id
    replacement = await createVendor()
    network.goOffline()
    await sendText(TEXT)
    await coordinator.api.post(`/jobs/${jobId}/assignment/replacement`, {
      vendorId: replacement.vendor.id,
      reason: "No technician tonight",
    })
    network.goOnline()
    await screen.findByText(/The vendor changed after you wrote this/)
  })

  test("is held back from the new vendor", async () => {
    expect(await listMessages(replacement.vendorUser, jobId)).toEqual([])
  })

  test("is sent once its author confirms the new vendor", async () => {
    await pressText(`Send to ${replacement.vendor.name}`)
    await waitUntilRemoved("Pending")

    expect(await listMessages(replacement.vendorUser, jobId)).toMatchObject([
      { text: TEXT },
    ])
  })
})

describe("Send, pressed while photos are being resized,", () => {
  async function pressSendDuringResize() {
    const { app, requester } = await openRequest()
    await typeDescription(DESCRIPTION)
    let resize
    app.device.photos.pickPhotos.mockReturnValueOnce(
      new Promise((resolve, reject) => {
        resize = { resolve, reject }
      })
    )
    await choosePhotos()
    await pressText(/^Send request/)
    return { app, requester, resize }
  }

  test("sends the request with the photos", async () => {
    const { app, requester, resize } = await pressSendDuringResize()

    resize.resolve(Array.from({ length: 4 }, app.device.createPhoto))

    await waitUntilRequestIsSent()
    expect(await listJobs(requester)).toMatchObject([{ photoCount: 4 }])
  })

  test("sends nothing if resizing fails", async () => {
    const { resize } = await pressSendDuringResize()

    resize.reject(new Error("Out of memory"))

    await screen.findByText("Not now")
    await screen.findByRole("button", { name: /^Send request/, busy: false })
    expect(network.countRequests("POST /jobs")).toBe(0)
  })
})

test("cancelling a request's upload returns to the filled form", async () => {
  const { app } = await openRequest()
  await typeDescription(DESCRIPTION)
  await addPhotos(app.device, 2)
  network.holdRequests(UPLOAD)
  await pressText(/^Send request/)
  await screen.findByText("Uploading 1 of 2")

  await pressText("Cancel")

  await screen.findByText("You canceled the transfer.")
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen()
})

test("a download shows its progress until it is cancelled", async () => {
  const scenario = await createJob({ stage: "invoiced" })
  const { device } = await openJob(scenario, scenario.approver)
  network.holdRequests(DOWNLOAD)
  fireEvent.press(await screen.findByText("Share PDF"))
  await waitForRequest(DOWNLOAD)
  act(() => reportTransferProgress(25))
  await screen.findByText("Downloading · 25%")

  await pressText("Cancel")

  await waitUntilRemoved(/^Downloading/)
  expect(device.sharing.shareFile).not.toHaveBeenCalled()
})
