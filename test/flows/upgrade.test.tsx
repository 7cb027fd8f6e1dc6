// Starts the app on the storage that release 1.0.0 wrote, against a server with
// that release's migrated database. Each launch sends the same queue again.
import { screen, waitFor, within } from "@testing-library/react-native"
import TabBar from "components/TabBar/TabBar"
import { addHours } from "date-fns/addHours"
import { type Account, signIn } from "test/api/accounts"
import { listMessages } from "test/api/messages"
import { setUpDedicatedServer } from "test/dedicatedServer"
import requesterPhone from "test/fixtures/release-1.0.0/requesterPhone.json"
import vendorPhone from "test/fixtures/release-1.0.0/vendorPhone.json"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { listJobs, sendRequest } from "test/requestSteps"
import { restorePhone } from "test/storedPhone"
import manifest from "../../server/tests/upgrade/release-1.0.0/manifest.json"

const { jobIds } = manifest

let approver: Account

setUpDedicatedServer("upgraded")

beforeAll(async () => {
  // Sets only Date, to the time at which the server's clock starts.
  jest.useFakeTimers({
    now: addHours(manifest.recordedAt, 1),
    advanceTimers: true,
    doNotFake: [
      "cancelAnimationFrame",
      "clearImmediate",
      "clearInterval",
      "clearTimeout",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "setImmediate",
      "setInterval",
      "setTimeout",
    ],
  })
  approver = await signIn({
    email: manifest.users.approver.email,
    password: manifest.password,
  })
})

afterAll(() => {
  jest.useRealTimers()
})

function launchPhone(phone, route?: string, params?: object) {
  return renderApp({ device: restorePhone(phone), route, params })
}

function openChat(jobId: string) {
  return launchPhone(requesterPhone, "JobDetail", { jobId, tab: "messages" })
}

async function findJobs(description: string) {
  const jobs = await listJobs(approver)
  return jobs.filter((job) => job.description === description)
}

describe("session and preferences", () => {
  test("the stored tokens load a job that is not cached", async () => {
    await openChat(jobIds.paidByCard)

    expect(
      await screen.findByText("The gas valve is cracked too.")
    ).toBeOnTheScreen()
  })

  test("an offline launch stays signed in and counts the queue", async () => {
    network.goOffline()

    await launchPhone(requesterPhone)

    expect(
      await screen.findByText("Offline · 5 items will send later")
    ).toBeOnTheScreen()
  })

  test.each([
    ["requester", ["Home", "Jobs", "Maintenance", "Account"]],
    ["approver", ["Home", "Jobs", "Maintenance", "Payments", "Account"]],
    ["vendor", ["Inbox", "Schedule", "Jobs", "Invoices", "Account"]],
    ["coordinator", ["Queue", "Vendors", "Restaurants", "Account"]],
  ])(
    "a stored %s opens offline with the same tabs",
    async (role, expectedTabs) => {
      const phone = role === "vendor" ? vendorPhone : requesterPhone
      const user = JSON.parse(phone.mmkv["session.v1.user"])
      const mmkv = {
        "session.v1.user": JSON.stringify({ ...user, role, language: "en" }),
      }
      network.goOffline()

      await launchPhone({ ...requesterPhone, mmkv })

      const tabBar = screen.UNSAFE_getByType(TabBar)
      const tabs = within(tabBar).getAllByRole("tab")
      expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(
        expectedTabs
      )
    }
  )

  test("the selected location is kept", async () => {
    await launchPhone(requesterPhone)

    expect(
      await screen.findByLabelText(/^Location: Downtown/)
    ).toBeOnTheScreen()
  })

  test("the language is kept", async () => {
    await launchPhone(vendorPhone)

    expect(await screen.findByText("Tus próximos pasos")).toBeOnTheScreen()
  })

  test("the push permission is not requested again", async () => {
    const { device } = await launchPhone(requesterPhone, "RequestService", {
      equipmentId: manifest.fryerId,
    })
    await pressText("Not heating")

    await sendRequest()

    await screen.findByText("No quote yet")
    expect(device.permissions.requestPermission).not.toHaveBeenCalled()
  })
})

describe("queued requests", () => {
  beforeEach(async () => {
    network.goOffline()
    await launchPhone(requesterPhone)
    await screen.findAllByText("Not sent yet")
    network.goOnline()
    await waitUntilRemoved("Not sent yet")
  })

  test("a partly uploaded request is sent once with both photos", async () => {
    expect(await findJobs("Water under the bar sink.")).toMatchObject([
      { photoCount: 2 },
    ])
  })

  test("a request whose response was lost is not duplicated", async () => {
    expect(await findJobs("The dish pit tap sprays sideways.")).toHaveLength(1)
  })

  test("a rejected request is sent with its photo only on Retry", async () => {
    expect(await findJobs("The ice bin overflows.")).toEqual([])

    await pressText("Retry")

    await waitFor(async () =>
      expect(await findJobs("The ice bin overflows.")).toMatchObject([
        { photoCount: 1 },
      ])
    )
  })
})

describe("queued messages", () => {
  test("each is sent once, the texts in order", async () => {
    const releaseRequests = network.holdRequests(/^POST .*\/messages$/)
    await openChat(jobIds.quoted)
    await screen.findAllByText("Pending")

    releaseRequests()
    await waitUntilRemoved("Pending")

    const messages = await listMessages(approver, jobIds.quoted)
    expect(messages.filter(({ photo }) => photo)).toMatchObject([{ text: "" }])
    expect(messages.filter(({ photo }) => !photo)).toMatchObject([
      { text: "I can bring the part on Monday." },
      { text: "Monday works." },
      { text: "This is the dial." },
    ])
  })

  test("a rejected message keeps its text and reason", async () => {
    await openChat(jobIds.scheduled)

    expect(await screen.findByText("Not sent. Not allowed.")).toBeOnTheScreen()
    expect(screen.getByText("Please call before you come.")).toBeOnTheScreen()
  })
})

describe("drafts", () => {
  test("a request draft is sent with every field", async () => {
    await launchPhone(requesterPhone, "RequestService")

    await pressText("Draft, not sent yet")
    await sendRequest()

    const [job] = await findJobs("It isn't heating. Since the lunch rush.")
    expect(await approver.api.get(`/jobs/${job.id}`)).toMatchObject({
      equipmentId: manifest.fryerId,
      urgency: "flexible",
      photos: [{ url: expect.any(String) }],
      preferredWindows: [
        { start: "2027-01-09T20:00:00Z", end: "2027-01-09T23:00:00Z" },
      ],
    })
  })

  test("a message draft opens with its text and photo", async () => {
    await openChat(jobIds.scheduled)

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
      "The key is with the"
    )
    expect(screen.getByLabelText(/^Remove photo/)).toBeOnTheScreen()
  })

  test("a quote draft opens with its total", async () => {
    await launchPhone(vendorPhone, "QuoteEditor", { jobId: jobIds.accepted })

    expect(
      await screen.findByText(/^Enviar cotización .*438\.22/)
    ).toBeOnTheScreen()
  })

  test("an invoice draft opens with its total", async () => {
    await launchPhone(vendorPhone, "InvoiceEditor", { jobId: jobIds.completed })

    expect(
      await screen.findByText(/^Enviar factura .*491\.97/)
    ).toBeOnTheScreen()
  })

  test("a visit report draft is sent with its photos and PDF", async () => {
    await launchPhone(vendorPhone, "FinishVisit", { jobId: jobIds.inProgress })

    await pressText("Enviar informe de visita")
    await screen.findByText("Informe de visita enviado")

    const job = await approver.api.get(`/jobs/${jobIds.inProgress}`)
    expect(job.appointments).toMatchObject([
      {
        workNote: "The elbow joint is on order.",
        isWorkFinished: false,
        photos: [{ url: expect.any(String) }],
        certificates: [{ kind: "photo" }, { kind: "document" }],
      },
    ])
  })
})

test("a printed label opens a request for its equipment", async () => {
  const { device } = await launchPhone(requesterPhone)

  await pressLabel("Scan a label")
  await device.scanCode(manifest.fryerLabelUrl)

  await screen.findByText("Fryer repair · Downtown")
  expect(screen.getByText("Left fryer")).toBeOnTheScreen()
})
