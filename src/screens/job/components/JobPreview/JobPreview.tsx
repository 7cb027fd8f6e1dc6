import Header from "components/Header/Header"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import AppText from "components/AppText/AppText"
import { useIsOnline } from "hooks/useIsOnline"
import { useCachedJobSummary, useCachedVisit } from "services/api/jobs"
import { sizes } from "styles/theme"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"
import LocationDetails from "../LocationDetails/LocationDetails"
import StatusHeadline from "../StatusHeadline/StatusHeadline"

type Props = { jobId: string; query: QueryState<unknown> }

/** Renders the cached list rows of `jobId` until `query` has loaded. */
export default function JobPreview({ jobId, query }: Props) {
  const { role } = useCurrentUser()
  const summary = useCachedJobSummary(jobId)
  const visit = useCachedVisit(jobId)
  const isOnline = useIsOnline()
  const row = summary ?? visit

  return (
    <Screen
      header={
        <Header
          title={row?.equipmentLabel ?? row?.categoryName}
          subtitle={
            row &&
            joinDetails([
              `#${row.jobNumber}`,
              role === "coordinator" && row.organisationName,
              row.locationName,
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
      {visit && !isOnline && (
        <LocationDetails location={{ ...visit, name: visit.locationName }} />
      )}
      <QueryFallback
        query={query}
        isCompact={row !== undefined}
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
