import "./animationFrames"
import "./reduceOverhead"
import "./selectServer"
import { configure } from "@testing-library/react-native"
import { applyLanguage } from "locales/i18n"
import { storage } from "services/storage/storage"
import { dismissToast } from "services/toast/toast"
import { resetAppState } from "../appState"
import { failPendingRequests, resetNetwork } from "../network"
import { clearQueryTimeouts } from "../queryTimers"

// The delay would add a second to most presses. Its own tests call `jest.unmock`.
jest.mock("hooks/usePressDelay", () => ({
  delayIrreversibleButtons() {},
  usePressDelay: () => ({ isDelayed: false, recordPress() {} }),
}))

// Flow tests wait on a real server, on machines of any speed.
configure({ asyncUtilTimeout: 15_000 })

beforeEach(() => {
  storage.clearAll()
  applyLanguage("en")
  dismissToast()
  resetAppState()
  resetNetwork()
})

// A pending request or retry would reach into the next test, and its timer would
// keep the worker from exiting.
afterEach(async () => {
  await failPendingRequests()
  clearQueryTimeouts()
})
