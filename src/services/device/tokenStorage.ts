import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"
import type { TokenStorage } from "./types"

const service = "com.pilotlight.app.session"

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({ service })
    return credentials ? JSON.parse(credentials.password) : null
  },

  async saveTokens(tokens) {
    const result = await setGenericPassword("tokens", JSON.stringify(tokens), {
      service,
      // Keeps the tokens accessible to a request that finishes after the device locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) throw new Error("The keychain did not store the tokens")
  },

  async clearTokens() {
    await resetGenericPassword({ service })
  },
}
