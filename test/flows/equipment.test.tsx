import { screen } from "@testing-library/react-native"
import { createFryer, createFryerJob } from "test/api/equipment"
import { createEquipment, createRestaurant } from "test/api/restaurants"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function openList(account) {
  return renderTab(account, "Maintenance", { segment: "equipment" })
}

function openEquipment(account, equipment) {
  const params = { equipmentId: equipment.id }
  return renderApp({ account, route: "EquipmentDetail", params })
}

function openJob(account, job, route = "JobDetail") {
  return renderApp({ account, route, params: { jobId: job.id } })
}

describe("equipment list", () => {
  test("a search by serial number lists only that equipment", async () => {
    const fryer = await createFryer()
    await createEquipment(fryer, { label: "Prep sink" })
    await openList(fryer.requester)
    await screen.findByText("Prep sink")

    await fillFields({ "Search by name, area or serial": "G18-004471" })

    await waitUntilRemoved("Prep sink")
    expect(screen.getByText("Left fryer")).toBeOnTheScreen()
  })

  test("a location's labels open in the share sheet", async () => {
    const { device } = await openList((await createFryer()).requester)

    await pressLabel("Equipment actions for Downtown")
    await pressText("Print QR labels")

    expect(await device.waitForSharedFile()).toMatchObject({
      name: "QR-Downtown.pdf",
    })
  })
})

describe("equipment screen", () => {
  test("the history lists the work done and what it cost", async () => {
    const fryer = await createFryer()
    await createFryerJob(fryer, "invoice_approved", "735.00")
    await openList(fryer.requester)

    await pressText("Just repaired")

    await screen.findByText("Replaced the drain assembly.")
    expect(screen.getByText("$735")).toBeOnTheScreen()
  })

  test("a history that failed to load can be retried", async () => {
    const { approver, equipment } = await createFryer()
    network.holdSockets()
    const stopFailing = network.failRequests(/\/history$/)
    await openEquipment(approver, equipment)
    await screen.findByText("Retry")
    stopFailing()

    await pressText("Retry")

    expect(await screen.findByText("No service yet")).toBeOnTheScreen()
  })

  test("the equipment's label opens in the share sheet", async () => {
    const { requester, equipment } = await createFryer()
    const { device } = await openEquipment(requester, equipment)

    await pressText("Print QR label")

    expect(await device.waitForSharedFile()).toMatchObject({
      name: "QR-Left-fryer.pdf",
    })
  })

  test("a requester has no edit or remove action", async () => {
    const { requester, equipment } = await createFryer()

    await openEquipment(requester, equipment)

    await screen.findByText("Hotside GF-45")
    expect(screen.queryByLabelText("More actions")).toBeNull()
  })

  test("restored equipment accepts requests again", async () => {
    const { approver, equipment } = await createFryer()
    await approver.api.patch(`/equipment/${equipment.id}`, { isArchived: true })
    await openEquipment(approver, equipment)

    await pressText("Restore equipment")
    await pressText("Request service")

    expect(await screen.findByText("What is it doing?")).toBeOnTheScreen()
  })
})

describe("import", () => {
  async function pickSpreadsheet(row) {
    const { approver } = await createRestaurant()
    const { device } = await openList(approver)
    device.files.pickDocument.mockResolvedValue(
      device.createFile(
        "units.csv",
        "text/csv",
        `Name,Category,Installed\n${row}`
      )
    )
    await pressText("Import a spreadsheet")
    await pressText("Choose a file")
  }

  test("previewed equipment is added to the list", async () => {
    await pickSpreadsheet("Pastry oven,Oven,03/04/2021")
    await screen.findByText(/Installed March 4, 2021/)

    await pressText("Import 1 unit")
    await pressText("Done")

    expect(await screen.findByText("Pastry oven")).toBeOnTheScreen()
  })

  test("an invalid row shows its error and blocks the import", async () => {
    await pickSpreadsheet("Pastry oven,Ovn repair,")

    await screen.findByText(/Did you mean “Oven repair”/)
    expect(screen.queryByText("Import 1 unit")).toBeNull()
  })
})

describe("a job's equipment", () => {
  test("a quote shows the replacement cost calculation", async () => {
    const fryer = await createFryer()
    await createFryerJob(fryer, "invoice_approved", "1200.00")
    const { job } = await createFryerJob(fryer, "quoted", "600.00")

    await openJob(fryer.approver, job)

    expect(
      await screen.findByText(
        /\(\$600\).*\(\$1,200\) come to \$1,800, which is 60%/
      )
    ).toBeOnTheScreen()
  })

  test("an approver sees the warranty warning beside the quote", async () => {
    const fryer = await createFryer({ warrantyEndsOn: "2099-03-01" })
    const { job } = await createFryerJob(fryer, "quoted")

    await openJob(fryer.approver, job)

    expect(
      await screen.findByText("Under warranty until Mar 2099")
    ).toBeOnTheScreen()
  })

  test("a coordinator sees a duplicate warning before assigning", async () => {
    const fryer = await createFryer()
    await createFryerJob(fryer, "submitted")
    const { job, coordinator } = await createFryerJob(fryer, "submitted")

    await openJob(coordinator, job, "AssignVendor")

    expect(
      await screen.findByText("This unit has another open job")
    ).toBeOnTheScreen()
  })

  test("warnings that fail to load show an error", async () => {
    const { job, approver } = await createFryerJob(
      await createFryer(),
      "quoted"
    )
    network.holdSockets()
    network.failRequests(`GET /jobs/${job.id}/equipment`)

    await openJob(approver, job)

    expect(
      await screen.findByText(/couldn't check this unit/)
    ).toBeOnTheScreen()
  })

  test("a job links to its equipment's screen", async () => {
    const { job, requester } = await createFryerJob(
      await createFryer(),
      "submitted"
    )
    await openJob(requester, job)

    await pressText("Equipment history")

    expect(await screen.findByText("Print QR label")).toBeOnTheScreen()
  })

  test("the vendor reads past notes without the earlier vendor or price", async () => {
    const fryer = await createFryer()
    const { vendor } = await createFryerJob(fryer, "invoice_approved", "735.00")
    const { job, vendorUser } = await createFryerJob(fryer, "accepted")
    await openJob(vendorUser, job)

    await pressText("Equipment history")

    await screen.findByText("Replaced the drain assembly.")
    expect(screen.queryByText(vendor.name, { exact: false })).toBeNull()
    expect(screen.queryByText(/\$735/)).toBeNull()
  })
})
