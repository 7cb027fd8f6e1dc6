import { createFryer, createFryerJob } from "../api/equipment"
import { uploadPhoto } from "../api/photos"
import { createEquipment, createRestaurant } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { fillFields, getButton, pressButton, pressRow } from "./interactions"
import { getTranslation } from "./getTranslation"

const EQUIPMENT_TAB = {
  route: "Tabs",
  params: { screen: "Maintenance", params: { segment: "equipment" } },
}

test("list and detail", async ({ app, page }) => {
  await app.open({ role: "approver", ...EQUIPMENT_TAB })
  await app.capture("list")
  await pressRow(
    page,
    getTranslation("equipment:list.actionsAt", { name: "Canal Street" })
  )
  await app.capture("list-menu")
  await pressButton(page, "common:actions.close")
  await fillFields(page, { "equipment:list.search": "zzzz" })
  await app.capture("list-no-matches")
  await fillFields(page, { "equipment:list.search": "fryer" })
  await app.capture("list-search")
  await pressRow(page, "Left fryer")
  await app.capture("detail")
  await pressButton(page, "common:actions.more")
  await app.capture("detail-menu")
  await pressButton(page, "equipment:detail.remove")
  await page
    .getByRole("button", { name: getTranslation("common:actions.cancel") })
    .last()
    .waitFor()
  await app.capture("detail-remove")
  await pressButton(page, "common:actions.close")
  await pressButton(page, "jobStatus:steps.approve_quote.own.title")
  await app.capture("quote-advice")
  await pressButton(page, "common:actions.back")
})

test("list states", async ({ app, page }) => {
  const { approver } = await createRestaurant()
  await app.network.failRequests("GET /equipment")
  await app.open({ account: approver, ...EQUIPMENT_TAB })
  await getButton(page, "common:actions.retry").waitFor()
  await app.capture("list-failed")
  await app.network.restoreRequests()
  await pressButton(page, "common:actions.retry")
  await app.capture("list-empty")
  await app.network.holdRequests("GET /equipment")
  await app.open({ account: approver, ...EQUIPMENT_TAB })
  await app.capture("list-loading")
})

test("detail states", async ({ app, page }) => {
  const fryer = await createFryer({
    label: "Double-basket fryer beside the pastry station",
    warrantyEndsOn: "2029-03-01",
    replacementCost: null,
  })
  const { approver, requester, equipment } = fryer
  await createFryerJob(fryer, "paid", "12735.50")
  await requester.api.post(`/equipment/${equipment.id}/self-check-fixes`, {
    selfCheck: "power",
    description: "Not heating.",
  })
  const [newEquipment, slowEquipment, failingEquipment, uncachedEquipment] =
    await Promise.all(Array.from({ length: 4 }, () => createEquipment(fryer)))
  const archivedEquipment = await createEquipment(fryer)
  await approver.api.patch(`/equipment/${archivedEquipment.id}`, {
    isArchived: true,
  })

  function openEquipment(equipmentId?: string) {
    return app.navigate("EquipmentDetail", { equipmentId })
  }

  await app.open({ account: approver })
  await openEquipment(equipment.id)
  await app.capture("detail-incomplete")
  await openEquipment(newEquipment?.id)
  await app.capture("detail-empty")
  await openEquipment(archivedEquipment.id)
  await app.capture("detail-archived")
  await app.network.failRequests(
    `GET /equipment/${failingEquipment?.id}/history`
  )
  await openEquipment(failingEquipment?.id)
  await getButton(page, "common:actions.retry").waitFor()
  await app.capture("detail-failed")
  await app.network.holdRequests(`GET /equipment/${slowEquipment?.id}/history`)
  await openEquipment(slowEquipment?.id)
  await app.capture("detail-loading")
  await app.network.goOffline()
  await openEquipment(uncachedEquipment?.id)
  await page.getByText(getTranslation("common:states.offlineMessage")).waitFor()
  await app.capture("detail-offline")
})

test("scanner and warnings", async ({ app, page }) => {
  const fryer = await createFryer({ warrantyEndsOn: "2029-03-01" })
  await fryer.approver.api.patch(`/equipment/${fryer.equipment.id}`, {
    dataPlatePhotoId: (await uploadPhoto(fryer.approver)).id,
  })
  await createFryerJob(fryer, "paid", "735.00")
  const acceptedScenario = await createFryerJob(fryer, "accepted")
  const submitted = await createFryerJob(fryer, "submitted")

  async function scanCode(text: string) {
    await page.getByLabel("QR code text").fill(text)
    await page.keyboard.press("Enter")
  }

  await app.open({ account: fryer.requester })
  await app.capture("home")
  await pressButton(page, "equipment:scan.title")
  await app.capture("scan")
  await scanCode("https://example.com/menu")
  await app.capture("scan-other-code")
  await scanCode(fryer.labelLink)
  await app.capture("request-warnings")
  await app.denyPermission("camera")
  await app.navigate("ScanLabel")
  await app.capture("scan-denied")

  await app.open({
    account: submitted.coordinator,
    route: "AssignVendor",
    params: { jobId: submitted.job.id },
  })
  await app.capture("assign-warnings")

  await app.open({
    account: acceptedScenario.vendorUser,
    route: "JobDetail",
    params: { jobId: acceptedScenario.job.id },
  })
  await app.capture("vendor-job")
  await pressButton(page, "equipment:record.open")
  await app.capture("vendor-record")
})

test("import", async ({ app, page }) => {
  const { approver, location } = await createFryer()

  function chooseRows(buttonKey: string, rows: string[]) {
    const header =
      "Name;Category;Serial;Installed;Warranty;Replacement cost;Notes"
    return app.chooseFiles(
      page.getByRole("button", { name: getTranslation(buttonKey) }),
      {
        name: "Kitchen inventory.csv",
        mimeType: "text/csv",
        buffer: Buffer.from([header, ...rows].join("\n")),
      }
    )
  }

  await app.open({
    account: approver,
    route: "EquipmentImport",
    params: { locationId: location.id },
  })
  await app.capture("import")
  await chooseRows("coordinator:import.pick", [
    "Pastry oven;Ovn repair",
    "Bar ice;Ice machine;1.23457E+11",
  ])
  await app.capture("import-errors")
  await chooseRows("coordinator:import.pickAgain", [
    "Fryer 1;Fryer;G18-004471",
    "Cámara fría;Walk-in cooler;P19-2204;03/04/2021;03/04/2029;14000",
  ])
  await app.capture("import-preview")
  await pressRow(page, getTranslation("equipment:import.save", { count: 2 }))
  await app.capture("import-done")
})
