import { randomUUID } from "node:crypto"
import type { Schemas } from "services/api/types"
import { expect, test } from "../browser/fixtures"
import type { PreviewApp } from "../browser/PreviewApp"
import { getButton } from "./interactions"
import { getTranslation } from "./getTranslation"

type RoleScreens = { role: Schemas["Role"]; tabs: string[]; routes: string[] }

/** The screens that have no content until the server responds. */
const SCREENS: RoleScreens[] = [
  {
    role: "approver",
    tabs: ["Home", "Jobs", "Maintenance", "Payments"],
    routes: [
      "Cards",
      "EditRequest",
      "EquipmentDetail",
      "EquipmentForm",
      "InspectionItem",
      "InspectionRecord",
      "InvoiceApproval",
      "JobDetail",
      "KitchenProfile",
      "LocationDetail",
      "LocationForm",
      "Locations",
      "NotificationSettings",
      "Notifications",
      "Organisation",
      "PlanDetail",
      "Receipt",
      "RequestService",
      "SnoozedRecommendations",
      "Team",
      "Invite",
      "ChangeLog",
      "UpcomingVisits",
    ],
  },
  {
    role: "vendor",
    tabs: ["Inbox", "Schedule", "VendorJobs", "Invoices"],
    routes: [
      "BusinessDetails",
      "FinishVisit",
      "InvoiceEditor",
      "OfferSlots",
      "QuoteEditor",
      "VendorRates",
      "VisitTime",
    ],
  },
  {
    role: "coordinator",
    tabs: ["Queue", "Vendors", "Organisations"],
    routes: [
      "AssignVendor",
      "Coordinators",
      "DraftQueue",
      "EditPlan",
      "EditRecommendation",
      "EditVendor",
      "LocationMaintenance",
      "MaintenanceRules",
      "RatesForm",
      "OrganisationDetail",
      "VendorDetail",
      "VendorUsers",
    ],
  },
]

const DATA_REQUESTS = /^GET \/(?!health)/

// No request reaches the server, so these IDs need not exist.
const PARAMS = Object.fromEntries(
  [
    "categoryId",
    "equipmentId",
    "invoiceId",
    "jobId",
    "locationId",
    "orgId",
    "planId",
    "recommendationId",
    "vendorId",
  ].map((name) => [name, randomUUID()])
)

async function visitScreens(
  app: PreviewApp,
  { tabs, routes }: RoleScreens,
  onVisit: (screenName: string) => Promise<void>
): Promise<void> {
  for (const screen of tabs) {
    await app.navigate("Tabs", { screen })
    await onVisit(screen)
  }
  for (const route of routes) {
    await app.navigate("Tabs", { screen: "Account" })
    await app.navigate(route, PARAMS)
    await onVisit(route)
  }
}

for (const screens of SCREENS) {
  const { role } = screens

  test(`${role}: a loading screen shows a skeleton`, async ({ app, page }) => {
    const skeleton = page
      .getByRole("progressbar", {
        name: getTranslation("common:states.loading"),
      })
      .last()
    await app.network.holdRequests(DATA_REQUESTS)
    await app.open({ role })

    await visitScreens(app, screens, async (screenName) => {
      await expect.soft(skeleton, screenName).toBeVisible()
      await app.capture(`${screenName}-loading`)
    })
  })

  test(`${role}: a failed screen offers Retry`, async ({ app, page }) => {
    await app.network.failRequests(DATA_REQUESTS)
    await app.open({ role })

    await visitScreens(app, screens, async (screenName) => {
      await expect
        .soft(getButton(page, "common:actions.retry"), screenName)
        .toBeVisible()
      await app.capture(`${screenName}-failed`)
    })
  })

  test(`${role}: an offline tab without cached data shows the offline state`, async ({
    app,
    page,
  }) => {
    const heading = page
      .getByRole("heading", {
        name: getTranslation("common:states.offlineTitle"),
      })
      .last()
    await app.network.failRequests(DATA_REQUESTS)
    await app.open({ role })
    await app.network.goOffline()

    await visitScreens(app, { ...screens, routes: [] }, async (screenName) => {
      await expect.soft(heading, screenName).toBeVisible()
      await app.capture(`${screenName}-offline`)
    })
  })
}
