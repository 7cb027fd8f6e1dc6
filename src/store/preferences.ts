import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { LanguagePreference } from "locales/i18n"

type PreferencesState = {
  /** Applies while signed out. A signed-in user sees their account's language. */
  language: LanguagePreference
  isSetupDismissedByUserId?: Record<string, boolean>
}

const initialState: PreferencesState = { language: "device" }

/** Per-device settings, which persist after sign-out. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    setLanguage(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload
    },
    setSetupDismissed(
      state,
      { payload }: PayloadAction<{ userId: string; isDismissed: boolean }>
    ) {
      state.isSetupDismissedByUserId ??= {}
      state.isSetupDismissedByUserId[payload.userId] = payload.isDismissed
    },
  },
})

export const { setLanguage, setSetupDismissed } = preferencesSlice.actions
