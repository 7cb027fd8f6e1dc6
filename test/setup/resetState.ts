import { configure } from "@testing-library/react-native"
import { applyLanguage } from "locales/i18n"
import { storage } from "services/storage/storage"
import { dismissToast } from "services/toast/toast"
import { resetAppState } from "../appState"
import { resetNetwork } from "../network"

// Flow tests wait on a real server, on machines of any speed.
configure({ asyncUtilTimeout: 15_000 })

// A response can replace a control during a simulated press, which loses the press.
if (process.env.CI && expect.getState().testPath?.includes("/test/flows/")) {
  jest.retryTimes(1, { logErrorsBeforeRetry: true })
}

beforeEach(() => {
  storage.clearAll()
  applyLanguage("en")
  dismissToast()
  resetAppState()
  resetNetwork()
})
