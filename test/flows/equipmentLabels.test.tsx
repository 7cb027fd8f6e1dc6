import { screen } from "@testing-library/react-native"
import { createFryer, createFryerJob } from "test/api/equipment"
import { createRestaurant } from "test/api/restaurants"
import { createFakeDevice } from "test/fakeDevice"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { listJobs, sendRequest } from "test/requestSteps"

async function scanFromHome({ device }, text) {
  await pressLabel("Scan a label")
  await device.scanCode(text)
}

async function launchAndScan({ requester, labelLink }) {
  const app = await renderApp({ account: requester })
  await scanFromHome(app, labelLink)
  return app
}

/** Waits for `cachedText` in the request's equipment list before going offline. */
async function launchOffline(account, cachedText) {
  const app = await renderApp({ account, route: "RequestService" })
  await screen.findByText(cachedText)
  network.goOffline()
  await app.restart()
  return app
}

async function reportFix() {
  await pressText("Not heating")
  await pressText(/quick checks could save/)
  await pressText("Plug and breaker")
  await pressText("That fixed it")
}

describe("scanning", () => {
  test("after a scan, a chip and Send create a request", async () => {
    const fryer = await createFryer()
    await launchAndScan(fryer)

    await pressText("Not heating")
    await sendRequest()

    expect(await listJobs(fryer.requester)).toMatchObject([
      { equipmentId: fryer.equipment.id },
    ])
  })

  test("offline, the same two taps queue the request", async () => {
    const { requester, equipment, labelLink } = await createFryer()
    await scanFromHome(await launchOffline(requester, "Left fryer"), labelLink)

    await pressText("Not heating")
    await pressText(/^Send request/)

    await screen.findByText("Nobody has received this yet")
    network.goOnline()
    await screen.findByText("Request sent")
    expect(await listJobs(requester)).toMatchObject([
      { equipmentId: equipment.id },
    ])
  })

  test("a label's link opened while signed out fills the request after sign-in", async () => {
    const { requester, labelLink } = await createFryer()
    const device = createFakeDevice()
    device.links.getInitialUrl.mockResolvedValue(labelLink)
    await renderApp({ device })

    await pressText("Sign in")
    await fillFields({
      "E-mail": requester.email,
      Password: requester.password,
    })
    await pressText("Sign in")

    await screen.findByText("Fryer repair · Downtown")
    expect(screen.getByText("Left fryer")).toBeOnTheScreen()
  })

  test("scanning another organisation's label reveals nothing", async () => {
    const [{ labelLink }, { requester }] = await Promise.all([
      createFryer({ label: "Secret unit" }),
      createRestaurant(),
    ])

    await launchAndScan({ requester, labelLink })

    await screen.findByText("That unit isn't in your equipment list")
    expect(screen.queryByText(/Secret unit/)).toBeNull()
  })

  test.each([
    "https://example.com/menu",
    "pilotlight://equipment/warnings/request",
  ])("the code %s is rejected as a label", async (labelLink) => {
    const { requester } = await createRestaurant()

    await launchAndScan({ requester, labelLink })

    expect(
      await screen.findByText("That isn't an equipment label")
    ).toBeOnTheScreen()
  })

  test("a denied camera works once it is allowed in Settings", async () => {
    const { requester } = await createRestaurant()
    const { device } = await renderApp({ account: requester })
    device.permissions.requestPermission.mockResolvedValueOnce(false)
    await pressLabel("Scan a label")

    await pressText("Open Settings")
    await pressText("Try again")

    expect(device.permissions.openSettings).toHaveBeenCalled()
    expect(await screen.findByTestId("qr-scanner")).toBeOnTheScreen()
  })
})

describe("before the request is sent", () => {
  test("an open job for the equipment is offered", async () => {
    const fryer = await createFryer()
    const { job } = await createFryerJob(fryer, "submitted")
    await launchAndScan(fryer)

    await pressText(`View job #${job.jobNumber}`)

    expect(await screen.findByText(job.description)).toBeOnTheScreen()
  })

  test("the warranty and a possible callback show offline", async () => {
    const fryer = await createFryer({ warrantyEndsOn: "2099-03-01" })
    await createFryerJob(fryer, "completed")
    const app = await launchOffline(fryer.requester, "Under warranty")

    await scanFromHome(app, fryer.labelLink)

    await screen.findByText("Under warranty until Mar 2099")
    expect(screen.getByText("Possible callback")).toBeOnTheScreen()
  })

  test("a successful self-check is recorded in the equipment's history", async () => {
    const fryer = await createFryer()
    const app = await launchAndScan(fryer)

    await reportFix()

    await screen.findByText(/add it to the unit's history/)
    app.navigate("EquipmentDetail", { equipmentId: fryer.equipment.id })
    expect(
      await screen.findByText("Fixed by staff: Plug and breaker")
    ).toBeOnTheScreen()
  })

  test("an offline fix is recorded after a restart and a reconnect", async () => {
    const { requester, equipment, labelLink } = await createFryer()
    const app = await launchOffline(requester, "Left fryer")
    await scanFromHome(app, labelLink)
    await reportFix()
    await app.restart()

    network.goOnline()

    app.navigate("EquipmentDetail", { equipmentId: equipment.id })
    expect(
      await screen.findByText("Fixed by staff: Plug and breaker")
    ).toBeOnTheScreen()
  })

  test("a fix of removed equipment is reported as not recorded", async () => {
    const { approver, requester, equipment, labelLink } = await createFryer()
    const app = await launchOffline(requester, "Left fryer")
    await scanFromHome(app, labelLink)
    await reportFix()
    await approver.api.delete(`/equipment/${equipment.id}`)

    network.goOnline()

    expect(await screen.findByText(/couldn't add your fix/)).toBeOnTheScreen()
  })
})
