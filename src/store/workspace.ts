import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Language } from "locales/i18n"

type WorkspaceState = {
  ownerId: string | null
  /** Null selects all locations. */
  selectedLocationId: string | null
  drafts: Record<string, unknown>
  /** A language that the user picked, until the server has it. */
  unsavedLanguage?: Language
}

const initialState: WorkspaceState = {
  ownerId: null,
  selectedLocationId: null,
  drafts: {},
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
  setUnsavedLanguage,
  setDraft,
  removeDraft,
} = workspaceSlice.actions
