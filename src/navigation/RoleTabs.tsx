import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import { TAB_NAMES_BY_ROLE, TABS } from "./tabs"
import type { TabParamList } from "./types"

const Tab = createBottomTabNavigator<TabParamList>()

export default function RoleTabs(): ReactNode {
  const { t } = useTranslation("navigation")
  const { role } = useCurrentUser()

  return (
    <Tab.Navigator screenOptions={{ headerShown: false, animation: "fade" }}>
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{ tabBarLabel: t(name), tabBarIcon: TABS[name].renderIcon }}
        />
      ))}
    </Tab.Navigator>
  )
}
