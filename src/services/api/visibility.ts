import { NavigationContext } from "@react-navigation/native"
import type { Query } from "@tanstack/react-query"
import { useContext, useMemo } from "react"

/** The `meta` option of a query observer. An observer without it counts as visible. */
export type VisibilityMeta = { isVisible?: () => boolean }

/**
 * Returns the `meta` that ties a query to the focus of its screen. The library's
 * `subscribed` option can't replace it: a covered form's query would become inactive,
 * and `reloadCachedData` would unmount the form.
 */
export function useVisibilityMeta(): VisibilityMeta {
  const navigation = useContext(NavigationContext)
  return useMemo(() => ({ isVisible: navigation?.isFocused }), [navigation])
}

/** Whether `query` is enabled on the focused screen, or outside any screen. */
export function isQueryVisible(query: Query): boolean {
  return query.observers.some((observer) => {
    const meta: VisibilityMeta | undefined = observer.options.meta
    return (
      observer.getCurrentResult().isEnabled && (meta?.isVisible?.() ?? true)
    )
  })
}
