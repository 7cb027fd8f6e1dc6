import { fireEvent, screen } from "@testing-library/react-native"
import en from "locales/en"
import { createCredentials, signIn, signInAsRole } from "test/api/accounts"
import { createRestaurant, type Restaurant } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet } from "test/coordinatorSteps"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

let restaurant: Restaurant

beforeAll(async () => {
  restaurant = await createRestaurant()
})

async function submitSignIn({ email, password }) {
  await fillFields({ "E-mail": email, Password: password })
  await pressText("Sign in")
}

async function submitSignUp(
  { email, password },
  { approvalLimit = "", phone = "" } = {}
) {
  await renderApp()
  await pressText("Set up my restaurant")
  await fillFields({ "Restaurant name": "Café Ñandú" })
  await pressText("Continue")
  await fillFields({
    "Location name": "Downtown",
    "Street address": "12 Mercer Street",
    City: "New York",
    "ZIP or postal code": "10013",
    "Contact phone": phone,
  })
  await pressText("Continue")
  await fillFields({ "Approval limit": approvalLimit })
  await pressText("Continue")
  await fillFields({
    "Your name": "Ana Ruiz",
    "E-mail": email,
    Password: password,
  })
  await pressText("Create account")
}

async function openLocationStep(country: string) {
  await renderApp()
  await pressText("Set up my restaurant")
  await fillFields({ "Restaurant name": "Juniper Kitchen" })
  await pressLabel("Country")
  await chooseFromSheet(country)
  await pressText("Continue")
}

describe("sign-up", () => {
  test("acceptance check 1: a new organisation starts on an empty Home", async () => {
    await submitSignUp(createCredentials())

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen()
    expect(
      screen.getByRole("button", { name: "Request service" })
    ).toBeOnTheScreen()
  })

  test("a retry after a lost response signs the user in", async () => {
    network.loseNextResponse("POST /auth/signup")
    await submitSignUp(createCredentials())
    await screen.findByText(en.errors.network)

    await pressText("Create account")

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen()
  })

  test("the time zone follows the chosen country", async () => {
    await openLocationStep("Australia")

    expect(await screen.findByText(/^Sydney/)).toBeOnTheScreen()
  })

  test.each(["San Francisco", "PST"])(
    "%s finds its time zone",
    async (search) => {
      await openLocationStep("United States")
      await pressLabel("Time zone")

      fireEvent.changeText(await screen.findByRole("searchbox"), search)

      expect(
        screen.getByRole("radio", { name: /^Los Angeles/ })
      ).toBeOnTheScreen()
      expect(screen.queryByRole("radio", { name: /^Chicago/ })).toBeNull()
    }
  )

  test("the approval limit is saved as it was typed", async () => {
    const credentials = createCredentials()

    await submitSignUp(credentials, { approvalLimit: "1,250" })
    await screen.findByText("No jobs yet")

    const { api } = await signIn(credentials)
    expect(await api.get("/organisation")).toMatchObject({
      approvalLimit: "1250.00",
    })
  })

  test("a duplicate e-mail address shows a field error", async () => {
    await submitSignUp(restaurant.approver)

    expect(
      await screen.findByHintText(/already has an account/)
    ).toHaveDisplayValue(restaurant.approver.email)
  })

  test("a rejected contact phone reopens the location step", async () => {
    await submitSignUp(createCredentials(), { phone: "0142" })

    expect(await screen.findByHintText(/area code/)).toHaveDisplayValue("0142")
  })

  test("going back returns to the previous step with its values", async () => {
    const app = await renderApp({ route: "SignUp" })
    await fillFields({ "Restaurant name": "Café Ñandú" })
    await pressText("Continue")
    await screen.findByLabelText("Location name")

    app.goBack()

    expect(await screen.findByDisplayValue("Café Ñandú")).toBeOnTheScreen()
  })
})

describe("sign-in", () => {
  test.each([
    [
      "an approver",
      () => restaurant.approver,
      ["Home", "Jobs", "Maintenance", "Payments", "Account"],
    ],
    [
      "a requester",
      () => restaurant.requester,
      ["Home", "Jobs", "Maintenance", "Account"],
    ],
    [
      "a vendor",
      async () => (await createVendor()).vendorUser,
      ["Inbox", "Schedule", "Jobs", "Invoices", "Account"],
    ],
    [
      "a coordinator",
      () => signInAsRole("coordinator"),
      ["Queue", "Vendors", "Restaurants", "Account"],
    ],
  ])(
    "%s sees the tabs of that role",
    async (_role, getAccount, expectedTabs) => {
      await renderApp({ route: "SignIn" })

      await submitSignIn(await getAccount())

      await screen.findByText("Account")
      const tabBarTabs = screen.getAllByRole("tab").slice(-expectedTabs.length)
      expect(
        tabBarTabs.map((tab) => tab.props.accessibilityLabel.split(",")[0])
      ).toEqual(expectedTabs)
    }
  )

  test("a wrong password shows the server's error message", async () => {
    await renderApp({ route: "SignIn" })

    await submitSignIn({ ...restaurant.approver, password: "wrong" })

    expect(
      await screen.findByText(/Wrong e-mail or password/)
    ).toBeOnTheScreen()
  })

  test("a timeout shows a toast and keeps the form", async () => {
    await renderApp({ route: "SignIn" })
    network.timeOutNextRequest("POST /auth/signin")

    await submitSignIn(restaurant.approver)

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(
      restaurant.approver.password
    )
  })

  test("an e-mailed code resets a forgotten password", async () => {
    const { email } = (await createRestaurant()).approver
    await renderApp({ route: "SignIn" })
    await fillFields({ "E-mail": email })
    await pressText("Forgot your password?")
    await pressText("Send code")
    await screen.findByText("Check your e-mail")

    const [{ body }] = await listEmails(email)
    await fillFields({
      Code: body.match(/\b[A-Z\d]{5}-[A-Z\d]{5}\b/)![0],
      "New password": "lowboy hinge 77",
    })
    await pressText("Save and sign in")

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen()
  })
})

describe("joining by invite", () => {
  test("the link in the e-mail fills in the code and the address", async () => {
    const { email, password } = createCredentials()
    await restaurant.approver.api.post("/invites", { email, role: "requester" })
    const [{ body }] = await listEmails(email)
    const app = await renderApp()

    app.device.receiveLink(body.match(/http\S+\/open\/invite\S+/)![0])
    await fillFields({ "Your name": "Ana Ruiz", Password: password })
    await pressText("Join")

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen()
  })

  test("a wrong code shows a field error", async () => {
    const { email, password } = createCredentials()
    await renderApp()
    await pressText("I have an invite code")

    await fillFields({
      "Invite code": "AAAAA-AAAAA",
      "Your name": "Ana Ruiz",
      "E-mail": email,
      Password: password,
    })
    await pressText("Join")

    expect(
      await screen.findByHintText(/That code isn't valid/)
    ).toHaveDisplayValue("AAAAA-AAAAA")
  })
})
