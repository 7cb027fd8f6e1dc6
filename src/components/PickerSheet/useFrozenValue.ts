import { useState } from "react"

/** Returns `value`, or while `isFrozen`, its value when `isFrozen` became true. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [snapshot, setSnapshot] = useState<{ value: Value } | null>(null)
  if (isFrozen && !snapshot) setSnapshot({ value })
  if (!isFrozen && snapshot) setSnapshot(null)
  return snapshot ? snapshot.value : value
}
