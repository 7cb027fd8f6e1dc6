import {
  FlashList,
  type FlashListProps,
  type ListRenderItemInfo,
} from "@shopify/flash-list"
import FadeInView from "components/FadeInView/FadeInView"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import { useBottomPadding } from "hooks/useBottomPadding"
import { useRefreshControl } from "hooks/useRefreshControl"
import { type ReactElement, type ReactNode, useCallback, useState } from "react"
import { View } from "react-native"
import type { PagedQuery } from "services/api/pagination"
import NextPageStatus from "./components/NextPageStatus/NextPageStatus"
import { fetchNextPage } from "./fetchNextPage"
import styles from "./styles"

type Props<Item> = Pick<
  FlashListProps<Item>,
  | "renderItem"
  | "keyExtractor"
  | "getItemType"
  | "extraData"
  | "onViewableItemsChanged"
> & {
  /** A paged query, or a plain one whose rows are all loaded. */
  query: PagedQuery<unknown> | QueryState<unknown>
  /** `query.data`, or rows derived from it such as with section headings. */
  items: readonly Item[] | undefined
  empty: ReactNode
  /** Scrolls with the rows. A search field belongs above the list instead. */
  header?: ReactElement
  footer?: ReactElement
  skeleton?: ReactNode
  /** Separates cards with a gap. Rows render their own divider. */
  hasGaps?: boolean
}

function Gap() {
  return <View style={styles.gap} />
}

/** One FlashList renders every state, so that `header` and `footer` stay mounted. */
export default function PagedList<Item>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
  skeleton,
  hasGaps = false,
  ...listProps
}: Props<Item>) {
  const [wasCached] = useState(query.data !== undefined)
  const paddingBottom = useBottomPadding()
  const refreshControl = useRefreshControl(query.refetch)
  const pagedQuery = "fetchNextPage" in query ? query : undefined
  // Offline, placeholder rows of the previous search would look like current results.
  const hasData =
    query.data !== undefined &&
    !(query.isPaused && pagedQuery?.isPlaceholderData)
  const rows = hasData && items ? items : []
  const renderRow = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <FadeInView isAnimated={!wasCached}>{renderItem?.(info)}</FadeInView>
    ),
    [renderItem, wasCached]
  )

  function handleEndReached() {
    if (pagedQuery && rows.length > 0) fetchNextPage(pagedQuery)
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would insert a new first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        styles.content,
        rows.length === 0 && styles.emptyContent,
        { paddingBottom },
      ]}
      onEndReached={handleEndReached}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasData ? (
          <>{empty}</>
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        <>
          {pagedQuery && rows.length > 0 && (
            <NextPageStatus query={pagedQuery} />
          )}
          {hasData && footer}
        </>
      }
    />
  )
}
