import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import { useQueryClient } from "@tanstack/react-query"
import TabBar from "components/TabBar/TabBar"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useAccountSync } from "services/session/useAccountSync"
import { useCurrentUser } from "services/session/useCurrentUser"
import { listTabNames, TABS } from "./tabs"
import type { TabParamList } from "./types"
import { useTabBadges } from "./useTabBadges"

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />
}

export default function RoleTabs(): ReactNode {
  const { t } = useTranslation("navigation")
  const user = useCurrentUser()
  const badges = useTabBadges()
  const queryClient = useQueryClient()
  useAccountSync()

  // A tab stays mounted, so only a focus event makes its stale queries refetch.
  function handleTabChange() {
    queryClient.getQueryCache().onFocus()
  }

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenListeners={{ state: handleTabChange }}
      screenOptions={{ headerShown: false, animation: "fade" }}
    >
      {listTabNames(user).map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{
            tabBarLabel: t(name),
            tabBarBadge: badges[name],
            tabBarIcon: TABS[name].renderIcon,
          }}
        />
      ))}
    </Tab.Navigator>
  )
}
