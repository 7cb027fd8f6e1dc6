import { type DraftStore, useDraft } from "hooks/useDraft"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useEffect } from "react"
import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { showToast } from "services/toast/toast"
import { useAppSelector } from "store/store"
import type { RequestValues } from "../requestForm"

// Each request has its own key, so a new one never overwrites an older draft.
const KEY_PREFIX = "request:"

export function useRequestDraft(clientId: string): DraftStore<RequestValues> {
  return useDraft(KEY_PREFIX + clientId)
}

/** Returns the requests among the store's `drafts`, newest first. */
export function listRequestDrafts(
  drafts: Record<string, unknown>
): RequestValues[] {
  return Object.entries(drafts)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([, draft]) => draft as RequestValues)
    .reverse()
}

export function useRequestDrafts(): RequestValues[] {
  return listRequestDrafts(useAppSelector((state) => state.workspace.drafts))
}

/** Saves each change to `form` as a draft, and shows a toast if one remains on exit. */
export function useDraftAutosave(
  { getValues, subscribe }: UseFormReturn<RequestValues>,
  isEnabled: boolean
): void {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const { readDraft, saveDraft, clearDraft } = useRequestDraft(
    getValues("clientId")
  )

  useEffect(() => {
    if (!isEnabled) return
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const hasContent =
          values.description.trim() !== "" || values.photos.length > 0
        if (hasContent) saveDraft(values)
        else clearDraft()
      },
    })
  }, [isEnabled, subscribe, saveDraft, clearDraft])

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (readDraft()) showToast({ message: t("drafts.saved") })
      }),
    [navigation, readDraft, t]
  )
}
