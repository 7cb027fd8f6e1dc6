type Emitter<Payload> = {
  emit(payload: Payload): void
  /** Returns the function that removes `listener`. */
  subscribe(listener: (payload: Payload) => void): () => void
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
