import { NavigationContainer } from "@react-navigation/native"
import { QueryClientProvider } from "@tanstack/react-query"
import { render } from "@testing-library/react-native"
import ScreenLayout from "components/ScreenLayout/ScreenLayout"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Provider as StoreProvider } from "react-redux"
import { watchConnection } from "services/connectivity/connectivity"
import { createRuntime, type Runtime } from "services/runtime/runtime"
import { RuntimeContext } from "services/runtime/useRuntime"
import type { CurrentUser } from "services/session/Session"
import { CurrentUserContext } from "services/session/useCurrentUser"
import { createFakeDevice, type FakeDevice } from "./fakeDevice"

type RenderComponentOptions = {
  device?: FakeDevice
  user?: CurrentUser | null
}

/** Renders `element` inside the app's providers, without a server. */
export function renderComponent(
  element: ReactElement,
  { device = createFakeDevice(), user = null }: RenderComponentOptions = {}
): { device: FakeDevice; runtime: Runtime } {
  const runtime = createRuntime(device)

  function Providers({ children }: { children: ReactNode }): ReactNode {
    useEffect(() => watchConnection(device.apiUrl), [])
    return (
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <CurrentUserContext value={user}>
                <NavigationContainer>
                  <ScreenLayout>{children}</ScreenLayout>
                </NavigationContainer>
              </CurrentUserContext>
            </QueryClientProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    )
  }

  render(element, { wrapper: Providers })
  return { device, runtime }
}
