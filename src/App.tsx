import "locales/i18n"
import ErrorBoundary from "components/ErrorBoundary/ErrorBoundary"
import OfflineBanner from "components/OfflineBanner/OfflineBanner"
import ToastHost from "components/ToastHost/ToastHost"
import RootNavigator from "navigation/RootNavigator"
import type { ReactNode } from "react"
import { StatusBar } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { DeviceServices } from "services/device/types"
import RuntimeProvider from "services/runtime/RuntimeProvider"

type Props = {
  services: DeviceServices
}

export default function App({ services }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          <RuntimeProvider services={services}>
            <ErrorBoundary>
              <OfflineBanner>
                <RootNavigator />
              </OfflineBanner>
            </ErrorBoundary>
            <ToastHost />
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
