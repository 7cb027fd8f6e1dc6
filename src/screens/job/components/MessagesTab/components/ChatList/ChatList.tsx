import { FlashList } from "@shopify/flash-list"
import EmptyState from "components/EmptyState/EmptyState"
import NextPageStatus from "components/PagedList/components/NextPageStatus/NextPageStatus"
import { fetchNextPage } from "components/PagedList/fetchNextPage"
import QueryFallback from "components/QueryFallback/QueryFallback"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import type { JobDetail } from "services/api/jobs"
import { useMarkMessagesRead, useMessages } from "services/api/messages"
import { useQueuedMessages } from "services/outbox/useOutboxItems"
import { useCurrentUser } from "services/session/useCurrentUser"
import { buildChatRows, type ChatRow } from "../../chatRows"
import ChatRowView from "../ChatRowView/ChatRowView"
import ChatSkeleton from "../ChatSkeleton/ChatSkeleton"
import styles from "./styles"
import { useScrollToEnd } from "./useScrollToEnd"

type Props = { job: JobDetail }

const SCROLL_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
}

export default function ChatList({ job }: Props) {
  const { t } = useTranslation("messaging")
  const userId = useCurrentUser().id
  const query = useMessages(job.id)
  const queuedMessages = useQueuedMessages(job.id)
  const { data: messages, hasNextPage } = query
  const rows = useMemo(
    () =>
      buildChatRows({
        messages: messages ?? [],
        hasOlderMessages: hasNextPage,
        events: messages ? job.events : [],
        queuedMessages,
        userId,
      }),
    [messages, hasNextPage, job.events, queuedMessages, userId]
  )
  useMarkMessagesRead(
    job.id,
    messages?.find((message) => message.authorId !== userId)?.id
  )
  const scrollProps = useScrollToEnd(queuedMessages.at(-1)?.clientId)

  function renderRow(row: ChatRow, index: number) {
    return (
      <ChatRowView
        row={row}
        previousRow={rows[index - 1]}
        timeZone={job.location.timezone}
        vendor={job.vendor}
      />
    )
  }

  const fallback = (
    <QueryFallback
      query={query}
      skeleton={<ChatSkeleton />}
      isCompact={rows.length > 0}
    />
  )

  if (!messages?.length && queuedMessages.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        {messages ? (
          <EmptyState
            illustration="chat"
            title={t("empty.title")}
            message={t(
              job.vendorId ? "empty.withVendor" : "empty.withoutVendor"
            )}
          />
        ) : (
          fallback
        )}
      </ScrollView>
    )
  }

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={SCROLL_POSITION}
      onStartReached={() => fetchNextPage(query)}
      onStartReachedThreshold={1}
      ListHeaderComponent={
        messages ? <NextPageStatus query={query} /> : fallback
      }
      contentContainerStyle={styles.content}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  )
}
