import { useQuery } from "@tanstack/react-query"
import i18n, { getLanguage } from "locales/i18n"
import { useEffect } from "react"
import { readData } from "services/api/client"
import { getQueryKey } from "services/api/queryKeys"
import { useRuntime } from "services/runtime/useRuntime"

/**
 * Updates the session's user from the server, and saves the app's language to
 * the profile for e-mails. Mount it once while signed in.
 */
export function useAccountSync(): void {
  const { api, session, queryClient } = useRuntime()

  useQuery({
    queryKey: getQueryKey("/me"),
    async queryFn() {
      const language = getLanguage()
      const user = await readData(
        session.user?.language === language
          ? api.GET("/me")
          : api.PATCH("/me", { body: { language } })
      )
      session.updateUser(user)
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
