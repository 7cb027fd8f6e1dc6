import { type DraftStore, useDraft } from "hooks/useDraft"
import { useState } from "react"
import { useAppStore } from "store/store"
import { removeDraft } from "store/workspace"
import type { PricedDocumentValues } from "./pricedDocumentForm"

type PricedDocumentDrafts = {
  /** The draft that started from the document that `sourceId` named on mount. */
  draft: DraftStore<PricedDocumentValues>
  /** The newest draft that started from another document. */
  earlierValues: PricedDocumentValues | undefined
  clearAllDrafts: () => void
}

/** Accesses the drafts under `baseKey`. One without a `sourceId` has that key itself. */
export function usePricedDocumentDrafts(
  baseKey: string,
  sourceId: string | undefined
): PricedDocumentDrafts {
  const store = useAppStore()
  const [draftKey] = useState(sourceId ? `${baseKey}.${sourceId}` : baseKey)
  const draft = useDraft<PricedDocumentValues>(draftKey)

  function listDrafts() {
    return Object.entries(store.getState().workspace.drafts).filter(([key]) =>
      key.startsWith(baseKey)
    )
  }

  const earlierDraft = listDrafts()
    .filter(([key]) => key !== draftKey)
    .at(-1)
  return {
    draft,
    earlierValues: earlierDraft?.[1] as PricedDocumentValues | undefined,
    clearAllDrafts() {
      for (const [key] of listDrafts()) store.dispatch(removeDraft(key))
    },
  }
}
