import { useState } from "react"

export type InvoiceSelection = {
  isSelected: (invoiceId: string) => boolean
  /** Whether the invoice was listed after the default selection was fixed. */
  isNew: (invoiceId: string) => boolean
  setSelected: (invoiceIds: readonly string[], isSelected: boolean) => void
  /** Fixes the default selection before the list has loaded. */
  freeze: () => void
}

/**
 * Selects all of `listedIds` by default. The default is fixed once `isLoaded` or at the
 * user's first change, so a later invoice or revision, which has a new ID, is unselected.
 */
export function useInvoiceSelection(
  listedIds: readonly string[],
  isLoaded: boolean
): InvoiceSelection {
  const [frozenIds, setFrozenIds] = useState<ReadonlySet<string>>()
  const [overrides, setOverrides] = useState<Record<string, boolean>>({})
  const defaultIds = frozenIds ?? new Set(listedIds)
  if (isLoaded && !frozenIds) setFrozenIds(defaultIds)

  return {
    isSelected: (id) => overrides[id] ?? defaultIds.has(id),
    isNew: (id) => !defaultIds.has(id),
    setSelected(ids, isSelected) {
      setFrozenIds(defaultIds)
      setOverrides((previousOverrides) => ({
        ...previousOverrides,
        ...Object.fromEntries(ids.map((id) => [id, isSelected])),
      }))
    },
    freeze: () => setFrozenIds(defaultIds),
  }
}
