import { screen, waitFor } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import { createCredentials, signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import {
  assignTechnician,
  createTechnician,
  createVendor,
} from "test/api/vendors"
import { openAsCoordinator } from "test/coordinatorSteps"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

async function createTeam() {
  const vendorWithUser = await createVendor()
  const technician = await createTechnician(vendorWithUser, "Luis Ortega")
  return { ...vendorWithUser, technician }
}

describe("an office user", () => {
  test("opens the team from Account", async () => {
    const { vendorUser } = await createVendor()
    await renderApp({ account: vendorUser })

    await pressText("Account")
    await pressText("Team")

    expect(await screen.findByText("Work with technicians?")).toBeOnTheScreen()
  })

  test.each([
    ["Technician", "technician"],
    ["Office", "office"],
  ])("invites a colleague as %s", async (label, accessLevel) => {
    const { vendorUser } = await createVendor()
    const { email } = createCredentials()
    await renderApp({ account: vendorUser, route: "VendorTeam" })

    await pressText("Invite someone")
    await fillFields({ "Their e-mail": email })
    await pressText(label)
    await pressText("Send invite")

    await screen.findByText("Invite sent")
    expect(await vendorUser.api.get("/invites")).toMatchObject({
      results: [{ email, accessLevel }],
    })
  })

  test("removes a technician, whose job then needs one", async () => {
    const scenario = await createJob({ stage: "scheduled" })
    const { vendorUser, job } = scenario
    const technician = await createTechnician(scenario)
    await assignTechnician(scenario, technician)
    await renderApp({ account: vendorUser, route: "VendorTeam" })

    await pressText(technician.user.name)
    await pressText("Remove from team")
    await screen.findByText(/jobs return to “Needs a technician”/)
    await pressText("Remove")

    await screen.findByText("Members · 1")
    const { technicianId } = await vendorUser.api.get<Schemas["JobDetail"]>(
      `/jobs/${job.id}`
    )
    expect(technicianId).toBeNull()
  })

  test("sees a colleague join without reloading", async () => {
    const vendorWithUser = await createVendor()
    await renderApp({ account: vendorWithUser.vendorUser, route: "VendorTeam" })
    await screen.findByText("Members · 1")
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))

    await createTechnician(vendorWithUser, "Luis Ortega")

    expect(await screen.findByText("Luis Ortega")).toBeOnTheScreen()
  })

  test("calls a technician", async () => {
    const { vendorUser, technician } = await createTeam()
    await technician.api.patch("/me", { phone: "+1 212 555 0177" })
    const { device } = await renderApp({
      account: vendorUser,
      route: "VendorTeam",
    })

    await pressText("Luis Ortega")
    await pressText(/^Call \+1/)

    await waitFor(() =>
      expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550177")
    )
  })

  test("loses the open team screen and gets Today when demoted", async () => {
    const { vendorUser } = await createTeam()
    const coordinator = await signInAsRole("coordinator")
    await renderApp({ account: vendorUser, route: "VendorTeam" })
    await screen.findByText("Luis Ortega")
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))

    await coordinator.api.patch(`/members/${vendorUser.user.id}`, {
      accessLevel: "technician",
    })

    await waitUntilRemoved("Luis Ortega")
    expect(
      await screen.findByRole("tab", { name: /^Today/, selected: true })
    ).toBeOnTheScreen()
  })
})

describe("a coordinator", () => {
  test("makes a technician an office user", async () => {
    const { vendor, technician } = await createTeam()
    await openAsCoordinator("VendorUsers", { vendorId: vendor.id })

    await pressText("Luis Ortega")
    await pressText("Make an office user")
    await pressText("Change role")

    await waitUntilRemoved(/^Technician/)
    expect(await technician.api.get("/me")).toMatchObject({
      accessLevel: "office",
    })
  })

  test("is warned when only technicians remain", async () => {
    const { vendor, vendorUser } = await createTeam()
    await openAsCoordinator("VendorUsers", { vendorId: vendor.id })

    await pressText(vendorUser.user.name)
    await pressText("Remove from team")
    await pressText("Remove")

    expect(
      await screen.findByText("This vendor has no office user")
    ).toBeOnTheScreen()
  })
})

describe("a technician", () => {
  test("has no team in Account", async () => {
    const { technician } = await createTeam()
    await renderApp({ account: technician })

    await pressText("Account")

    await screen.findByText("Change password")
    expect(screen.queryByText("Team")).toBeNull()
  })

  test("is asked for a mobile number until one is saved", async () => {
    const { technician } = await createTeam()
    await renderApp({ account: technician })

    await pressText("Add your mobile number")
    await fillFields({ "Phone (optional)": "212 555 0177" })
    await pressText("Save")

    await screen.findByRole("tab", { name: /^Today/ })
    expect(screen.queryByText("Add your mobile number")).toBeNull()
  })
})
