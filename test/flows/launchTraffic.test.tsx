import { screen, waitFor } from "@testing-library/react-native"
import { millisecondsInDay } from "date-fns/constants"
import { createJob, type JobScenario } from "test/api/jobs"
import { createEquipment } from "test/api/restaurants"
import { fillFields, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

const HOME_TEXT = "Finding a vendor · 1"
const EQUIPMENT_LABEL = "Basement cooler"
const LIST_PATHS = ["/categories", "/locations", "/equipment"]

let scenario: JobScenario

beforeAll(async () => {
  scenario = await createJob()
  await createEquipment(scenario, { label: EQUIPMENT_LABEL })
})

afterEach(() => {
  jest.spyOn(Date, "now").mockRestore()
})

function countReads(path) {
  return network.countRequests(`GET ${path}`)
}

async function signInThroughForm() {
  const { email, password } = scenario.requester
  const app = await renderApp({ route: "SignIn" })
  await fillFields({ "E-mail": email, Password: password })
  await pressText("Sign in")
  await screen.findByText(HOME_TEXT)
  return app
}

async function signInAndOpenRequestForm() {
  const app = await signInThroughForm()
  app.navigate("RequestService")
  await screen.findByText(EQUIPMENT_LABEL)
  return app
}

test("Home and the request form share one request for each list", async () => {
  await signInAndOpenRequestForm()

  expect(LIST_PATHS.map(countReads)).toEqual([1, 1, 1])
})

test("the socket connects with the token of the sign-in", async () => {
  await signInAndOpenRequestForm()
  await waitFor(() => expect(network.hasOpenSocket()).toBe(true))

  expect(network.countRequests("POST /auth/refresh")).toBe(0)
})

test("job details are prefetched only after the request form's lists", async () => {
  const jobPath = `/jobs/${scenario.job.id}`
  const releaseCategories = network.holdRequests("GET /categories")
  await signInThroughForm()
  await waitFor(() => expect(countReads("/equipment")).toBe(1))
  expect(countReads(jobPath)).toBe(0)

  releaseCategories()

  await waitFor(() => expect(countReads(jobPath)).toBe(1))
})

test("the next day's launch revalidates each stored list once, with no body", async () => {
  const app = await signInAndOpenRequestForm()
  const getTime = Date.now
  jest
    .spyOn(Date, "now")
    .mockImplementation(() => getTime() + millisecondsInDay)

  await app.restart()

  for (const path of LIST_PATHS) {
    await waitFor(() =>
      expect(network.listResponseStatuses(`GET ${path}`)).toEqual([200, 304])
    )
  }
})
