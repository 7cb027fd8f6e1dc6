import { CommonActions } from "@react-navigation/native"
import { act, render, screen, waitFor } from "@testing-library/react-native"
import App from "App"
import { containerRef } from "navigation/containerRef"
import type { TabName } from "navigation/tabs"
import { createApiClient } from "services/api/client"
import { Session } from "services/session/Session"
import type { Account } from "./api/accounts"
import { createFakeDevice, type FakeDevice } from "./fakeDevice"

type RenderAppOptions = {
  /** The user who is signed in at launch. */
  account?: Account
  device?: FakeDevice
  /** The route to open on top of the first screen. */
  route?: string
  params?: object
}

export type RenderedApp = {
  device: FakeDevice
  navigate(route: string, params?: object): void
  /** Goes back as a swipe or the Android back button does. */
  goBack(): void
  /** Quits and launches the app again, with its storage, tokens and files kept. */
  restart(): Promise<void>
}

async function launchApp(device: FakeDevice): Promise<void> {
  render(<App services={device} />)
  await waitFor(() => expect(containerRef.isReady()).toBe(true))
}

/** Renders the whole app against the test server. */
export async function renderApp({
  account,
  device = createFakeDevice(),
  route,
  params,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  // Responses and socket events arrive at any time, so act() cannot wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })

  if (account) {
    const publicApi = createApiClient(device.apiUrl, fetch)
    await new Session(publicApi, device.tokenStorage).start(account)
  }
  await launchApp(device)

  const app: RenderedApp = {
    device,
    navigate: (name, routeParams) =>
      act(() =>
        containerRef.dispatch(
          CommonActions.navigate(name, routeParams, { pop: true })
        )
      ),
    goBack: () => act(() => containerRef.goBack()),
    async restart() {
      screen.unmount()
      await launchApp(device)
    },
  }
  if (route) app.navigate(route, params)
  return app
}

export function renderTab(
  account: Account,
  tabName: TabName,
  params?: object
): Promise<RenderedApp> {
  return renderApp({
    account,
    route: "Tabs",
    params: { screen: tabName, params },
  })
}
