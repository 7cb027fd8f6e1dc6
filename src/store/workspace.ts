import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Language } from "locales/i18n"

type WorkspaceState = {
  ownerId: string | null
  /** Null selects all locations. */
  selectedLocationId: string | null
  /** The locations that the user last selected or began a request at, newest first. */
  recentLocationIds?: string[]
  drafts: Record<string, unknown>
  /** A language that the user picked, until the server has it. */
  unsavedLanguage?: Language
}

const initialState: WorkspaceState = {
  ownerId: null,
  selectedLocationId: null,
  drafts: {},
}

const MAX_RECENT_LOCATION_COUNT = 5

function recordLocation(state: WorkspaceState, locationId: string): void {
  state.recentLocationIds = [
    ...new Set([locationId, ...(state.recentLocationIds ?? [])]),
  ].slice(0, MAX_RECENT_LOCATION_COUNT)
}

/** The state of the user `ownerId`. Sign-out clears it, and session expiry does not. */
export const workspaceSlice = createSlice({
  name: "workspace",
  initialState,
  reducers: {
    setWorkspaceOwner(state, { payload }: PayloadAction<string | null>) {
      return state.ownerId === payload
        ? state
        : { ...initialState, ownerId: payload }
    },
    setSelectedLocation(state, action: PayloadAction<string | null>) {
      state.selectedLocationId = action.payload
      if (action.payload) recordLocation(state, action.payload)
    },
    addRecentLocation(state, action: PayloadAction<string>) {
      recordLocation(state, action.payload)
    },
    removeLocation(state, { payload }: PayloadAction<string>) {
      if (state.selectedLocationId === payload) state.selectedLocationId = null
      state.recentLocationIds = state.recentLocationIds?.filter(
        (locationId) => locationId !== payload
      )
    },
    setUnsavedLanguage(state, action: PayloadAction<Language | undefined>) {
      state.unsavedLanguage = action.payload
    },
    setDraft(state, action: PayloadAction<{ key: string; draft: unknown }>) {
      state.drafts[action.payload.key] = action.payload.draft
    },
    removeDraft(state, action: PayloadAction<string>) {
      delete state.drafts[action.payload]
    },
  },
})

export const {
  setWorkspaceOwner,
  setSelectedLocation,
  addRecentLocation,
  removeLocation,
  setUnsavedLanguage,
  setDraft,
  removeDraft,
} = workspaceSlice.actions
