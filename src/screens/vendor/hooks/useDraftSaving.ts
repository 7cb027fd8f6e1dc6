import type { DraftStore } from "hooks/useDraft"
import { useEffect } from "react"
import type { FieldValues, UseFormSubscribe } from "react-hook-form"

/** Saves a form's values as its draft on every change, without a re-render. */
export function useDraftSaving<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  { saveDraft }: DraftStore<Values>
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft]
  )
}
