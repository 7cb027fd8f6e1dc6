import { screen } from "@testing-library/react-native"
import { signInAsRole } from "test/api/accounts"
import { createRestaurant, signUp } from "test/api/restaurants"
import { suggestVendor } from "test/api/vendorPreferences"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { submitReason } from "test/jobDetailSteps"
import { renderApp } from "test/renderApp"

const PENDING_STATUS = "We're agreeing on rates with them"

describe("an owner", () => {
  test("suggests a vendor from the setup list", async () => {
    await renderApp({ account: await signUp() })
    await pressText("Tell us about vendors you trust")
    await pressText("Add a vendor you trust")

    await fillFields({ "Company name": "Sal's Plumbing" })
    await pressLabel("What they do")
    await chooseFromSheet("Plumbing")
    await pressText("Done")
    await pressText("Send to Pilotlight")

    expect(await screen.findByText(PENDING_STATUS)).toBeOnTheScreen()
  })

  test("withdraws a suggestion", async () => {
    const restaurant = await createRestaurant()
    await suggestVendor(restaurant)
    await renderApp({ account: restaurant.approver, route: "MyVendors" })

    await pressText(PENDING_STATUS)
    await pressText("Remove from my list")

    expect(
      await screen.findByText("Already have a plumber you trust?")
    ).toBeOnTheScreen()
  })

  test("opens a declined suggestion from its notification", async () => {
    const restaurant = await createRestaurant()
    const { id } = await suggestVendor(restaurant)
    const { api } = await signInAsRole("coordinator")
    await api.post(`/vendor-suggestions/${id}/decline`, { reason: "No answer" })
    await renderApp({ account: restaurant.approver, route: "Notifications" })

    await pressText("We couldn't add your vendor")
    await pressText("We couldn't add them")

    expect(await screen.findByText("No answer")).toBeOnTheScreen()
  })
})

describe("a coordinator", () => {
  async function openSuggestion() {
    const { id } = await suggestVendor(await createRestaurant())
    await openAsCoordinator("VendorSuggestion", { suggestionId: id })
  }

  test("adds the vendor with rates, and is prompted to invite it", async () => {
    await openSuggestion()

    await pressText("Add with rates")
    await fillFields({
      "Hourly rate": "95",
      "After-hours rate": "140",
      "Trip fee": "50",
    })
    await pressText("Add vendor")

    expect(await screen.findByText("Invite someone")).toBeOnTheScreen()
  })

  test("links an existing vendor", async () => {
    const { vendor } = await createVendor()
    await openSuggestion()

    await pressText("Link to an existing vendor")
    await chooseFromSheet(vendor.name)
    await pressText("Link")

    expect(
      await screen.findByText("Added to the vendors of Juniper Kitchen.")
    ).toBeOnTheScreen()
  })

  test("declines with a reason", async () => {
    await openSuggestion()

    await pressText("Decline")
    await submitReason("They have retired", "Decline")

    expect(await screen.findByText("Declined")).toBeOnTheScreen()
  })
})
