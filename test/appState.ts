import { focusManager } from "@tanstack/react-query"
import { act } from "@testing-library/react-native"
import { AppState, type AppStateStatus } from "react-native"
import { createEmitter } from "utils/createEmitter"

const changes = createEmitter<AppStateStatus>()

/** Emits an `AppState` change to `state`. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state
  act(() => changes.emit(state))
}

export function resetAppState(): void {
  AppState.currentState = "active"
  focusManager.setFocused(undefined)
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({
      remove: changes.subscribe(listener),
    }))
}
