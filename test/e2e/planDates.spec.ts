import { createPlan } from "../api/maintenance"
import { createRestaurant } from "../api/restaurants"
import { expect, test } from "../browser/fixtures"

// Jest can't change the time zone for one test.
test.use({ timezoneId: "America/Los_Angeles" })

test("a due date is not shifted on a device west of UTC", async ({
  app,
  page,
}) => {
  const year = new Date().getFullYear() + 1
  const restaurant = await createRestaurant()
  const plan = await createPlan(restaurant, { nextDue: `${year}-11-01` })

  await app.open({
    account: restaurant.approver,
    route: "PlanDetail",
    params: { planId: plan.id },
  })

  await expect(page.getByText(`November 1, ${year}`)).toBeVisible()
})
