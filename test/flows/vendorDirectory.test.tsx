import { screen, userEvent } from "@testing-library/react-native"
import { createCredentials, signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { createHoodVendor, createPlan } from "test/api/maintenance"
import { createEquipment, createRestaurant } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { fillFields, pressText } from "test/interactions"
import { network } from "test/network"
import { createUuid } from "utils/createUuid"

describe("vendors", () => {
  test("a new vendor opens with a prompt for its rates", async () => {
    await openAsCoordinator("NewVendor")

    await fillFields({
      "Company name": `Keystone ${createUuid()}`,
      "ZIP codes served": "07030 10013",
    })
    await userEvent.press(screen.getByLabelText("Services"))
    await chooseFromSheet("Locksmith")
    await pressText("Done")
    await pressText("Add vendor")

    expect(await screen.findByText("1 service has no rates")).toBeOnTheScreen()
  })

  test("a postcode that the server rejects is named at its field", async () => {
    const { vendor } = await createVendor()
    await openAsCoordinator("EditVendor", { vendorId: vendor.id })

    await fillFields({ "ZIP codes served": "10013, 1001" })
    await pressText("Save")

    expect(
      await screen.findByText("“1001” is not a 5-digit postal code.")
    ).toBeOnTheScreen()
  })

  test("a vendor with rates but no user prompts for an invite", async () => {
    const { vendor, vendorUser } = await createVendor()
    const { api } = await signInAsRole("coordinator")
    await api.delete(`/members/${vendorUser.user.id}`)

    await openAsCoordinator("VendorDetail", { vendorId: vendor.id })

    expect(await screen.findByText("Invite someone")).toBeOnTheScreen()
  })

  test("one rate is applied to a whole group", async () => {
    const { vendor } = await createVendor()
    await openAsCoordinator("VendorDetail", { vendorId: vendor.id })

    await pressText("Set rates")
    await fillFields({
      "Hourly rate": "95,50",
      "After-hours rate": "140",
      "Trip fee": "0",
    })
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

  test("removed rates leave the category unpriced", async () => {
    const { vendor } = await createVendor({ categorySlug: "sign-repair" })
    await openAsCoordinator("VendorDetail", { vendorId: vendor.id })

    await pressText("Sign repair")
    await pressText("Remove these rates")
    await pressText("Remove")

    expect(await screen.findByText("1 service has no rates")).toBeOnTheScreen()
  })

  test("an offline search does not show the previous search's rows", async () => {
    const { vendor } = await createVendor()
    await openAsCoordinator("Tabs", { screen: "Vendors" })
    await fillFields({ "Name or ZIP code": vendor.name })
    await screen.findByText(vendor.name)
    network.goOffline()

    await fillFields({ "Name or ZIP code": "07030" })

    expect(
      await screen.findByText(/as soon as you're back online/)
    ).toBeOnTheScreen()
  })

  test("archiving offers to move the vendor's open job", async () => {
    const { job, vendor } = await createJob({ stage: "quoted" })
    const name = `Successor ${createUuid()}`
    await createVendor({ name })
    await openAsCoordinator("ArchiveVendor", { vendorId: vendor.id })
    await screen.findByText(new RegExp(`#${job.jobNumber}`))

    await pressText("Move work")
    await chooseFromSheet(name)
    await screen.findByText(`Move the work to ${name}?`)
    await pressText("Move work")

    expect(
      await screen.findByText("This vendor has no open jobs.")
    ).toBeOnTheScreen()
  })

  test("more work than one batch moves with one confirmation", async () => {
    const restaurant = await createRestaurant()
    const { id: vendorId } = await createHoodVendor()
    for (let index = 0; index < 11; index++) {
      const { id } = await createEquipment(restaurant)
      await createPlan(restaurant, { vendorId, equipmentId: id })
    }
    const { name } = await createHoodVendor()
    await openAsCoordinator("ArchiveVendor", { vendorId })
    await pressText("Move work")
    await chooseFromSheet(name)
    await screen.findByText(`Move the work to ${name}?`)

    await pressText("Move work")

    expect(
      await screen.findByText("This vendor has no plans.")
    ).toBeOnTheScreen()
  })

  test("a vendor is archived after a confirmation", async () => {
    const { vendor } = await createVendor()
    await openAsCoordinator("VendorDetail", { vendorId: vendor.id })

    await pressText("Archive vendor")
    await pressText("Archive")

    expect(await screen.findByText("This vendor is archived")).toBeOnTheScreen()
  })
})

describe("vendor import", () => {
  async function chooseSpreadsheet(row: string) {
    const { device } = await openAsCoordinator("VendorImport")
    const header =
      "Vendor,Services,ZIP codes,Hourly rate,After-hours rate,Trip fee,E-mail"
    device.files.pickDocument.mockResolvedValue(
      device.createFile("vendors.csv", "text/csv", `${header}\n${row}`)
    )
    await pressText("Choose a file")
  }

  test("one confirmation invites the imported vendors", async () => {
    const { email } = createCredentials()
    await chooseSpreadsheet(
      `Drift ${createUuid()},Snow removal,7030,90,135,60,${email}`
    )

    await pressText("Import 1 vendor")
    await pressText("Invite 1 vendor")

    await screen.findByText("1 invite sent")
    expect(await listEmails(email)).toHaveLength(1)
  })

  test("a vendor that got no invite is named", async () => {
    const { vendorUser } = await createVendor()
    const name = `Drift ${createUuid()}`
    await chooseSpreadsheet(
      `${name},Snow removal,07030,90,135,60,${vendorUser.user.email}`
    )

    await pressText("Import 1 vendor")
    await pressText("Invite 1 vendor")

    await screen.findByText("1 vendor wasn't invited")
    expect(screen.getByText(name)).toBeOnTheScreen()
  })

  test("the preview shows a rate that the import replaces", async () => {
    const { vendor } = await createVendor({ categorySlug: "sign-repair" })

    await chooseSpreadsheet(`${vendor.name},Sign repair,,90,150,50,`)

    expect(
      await screen.findByText(
        "Hourly rate (Sign repair): from “$100.00” to “$90.00”"
      )
    ).toBeOnTheScreen()
  })

  test("the template opens in the share sheet", async () => {
    const { device } = await openAsCoordinator("VendorImport")

    await pressText("Get the template")

    expect((await device.waitForSharedFile()).name).toBe("Vendors.xlsx")
  })

  test("a file with an invalid row shows the error and cannot be imported", async () => {
    await chooseSpreadsheet("Slush Plows,Snow removal,07030,ask,135,60,")

    expect(await screen.findByText(/“ask” is not an amount/)).toBeOnTheScreen()
    expect(screen.queryByText("Import 1 vendor")).toBeNull()
  })
})
