import { fireEvent, screen } from "@testing-library/react-native"
import {
  createEquipment,
  createLocation,
  createRestaurant,
  type Restaurant,
} from "test/api/restaurants"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

let restaurant: Restaurant

beforeEach(async () => {
  restaurant = await createRestaurant()
})

function openRoute(route) {
  return renderApp({
    account: restaurant.approver,
    route,
    params: { locationId: restaurant.location.id },
  })
}

describe("locations", () => {
  async function addLocation() {
    await openRoute("Locations")
    await pressText("Add location")
    await fillFields({
      "Location name": "Astoria",
      "Street address": "31 Ditmars Boulevard",
      City: "Queens",
      "ZIP or postal code": "11105",
    })
    await pressText("Save")
  }

  test("a new location appears in the list", async () => {
    await addLocation()

    expect(
      await screen.findByText("31 Ditmars Boulevard, Queens")
    ).toBeOnTheScreen()
  })

  test("saving an incomplete form shows field errors", async () => {
    await openRoute("Locations")
    await pressText("Add location")

    await pressText("Save")

    expect(await screen.findByText(/Check the marked fields/)).toBeOnTheScreen()
  })

  test("a failed save shows a toast and keeps the form", async () => {
    network.failRequests("POST /locations")

    await addLocation()

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue("Astoria")).toBeOnTheScreen()
  })

  test("edited access notes show on the location", async () => {
    await openRoute("LocationDetail")
    await pressText("Edit")

    await fillFields({ "Access notes": "Ring at the side door." })
    await pressText("Save")

    expect(await screen.findByText("Ring at the side door.")).toBeOnTheScreen()
  })

  test("an archived location can be restored", async () => {
    await createLocation(restaurant, "Astoria")
    await openRoute("LocationDetail")
    await pressLabel("Archive location")
    await pressText("Archive")
    await waitUntilRemoved("Archive Downtown?")

    await pressText("Restore location")

    expect(await screen.findByText("Add equipment")).toBeOnTheScreen()
  })
})

describe("equipment", () => {
  test("new equipment is saved with its data-plate photo", async () => {
    await openRoute("EquipmentForm")
    await fillFields({ Name: "Left fryer" })
    await pressLabel("Service it needs")
    fireEvent.changeText(await screen.findByRole("searchbox"), "fryer")
    await pressText("Fryer repair")
    await pressLabel("Add a photo")
    await pressText("Take a photo")
    await screen.findByLabelText("Remove photo 1")

    await pressText("Save")

    await screen.findByText("Equipment added")
    expect(await restaurant.approver.api.get("/equipment")).toMatchObject({
      results: [
        { label: "Left fryer", dataPlatePhoto: { id: expect.any(String) } },
      ],
    })
  })

  test("edited equipment is updated in its location's list", async () => {
    await createEquipment(restaurant)
    await openRoute("LocationDetail")
    await pressText("Prep sink")
    await pressLabel("More actions")
    await pressText("Edit details")

    await fillFields({ Name: "Bar sink" })
    await pressText("Save")

    await screen.findByText("History")
    await pressLabel("Back")
    await screen.findByText("Add equipment")
    expect(await screen.findByText("Bar sink")).toBeOnTheScreen()
  })

  test("removed equipment is no longer in its location's list", async () => {
    await createEquipment(restaurant)
    await openRoute("LocationDetail")
    await pressText("Prep sink")
    await pressLabel("More actions")

    await pressText("Remove equipment")
    await pressText("Remove")

    expect(await screen.findByText("No equipment yet")).toBeOnTheScreen()
  })
})
