import { EventEmitter } from "eventemitter3"

type Emitter<Payload> = {
  emit(payload: Payload): void
  /** Returns the function that removes `listener`. */
  subscribe(listener: (payload: Payload) => void): () => void
}

/** Adapts one event to the `subscribe` signature of `useSyncExternalStore`. */
export function createEmitter<Payload = void>(): Emitter<Payload> {
  const emitter = new EventEmitter<"event">()
  return {
    emit(payload) {
      emitter.emit("event", payload)
    },
    subscribe(listener) {
      emitter.on("event", listener)
      return () => {
        emitter.off("event", listener)
      }
    },
  }
}
