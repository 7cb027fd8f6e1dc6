import { screen } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import { createRestaurant } from "test/api/restaurants"
import { fillFields, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

/** Serves `rows` in pages, since the invite rate limit forbids creating so many. */
function stubPages(path: string, rows: object[]) {
  network.interceptRequests(`GET ${path}`, async (request) => {
    const { searchParams } = new URL(request.url)
    const start = Number(searchParams.get("cursor"))
    const end = start + Number(searchParams.get("pageSize"))
    return Response.json({
      results: rows.slice(start, end),
      next: end < rows.length ? `${path}?cursor=${end}` : null,
    })
  })
}

beforeEach(async () => {
  const { approver, location } = await createRestaurant()
  const { results } = await approver.api.get<Schemas["MemberPage"]>("/members")
  const requester = results.find(({ role }) => role === "requester")
  const numbers = Array.from({ length: 300 }, (_, index) => index + 1)
  stubPages(
    "/locations",
    numbers.map((number) => ({
      ...location,
      id: `location-${number}`,
      name: `Store ${number}`,
    }))
  )
  stubPages(
    "/members",
    numbers.map((number) => ({
      ...requester,
      id: `member-${number}`,
      name: `Cook ${number}`,
      email: `cook${number}@example.com`,
      locationIds: [`location-${number}`],
    }))
  )
  await renderApp({ account: approver, route: "Team" })
  await screen.findByText("Members · 300")
})

test("a search of the team finds a member of the last page", async () => {
  await fillFields({ "Name, e-mail or role": "cook 300" })

  expect(await screen.findByText("Cook 300")).toBeOnTheScreen()
})

test("the team is filtered by a location of the last page", async () => {
  await pressText("All locations")
  await fillFields({ Search: "store 300" })
  await pressText("Store 300")

  expect(await screen.findByText("Cook 300")).toBeOnTheScreen()
})
