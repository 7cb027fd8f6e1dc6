import { type Query, useIsRestoring } from "@tanstack/react-query"
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client"
import { type ReactNode, useLayoutEffect, useState } from "react"
import { Provider as StoreProvider } from "react-redux"
import { PersistGate } from "redux-persist/integration/react"
import type { DeviceServices } from "services/device/types"
import { version as appVersion } from "../../../package.json"
import { createRuntime, startRuntime } from "./runtime"
import { RuntimeContext } from "./useRuntime"

type Props = {
  services: DeviceServices
  children: ReactNode
}

const PERSIST_OPTIONS = {
  // A new version may expect other fields, so it starts with an empty cache.
  buster: appVersion,
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, as it does offline.
    shouldDehydrateQuery: (query: Query) => query.state.data !== undefined,
  },
}

function RestoredCacheGate({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children
}

/** Creates the runtime, and renders `children` once stored state is loaded. */
export default function RuntimeProvider({
  services,
  children,
}: Props): ReactNode {
  const [runtime] = useState(() => createRuntime(services))
  useLayoutEffect(() => startRuntime(runtime), [runtime])

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <PersistQueryClientProvider
          client={runtime.queryClient}
          persistOptions={{
            ...PERSIST_OPTIONS,
            persister: runtime.queryPersister,
          }}
        >
          <PersistGate persistor={runtime.storePersistor}>
            <RestoredCacheGate>{children}</RestoredCacheGate>
          </PersistGate>
        </PersistQueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  )
}
