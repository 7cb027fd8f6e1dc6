import Header from "components/Header/Header"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import AppText from "components/AppText/AppText"
import { useCachedJobSummary } from "services/api/jobs"
import { sizes } from "styles/theme"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"
import StatusHeadline from "../StatusHeadline/StatusHeadline"

type Props = { jobId: string; query: QueryState<unknown> }

/** Renders the cached list row of `jobId` until `query` has loaded. */
export default function JobPreview({ jobId, query }: Props) {
  const { role } = useCurrentUser()
  const summary = useCachedJobSummary(jobId)

  return (
    <Screen
      header={
        <Header
          title={summary?.equipmentLabel ?? summary?.categoryName}
          subtitle={
            summary &&
            joinDetails([
              `#${summary.jobNumber}`,
              role === "coordinator" && summary.organisationName,
              summary.locationName,
            ])
          }
        />
      }
    >
      {summary && (
        <>
          <StatusHeadline job={summary} timeZone={summary.timezone} />
          <AppText>{summary.description}</AppText>
        </>
      )}
      <QueryFallback
        query={query}
        isCompact={summary !== undefined}
        skeleton={
          <>
            {!summary && <SkeletonBlock height={72} />}
            <SkeletonRows count={summary ? 1 : 2} />
            <SkeletonBlock height={sizes.chip} />
            <SkeletonBlock height={68} />
          </>
        }
      />
    </Screen>
  )
}
