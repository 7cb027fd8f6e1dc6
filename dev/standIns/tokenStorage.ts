import type { TokenStorage } from "services/device/types"

const STORAGE_KEY = "preview.tokens"

export const tokenStorage: TokenStorage = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null"),
  saveTokens: async (tokens) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
}
