import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native"
import { millisecondsInMinute } from "date-fns/constants"
import { signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { sendMessage } from "test/api/messages"
import { createRestaurant } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { createVendor } from "test/api/vendors"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { createUuid } from "utils/createUuid"

// Every test of a run shares the vendors, so each job here has its own service.

async function renderAsCoordinator(
  options: Parameters<typeof renderApp>[0] = {}
) {
  return renderApp({ ...options, account: await signInAsRole("coordinator") })
}

async function renderAssignment(options: Parameters<typeof createJob>[0]) {
  const scenario = await createJob(options)
  await renderAsCoordinator({
    route: "AssignVendor",
    params: { jobId: scenario.job.id },
  })
  return scenario
}

async function pressText(text: string | RegExp) {
  await userEvent.press(await screen.findByText(text))
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

async function chooseFromSheet(name: string) {
  const sheet = within(await screen.findByTestId("sheet"))
  fireEvent.changeText(sheet.getByRole("searchbox"), name)
  await userEvent.press(await sheet.findByText(name))
}

describe("queue", () => {
  test("the best match is assigned in two taps", async () => {
    const { vendor } = await createJob({
      categorySlug: "smoker-repair",
      request: { urgency: "emergency" },
    })
    await renderAsCoordinator()

    await pressText("Smoker repair")
    await pressText(`Assign ${vendor.name}`)

    expect(await screen.findByText(`Sent to ${vendor.name}`)).toBeOnTheScreen()
    await waitFor(() =>
      expect(screen.queryByText("Smoker repair")).not.toBeOnTheScreen()
    )
  })

  test("a rejected job says why it came back", async () => {
    const { job, vendorUser } = await createJob({
      stage: "assigned",
      request: { urgency: "emergency" },
    })
    await vendorUser.api.post(`/jobs/${job.id}/assignment/decision`, {
      decision: "reject",
      reason: "Van broke down",
    })

    await renderAsCoordinator()

    expect(
      await screen.findByText(/^Rejected: Van broke down/)
    ).toBeOnTheScreen()
  })

  test("a job that awaits acceptance opens its reassignment", async () => {
    const { vendor } = await createJob({
      stage: "assigned",
      categorySlug: "rotisserie-repair",
      request: { urgency: "emergency" },
    })
    await renderAsCoordinator()

    await pressText(/^Awaiting/)
    await pressText("Rotisserie repair")

    expect(await screen.findByText(`Now with ${vendor.name}`)).toBeOnTheScreen()
  })

  test("a phone request starts from the restaurant that calls", async () => {
    await createRestaurant({ name: "Quince Diner" })
    await renderAsCoordinator()

    await userEvent.press(screen.getAllByLabelText("Take a phone request")[0]!)
    await chooseFromSheet("Quince Diner")

    expect(await screen.findByText("What needs fixing?")).toBeOnTheScreen()
  })
})

describe("assignment", () => {
  test("the restaurant's unread messages open from the request", async () => {
    const { job, requester } = await renderAssignment({
      categorySlug: "mixer-repair",
    })
    await sendMessage(requester, job.id, { text: "It smells of burning." })

    await pressText("1 unread message")

    expect(await screen.findByLabelText("Send message")).toBeOnTheScreen()
  })

  test("the selected vendor can be called first", async () => {
    const { job, vendor } = await createJob({ categorySlug: "boiler-repair" })
    const { device } = await renderAsCoordinator({
      route: "AssignVendor",
      params: { jobId: job.id },
    })

    await pressText(`Call ${vendor.name}`)

    expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
  })

  test("a corrected service gets that service's vendors", async () => {
    const { vendor } = await createVendor({ categorySlug: "juicer-repair" })
    await renderAssignment({ categorySlug: "mixer-repair" })

    await pressText("Change service")
    await chooseFromSheet("Juicer repair")

    expect(await screen.findByText(`Assign ${vendor.name}`)).toBeOnTheScreen()
  })

  test("a reassignment that fails halfway succeeds on a retry", async () => {
    const { vendor } = await createVendor({ categorySlug: "awning-repair" })
    const { job } = await renderAssignment({
      stage: "accepted",
      categorySlug: "awning-repair",
    })
    const stopFailing = network.failRequests(
      `POST /jobs/${job.id}/assignment`,
      {
        status: 503,
        code: "unavailable",
        message: "Try again soon.",
      }
    )
    await pressText(`Assign ${vendor.name}`)
    await pressText("Not answering")
    await pressText("Reassign job")
    await screen.findByText("Try again soon.")
    await screen.findByText("Taken back: Not answering")

    stopFailing()
    await pressText("Reassign job")

    expect(await screen.findByText(`Sent to ${vendor.name}`)).toBeOnTheScreen()
  })

  test("tax typed as a percentage is saved as a fraction", async () => {
    const { approver, location } = await renderAssignment({
      categorySlug: "safe-repair",
    })

    await pressText("Set tax")
    await fillField("Tax rate", "8.875")
    await pressText("Save tax rate")

    await waitFor(() =>
      expect(screen.queryByText("Set tax")).not.toBeOnTheScreen()
    )
    expect(await approver.api.get(`/locations/${location.id}`)).toMatchObject({
      taxRate: "0.08875",
    })
  })
})

describe("vendors", () => {
  test("a new vendor opens with a prompt for its rates", async () => {
    await renderAsCoordinator({ route: "NewVendor" })

    await fillField("Company name", "Keystone Locks")
    await fillField("Postcodes served", "07030 10013")
    await userEvent.press(screen.getByLabelText("Services"))
    await chooseFromSheet("Locksmith")
    await pressText("Done")
    await pressText("Add vendor")

    expect(await screen.findByText("1 service has no rates")).toBeOnTheScreen()
  })

  test("a vendor with rates but no user prompts for an invite", async () => {
    const { vendor, vendorUser } = await createVendor()
    const { api } = await signInAsRole("coordinator")
    await api.delete(`/members/${vendorUser.user.id}`)

    await renderAsCoordinator({
      route: "VendorDetail",
      params: { vendorId: vendor.id },
    })

    expect(await screen.findByText("Invite someone")).toBeOnTheScreen()
  })

  test("one rate is applied to a whole group", async () => {
    const { vendor } = await createVendor()
    await renderAsCoordinator({
      route: "VendorDetail",
      params: { vendorId: vendor.id },
    })

    await pressText("Set rates")
    await fillField("Hourly rate", "95,50")
    await fillField("After-hours rate", "140")
    await fillField("Trip fee", "0")
    await userEvent.press(screen.getByLabelText("Services"))
    await userEvent.press((await screen.findAllByRole("checkbox"))[0]!)
    await pressText("Done")
    await pressText("Save rates")

    expect(
      await screen.findByText("Refrigeration, all services")
    ).toBeOnTheScreen()
    expect(
      screen.getByText("$95.50/h · $140/h after hours · $0 trip")
    ).toBeOnTheScreen()
  })

  test("removed rates leave the service unpriced", async () => {
    const { vendor } = await createVendor({ categorySlug: "sign-repair" })
    await renderAsCoordinator({
      route: "VendorDetail",
      params: { vendorId: vendor.id },
    })

    await pressText("Sign repair")
    await pressText("Remove these rates")
    await pressText("Remove")

    expect(await screen.findByText("1 service has no rates")).toBeOnTheScreen()
  })

  test("a vendor is archived after a confirmation", async () => {
    const { vendor } = await createVendor()
    await renderAsCoordinator({
      route: "VendorDetail",
      params: { vendorId: vendor.id },
    })

    await pressText("Archive vendor")
    await pressText("Archive")

    expect(await screen.findByText("This vendor is archived")).toBeOnTheScreen()
  })
})

test("returning to a tab shows a restaurant that signed up meanwhile", async () => {
  await renderAsCoordinator({
    route: "Tabs",
    params: { screen: "Restaurants" },
  })
  const name = `Bistro ${createUuid()}`
  fireEvent.changeText(await screen.findByRole("searchbox"), name)
  await screen.findByText("No matches")
  await userEvent.press(screen.getByRole("tab", { name: "Account" }))
  await createRestaurant({ name })
  const now = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + millisecondsInMinute)

  fireEvent.press(screen.getByRole("tab", { name: "Restaurants" }))
  now.mockRestore()

  expect(await screen.findByText(name)).toBeOnTheScreen()
})

describe("vendor import", () => {
  async function chooseSpreadsheet(row: string) {
    const { device } = await renderAsCoordinator({ route: "VendorImport" })
    const header =
      "Vendor,Services,Postcodes,Hourly rate,After-hours rate,Trip fee,E-mail"
    device.files.pickDocument.mockResolvedValue(
      device.createFile("vendors.csv", "text/csv", `${header}\n${row}`)
    )
    await pressText("Choose a file")
  }

  test("one confirmation invites the imported vendors", async () => {
    await chooseSpreadsheet(
      "Drift Plows,Snow removal,7030,90,135,60,dispatch@drift.example"
    )

    await pressText("Import 1 vendor")
    await pressText("Invite 1 vendor")

    await screen.findByText("1 invite sent")
    expect(await listEmails("dispatch@drift.example")).toHaveLength(1)
  })

  test("the template opens in the share sheet", async () => {
    const { device } = await renderAsCoordinator({ route: "VendorImport" })

    await pressText("Get the template")

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: "Vendors.xlsx" })
      )
    )
  })

  test("a file with an invalid row shows the error and cannot be imported", async () => {
    await chooseSpreadsheet("Slush Plows,Snow removal,07030,ask,135,60,")

    expect(await screen.findByText(/“ask” is not an amount/)).toBeOnTheScreen()
    expect(screen.queryByText("Import 1 vendor")).toBeNull()
  })
})
