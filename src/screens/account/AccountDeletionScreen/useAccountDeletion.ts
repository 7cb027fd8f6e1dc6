import type { UseMutationResult } from "@tanstack/react-query"
import i18n from "locales/i18n"
import { useEffect, useRef, useState } from "react"
import { useCustomWrite } from "services/api/useApiWrite"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { showToast } from "services/toast/toast"
import { createUuid } from "utils/createUuid"

function announceDeletion(): void {
  showToast({ message: i18n.t("account:deletion.done") })
}

export function useAccountDeletion(): UseMutationResult<
  unknown,
  Error,
  { password: string }
> {
  const { session, publicApi } = useRuntime()
  const [clientId] = useState(createUuid)
  const { id: userId } = useCurrentUser()
  const isUnconfirmedRef = useRef(false)

  useEffect(() => {
    /** Without a session, a request succeeds only if its `clientId` deleted the account. */
    async function confirmDeletion() {
      const body = { clientId, password: "" }
      const [repeat] = await Promise.allSettled([
        publicApi.POST("/me/deletion", { body }),
      ])
      if (repeat.status === "rejected") return
      // Deletes the drafts and the queue, which an expiry keeps.
      session.ends.emit({ userId, isSignOut: true })
      announceDeletion()
    }

    // After a lost response, the session expires and unmounts the screen before a retry.
    return () => {
      if (isUnconfirmedRef.current && !session.user) confirmDeletion()
    }
  }, [session, publicApi, clientId, userId])

  return useCustomWrite("POST /me/deletion", {
    write(send, { password }) {
      isUnconfirmedRef.current = true
      return send({ body: { clientId, password } })
    },
    onSuccess() {
      isUnconfirmedRef.current = false
      session.signOut()
      announceDeletion()
    },
  })
}
