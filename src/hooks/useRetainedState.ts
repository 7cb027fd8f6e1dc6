import { createContext, use, useState } from "react"

/** Holds the state of components that the provider's owner unmounts and mounts again. */
export const RetainedStateContext = createContext<Map<string, unknown> | null>(
  null
)

/** `useState` that is restored from `key` in RetainedStateContext, if there is one. */
export function useRetainedState<Value>(
  key: string,
  initialValue: Value | (() => Value)
): [Value, (value: Value) => void] {
  const retainedState = use(RetainedStateContext)
  const [value, setValue] = useState(
    retainedState?.has(key) ? (retainedState.get(key) as Value) : initialValue
  )

  function setRetainedValue(nextValue: Value) {
    retainedState?.set(key, nextValue)
    setValue(nextValue)
  }

  return [value, setRetainedValue]
}
