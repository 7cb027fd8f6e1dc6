import { useQuery } from "@tanstack/react-query"
import i18n from "locales/i18n"
import { useEffect } from "react"
import { readData } from "services/api/client"
import { getQueryKey } from "services/api/queryKeys"
import { useRuntime } from "services/runtime/useRuntime"
import { setUnsavedLanguage } from "store/workspace"

/**
 * Updates the session's user from the server, and saves a language that the
 * user picked. Mount it once while signed in.
 */
export function useAccountSync(): void {
  const { api, session, queryClient, store } = useRuntime()
  const getUnsavedLanguage = () => store.getState().workspace.unsavedLanguage

  useQuery({
    queryKey: getQueryKey("/me"),
    refetchOnMount: () => (getUnsavedLanguage() ? "always" : true),
    async queryFn() {
      const language = getUnsavedLanguage()
      const user = await readData(
        language ? api.PATCH("/me", { body: { language } }) : api.GET("/me")
      )
      session.updateUser(user)
      if (getUnsavedLanguage() === user.language) {
        store.dispatch(setUnsavedLanguage(undefined))
      }
      return user
    },
  })

  useEffect(() => {
    // Cached responses hold text in the previous language.
    const refetchAll = () => queryClient.invalidateQueries()
    i18n.on("languageChanged", refetchAll)
    return () => i18n.off("languageChanged", refetchAll)
  }, [queryClient])
}
