import { useState } from "react"
import { isEditConflict } from "services/api/errors"

/**
 * Returns `value` as it was on mount, or when `error` last became an edit
 * conflict. It is the source of `expectedValues` for a write without `useEdit`.
 */
export function useSeenValue<Value>(value: Value, error: Error | null): Value {
  const [seen, setSeen] = useState({ value, error })
  if (isEditConflict(error) && error !== seen.error) setSeen({ value, error })
  return seen.value
}
