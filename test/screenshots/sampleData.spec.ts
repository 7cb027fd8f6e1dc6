import devAccounts from "../../dev/accounts.json"
import { signIn } from "../api/accounts"
import { test } from "../browser/fixtures"

test("the owner's invoices", async ({ app }) => {
  await app.open({ role: "approver" })
  await app.capture("home")

  await app.navigate("Tabs", { screen: "Payments" })
  await app.capture("to-pay")

  await app.navigate("InvoiceApproval")
  await app.capture("to-approve")
})

test("the office's schedule and invoices", async ({ app }) => {
  await app.open({ role: "vendor" })

  await app.navigate("Tabs", { screen: "Schedule" })
  await app.capture("schedule")

  await app.navigate("Tabs", { screen: "Invoices" })
  await app.capture("invoices")
})

test("the technician's day", async ({ app }) => {
  const login = devAccounts.find(
    (account) => account.accessLevel === "technician"
  )!
  await app.open({ account: await signIn(login) })
  await app.capture("today")
})
