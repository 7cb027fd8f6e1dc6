import { useRef } from "react"
import { createUuid } from "utils/createUuid"
import type { WriteRoute } from "./types"
import { isClientIdConflict, type SendWrite } from "./writes"

type AddClientId = <Route extends WriteRoute>(
  send: SendWrite<Route>
) => SendWrite<Route>

/**
 * Returns a wrapper that adds a `clientId` to the body that `send` sends. The ID is
 * reused until the server has acknowledged it, so a retry cannot write twice, even
 * if the user edits the form first. Other `params` or another `retryScope` get a new ID.
 */
export function useClientId(retryScope?: string): AddClientId {
  const pendingRef = useRef<{ scope: string; clientId: string }>(null)

  return (send) => async (request) => {
    const scope = JSON.stringify([request.params, retryScope])
    if (pendingRef.current?.scope !== scope) {
      pendingRef.current = { scope, clientId: createUuid() }
    }
    const { clientId } = pendingRef.current
    try {
      const response = await send({
        ...request,
        body: { clientId, ...(request.body as object) },
      })
      pendingRef.current = null
      return response
    } catch (error) {
      if (isClientIdConflict(error)) pendingRef.current = null
      throw error
    }
  }
}
