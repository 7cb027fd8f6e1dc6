import { accountScreens } from "screens/account/routes"
import { coordinatorScreens } from "screens/coordinator/routes"
import { equipmentScreens } from "screens/equipment/routes"
import { exportsScreens } from "screens/exports/routes"
import { jobScreens } from "screens/job/routes"
import { maintenanceScreens } from "screens/maintenance/routes"
import { myVendorsScreens } from "screens/myVendors/routes"
import { notificationsScreens } from "screens/notifications/routes"
import { paymentsScreens } from "screens/payments/routes"
import { requestScreens } from "screens/request/routes"
import { restaurantScreens } from "screens/restaurant/routes"
import { vendorScreens } from "screens/vendor/routes"
import RoleTabs from "./RoleTabs"

export const signedInScreens = {
  Tabs: RoleTabs,
  ...accountScreens,
  ...coordinatorScreens,
  ...equipmentScreens,
  ...exportsScreens,
  ...jobScreens,
  ...maintenanceScreens,
  ...myVendorsScreens,
  ...notificationsScreens,
  ...paymentsScreens,
  ...requestScreens,
  ...restaurantScreens,
  ...vendorScreens,
}
