import { FlashList, type FlashListRef } from "@shopify/flash-list"
import NextPageStatus from "components/PagedList/components/NextPageStatus/NextPageStatus"
import { fetchNextPage } from "components/PagedList/fetchNextPage"
import QueryFallback from "components/QueryFallback/QueryFallback"
import SheetFrame, {
  type SheetVisibilityProps,
} from "components/SheetFrame/SheetFrame"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { JOB_EVENT_LIMIT } from "services/api/sendRequest"
import type { JobDetail } from "services/api/jobs"
import { usePagedQuery } from "services/api/pagination"
import type { Schemas } from "services/api/types"
import TimelineEvent from "../TimelineEvent/TimelineEvent"
import styles from "./styles"

type Props = SheetVisibilityProps & { job: JobDetail }

/** Lists every event of `job`, and pages through those that its detail omits. */
export default function TimelineSheet({ job, ...sheetProps }: Props) {
  const { t } = useTranslation("job")
  const listRef = useRef<FlashListRef<Schemas["JobEvent"]>>(null)
  const isTruncated = job.events.length >= JOB_EVENT_LIMIT
  const query = usePagedQuery("/jobs/{jobId}/events", {
    params: { path: { jobId: job.id } },
    enabled: isTruncated && sheetProps.isOpen,
  })
  const events = query.data ?? job.events
  const pageStatus = query.data ? (
    <NextPageStatus query={query} />
  ) : (
    <QueryFallback query={query} isCompact />
  )

  return (
    <SheetFrame
      {...sheetProps}
      isTall
      title={t("timeline.title")}
      scrollableRef={listRef}
    >
      <FlashList
        ref={listRef}
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item, index }) => (
          <TimelineEvent
            job={job}
            event={item}
            isFirst={index === 0}
            isLast={index === events.length - 1}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={() => query.data && fetchNextPage(query)}
        ListFooterComponent={isTruncated ? pageStatus : null}
      />
    </SheetFrame>
  )
}
