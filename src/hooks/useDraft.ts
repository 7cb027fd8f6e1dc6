import { useMemo } from "react"
import { useAppStore } from "store/store"
import { removeDraft, setDraft } from "store/workspace"

export type DraftStore<Draft> = {
  readDraft(): Draft | undefined
  saveDraft(draft: Draft): void
  clearDraft(): void
}

/** Accesses the persisted draft under `key` without re-rendering on a change. */
export function useDraft<Draft>(key: string): DraftStore<Draft> {
  const store = useAppStore()
  return useMemo(
    () => ({
      readDraft: () =>
        store.getState().workspace.drafts[key] as Draft | undefined,
      saveDraft(draft) {
        // The store freezes its values, and react-hook-form mutates its own.
        const copy: unknown = JSON.parse(JSON.stringify(draft))
        store.dispatch(setDraft({ key, draft: copy }))
      },
      clearDraft() {
        store.dispatch(removeDraft(key))
      },
    }),
    [store, key]
  )
}
