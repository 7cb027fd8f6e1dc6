import { screen, waitFor } from "@testing-library/react-native"
import { type Account, signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { createTechnicianJob } from "test/api/technicianVisits"
import {
  assignTechnician,
  createTechnician,
  createVendor,
} from "test/api/vendors"
import { pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function listTabLabels() {
  return screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)
}

async function setAccessLevel({ user }: Account, accessLevel: string) {
  const coordinator = await signInAsRole("coordinator")
  await coordinator.api.patch(`/members/${user.id}`, { accessLevel })
}

async function openWithSocket(account: Account, tabLabel: string) {
  await renderApp({ account })
  await screen.findByRole("tab", { name: tabLabel })
  await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
}

describe("a technician's tabs", () => {
  test("are Today, Jobs and Account", async () => {
    await renderApp({ account: await createTechnician(await createVendor()) })

    expect(listTabLabels()).toEqual(["Today", "Jobs", "Account"])
  })

  test("load no inbox count", async () => {
    await renderApp({ account: await createTechnician(await createVendor()) })
    await screen.findByText("No visits today")

    expect(network.countRequests("GET /jobs/counts")).toBe(0)
  })

  test("become the office's on a promotion", async () => {
    const account = await createTechnician(await createVendor())
    await openWithSocket(account, "Today")

    await setAccessLevel(account, "office")

    await screen.findByRole("tab", { name: "Inbox" })
    expect(listTabLabels()).not.toContain("Today")
  })

  test("replace the office's on a demotion", async () => {
    const scenario = await createVendor()
    await setAccessLevel(await createTechnician(scenario), "office")
    await openWithSocket(scenario.vendorUser, "Inbox")

    await setAccessLevel(scenario.vendorUser, "technician")

    await screen.findByText("No visits today")
    expect(listTabLabels()).toEqual(["Today", "Jobs", "Account"])
  })
})

describe("the notification of a technician's new job", () => {
  test("opens the job from its banner", async () => {
    const scenario = await createJob({ stage: "accepted" })
    const technician = await createTechnician(scenario)
    await openWithSocket(technician, "Today")
    await assignTechnician(scenario, technician)

    await pressText(/gave you a job$/)

    expect(await screen.findByText("Messages")).toBeOnTheScreen()
  })

  test("opens the job from the list", async () => {
    const { technician } = await createTechnicianJob()
    await renderApp({ account: technician })

    await pressLabel("Notifications, 1 new")
    await pressText(/gave you a job$/)

    expect(await screen.findByText("Messages")).toBeOnTheScreen()
  })
})

describe("a technician's invoiced job", () => {
  test("reads as done in the list", async () => {
    const { technician } = await createTechnicianJob({ stage: "invoiced" })

    await renderTab(technician, "VendorJobs")

    await screen.findByText("Work done")
    expect(screen.queryAllByText(/invoice/i).length).toBe(0)
  })

  test("is not listed under Open", async () => {
    const { technician } = await createTechnicianJob({ stage: "invoiced" })
    await renderTab(technician, "VendorJobs")

    await pressText("Open")

    expect(await screen.findByText("No open jobs")).toBeOnTheScreen()
  })

  test("mentions no invoice, even from a link to that tab", async () => {
    const { technician, job } = await createTechnicianJob({ stage: "invoiced" })

    await renderApp({
      account: technician,
      route: "JobDetail",
      params: { jobId: job.id, tab: "invoice" },
    })

    await screen.findByText("Messages")
    expect(screen.queryAllByText(/invoice/i).length).toBe(0)
  })
})
