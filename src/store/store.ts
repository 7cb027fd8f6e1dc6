import { combineReducers, configureStore, type Store } from "@reduxjs/toolkit"
import { useSelector, useStore } from "react-redux"
import { PERSIST, persistReducer, type Storage } from "redux-persist"
import { storage } from "services/storage/storage"
import { preferencesSlice } from "./preferences"
import { workspaceSlice } from "./workspace"

const rootReducer = combineReducers({
  preferences: preferencesSlice.reducer,
  workspace: workspaceSlice.reducer,
})

type RootState = ReturnType<typeof rootReducer>
export type AppStore = Store<RootState>

const asyncStorage: Storage = {
  getItem: async (key: string) => storage.getString(key),
  setItem: async (key: string, value: string) => storage.set(key, value),
  removeItem: async (key: string) => storage.remove(key),
}

export function createStore(): AppStore {
  const store = configureStore({
    reducer: persistReducer(
      { key: "store", version: 1, storage: asyncStorage, timeout: 0 },
      rootReducer
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], warnAfter: Infinity },
      }),
  })
  return store
}

export const useAppSelector = useSelector.withTypes<RootState>()
export const useAppStore = useStore.withTypes<AppStore>()
