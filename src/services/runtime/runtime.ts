import { focusManager, type QueryClient } from "@tanstack/react-query"
import i18n, { applyLanguage } from "locales/i18n"
import createQueryApi from "openapi-react-query"
import { type Persistor, persistStore } from "redux-persist"
import {
  discardUnconfirmedData,
  reloadCachedData,
} from "services/api/cacheReload"
import { createCacheRuntime } from "services/api/cacheRuntime"
import {
  type ApiClient,
  createApiClient,
  type QueryApi,
} from "services/api/client"
import { PrefetchScheduler } from "services/api/PrefetchScheduler"
import type { QueryRefresher } from "services/api/QueryRefresher"
import { sendRequest } from "services/api/sendRequest"
import { watchAppFocus } from "services/connectivity/appFocus"
import { watchConnection } from "services/connectivity/connectivity"
import type { DeviceServices } from "services/device/types"
import { Outbox } from "services/outbox/Outbox"
import { deleteUnusedFiles } from "services/outbox/storedItems"
import { Session, type SessionEnd } from "services/session/Session"
import {
  createQueryPersister,
  type QueryPersister,
} from "services/storage/queryPersister"
import { showToast } from "services/toast/toast"
import { Transfers } from "services/transfers/Transfers"
import { type AppStore, createStore } from "store/store"
import { removeLocation, setWorkspaceOwner } from "store/workspace"

/** The app's singletons, created once per launch. */
export type Runtime = {
  device: DeviceServices
  /** For the `/auth` routes that need no session. */
  publicApi: ApiClient
  api: ApiClient
  /** Sends each call as a download of `transfers`. */
  downloadApi: ApiClient
  publicQueryApi: QueryApi
  queryApi: QueryApi
  session: Session
  transfers: Transfers
  outbox: Outbox
  queryClient: QueryClient
  refresher: QueryRefresher
  prefetcher: PrefetchScheduler
  queryPersister: QueryPersister
  store: AppStore
  storePersistor: Persistor
}

export type CacheRuntime = Pick<Runtime, "api" | "queryClient" | "refresher">

/** Must run before the first screen renders, since a new owner clears the workspace. */
function syncWorkspace(session: Session, store: AppStore): void {
  if (!session.user) return
  const { id, locationIds } = session.user
  store.dispatch(setWorkspaceOwner(id))
  if (!locationIds) return
  const { selectedLocationId, recentLocationIds = [] } =
    store.getState().workspace
  for (const locationId of [selectedLocationId, ...recentLocationIds]) {
    if (locationId && !locationIds.includes(locationId)) {
      store.dispatch(removeLocation(locationId))
    }
  }
}

export function createRuntime(device: DeviceServices): Runtime {
  const publicApi = createApiClient(device.apiUrl, sendRequest)
  const session = new Session(publicApi, device.tokenStorage)
  const api = createApiClient(device.apiUrl, (request) =>
    session.sendAuthorizedRequest(request)
  )
  const transfers = new Transfers(session)
  const { queryClient, refresher } = createCacheRuntime(api)
  const store = createStore()
  return {
    device,
    publicApi,
    api,
    downloadApi: createApiClient(device.apiUrl, (request) =>
      transfers.sendRequest(request)
    ),
    publicQueryApi: createQueryApi(publicApi),
    queryApi: createQueryApi(api),
    session,
    transfers,
    outbox: new Outbox({
      api,
      publicApi,
      device,
      queryClient,
      refresher,
      transfers,
    }),
    queryClient,
    refresher,
    prefetcher: new PrefetchScheduler(queryClient),
    queryPersister: createQueryPersister(queryClient.getQueryCache()),
    store,
    // Discarded forms leave orphaned photo files.
    storePersistor: persistStore(store, null, () => {
      syncWorkspace(session, store)
      deleteUnusedFiles(device.files, store.getState().workspace.drafts)
    }),
  }
}

/** Starts the subscriptions of `runtime`, and returns the function that stops them. */
export function startRuntime(runtime: Runtime): () => void {
  const { device, session, store, queryClient, queryPersister } = runtime

  function handleSessionEnd({ isSignOut }: SessionEnd): void {
    runtime.transfers.cancelAll()
    queryClient.clear()
    queryPersister.removeClient()
    if (isSignOut) store.dispatch(setWorkspaceOwner(null))
    else showToast({ message: i18n.t("errors:sessionEnded") })
  }

  function handleAccessChange(): void {
    queryPersister.removeClient()
    reloadCachedData(queryClient)
  }

  function syncLanguage(): void {
    const { preferences, workspace } = store.getState()
    applyLanguage(
      session.user
        ? (workspace.unsavedLanguage ?? session.user.language)
        : preferences.language
    )
  }

  const unsubscribeFunctions = [
    watchConnection(device.apiUrl),
    watchAppFocus(),
    runtime.outbox.start(session),
    // The system may kill the app at any time once it is in the background.
    focusManager.subscribe(queryPersister.flush),
    session.changes.subscribe(() => syncWorkspace(session, store)),
    session.ends.subscribe(handleSessionEnd),
    session.accessChanges.subscribe(handleAccessChange),
    queryClient.getQueryCache().subscribe(discardUnconfirmedData),
    session.changes.subscribe(syncLanguage),
    store.subscribe(syncLanguage),
  ]
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    runtime.transfers.cancelAll()
    queryPersister.flush()
  }
}
