import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { LanguagePreference } from "locales/i18n"
import type { Schemas } from "services/api/types"

type PreferencesState = {
  /** Applies while signed out. A signed-in user sees their account's language. */
  language: LanguagePreference
  isSetupDismissedByUserId?: Record<string, boolean>
  exportLayout?: Schemas["ExportLayout"]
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
    setExportLayout(state, action: PayloadAction<Schemas["ExportLayout"]>) {
      state.exportLayout = action.payload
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

export const { setExportLayout, setLanguage, setSetupDismissed } =
  preferencesSlice.actions
