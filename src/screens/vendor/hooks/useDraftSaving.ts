import type { DraftStore } from "hooks/useDraft"
import { useEffect } from "react"
import type { FieldValues, UseFormSubscribe } from "react-hook-form"

/** Saves the form's values to `draft` while they differ from `initialValues`. */
export function useDraftSaving<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  draft: DraftStore<Values>,
  initialValues: Values
): void {
  useEffect(() => {
    const initialJson = JSON.stringify(initialValues)
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) === initialJson) draft.clearDraft()
        else draft.saveDraft(values)
      },
    })
  }, [subscribe, draft, initialValues])
}
