import { FlashList, type FlashListProps } from "@shopify/flash-list"
import FadeInView from "components/FadeInView/FadeInView"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import { useBottomPadding } from "hooks/useBottomPadding"
import { useRefreshControl } from "hooks/useRefreshControl"
import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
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
  /** Separates cards with a gap. Rows draw their own divider. */
  hasGaps?: boolean
}

function Gap() {
  return <View style={styles.gap} />
}

export default function PagedList<Item>({
  query,
  items,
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
  const scrollProps = {
    refreshControl,
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "on-drag",
  } as const

  if (!hasData || !items?.length) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[
          styles.content,
          styles.emptyContent,
          { paddingBottom },
        ]}
      >
        {header}
        {hasData ? (
          <>
            {empty}
            {footer}
          </>
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollView>
    )
  }

  return (
    <FadeInView isAnimated={!wasCached} style={styles.list}>
      <FlashList
        {...scrollProps}
        {...listProps}
        data={items}
        // The default would insert a new first row above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onEndReached={pagedQuery && (() => fetchNextPage(pagedQuery))}
        ItemSeparatorComponent={hasGaps ? Gap : undefined}
        ListHeaderComponent={header}
        ListFooterComponent={
          <>
            {pagedQuery && <NextPageStatus query={pagedQuery} />}
            {footer}
          </>
        }
      />
    </FadeInView>
  )
}
