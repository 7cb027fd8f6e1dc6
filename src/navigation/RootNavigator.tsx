import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import ScreenLayout from "components/ScreenLayout/ScreenLayout"
import { useConfirmation } from "hooks/useConfirmation"
import type { ComponentType, ReactNode } from "react"
import InviteSignOutSheet from "screens/account/components/InviteSignOutSheet/InviteSignOutSheet"
import { authScreens } from "screens/auth/routes"
import LiveUpdates from "screens/notifications/components/LiveUpdates/LiveUpdates"
import { useRuntime } from "services/runtime/useRuntime"
import {
  CurrentUserContext,
  useSessionUser,
} from "services/session/useCurrentUser"
import { colors } from "styles/theme"
import { containerRef } from "./containerRef"
import { canOpenRoute } from "./routePermissions"
import { signedInScreens } from "./signedInScreens"
import { useErrorToastDismissal } from "./useErrorToastDismissal"
import { useIncomingLinks } from "./useIncomingLinks"
import { useSignInAfterExpiry } from "./useSignInAfterExpiry"

const Stack = createNativeStackNavigator()

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface },
}

export default function RootNavigator(): ReactNode {
  const user = useSessionUser()
  const inviteConfirmation = useConfirmation(() => signOutAndOpenInvite())
  const { openPendingLink, signOutAndOpenInvite } = useIncomingLinks(
    inviteConfirmation.open
  )
  const openSignInAfterExpiry = useSignInAfterExpiry()
  const dismissErrorToast = useErrorToastDismissal()
  const { refresher, prefetcher } = useRuntime()
  const screens = user
    ? Object.entries(signedInScreens).filter(([name]) =>
        canOpenRoute(user, name)
      )
    : Object.entries(authScreens)

  function handleStateChange() {
    dismissErrorToast()
    prefetcher.resumePrefetches()
    refresher.refreshVisibleQueries()
  }

  function handleReady() {
    handleStateChange()
    openSignInAfterExpiry()
    openPendingLink()
  }

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer
        // Remounts every screen when the user changes.
        key={user?.id}
        ref={containerRef}
        theme={NAVIGATION_THEME}
        onReady={handleReady}
        onStateChange={handleStateChange}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => (
            <ScreenLayout>{children}</ScreenLayout>
          )}
        >
          {screens.map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {user && <LiveUpdates />}
      {user && <InviteSignOutSheet {...inviteConfirmation.sheetProps} />}
    </CurrentUserContext>
  )
}
