import type { ReactNode } from "react"
import ErrorState from "components/ErrorState/ErrorState"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"

/** The part of a TanStack query result that the loading states read. */
export type QueryState<Data> = {
  data: Data | undefined
  error: Error | null
  isPaused: boolean
  refetch: () => unknown
}

type Props = {
  query: QueryState<unknown>
  skeleton?: ReactNode
  isCompact?: boolean
}

/** Renders `skeleton`, the error or the offline state for a `query` without data. */
export default function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  isCompact,
}: Props) {
  if (query.error || query.isPaused) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    )
  }
  return <Skeleton>{skeleton}</Skeleton>
}
