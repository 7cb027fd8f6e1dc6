import AccountNotices from "components/AccountNotices/AccountNotices"
import EmptyState from "components/EmptyState/EmptyState"
import LocationOverviewLink from "components/LocationOverviewLink/LocationOverviewLink"
import QueryView from "components/QueryView/QueryView"
import QueuedRequests from "components/QueuedRequests/QueuedRequests"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SetupList from "components/SetupList/SetupList"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useSetupSteps } from "hooks/useSetupSteps"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useLocations } from "services/api/locations"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import VisitRow from "../components/VisitRow/VisitRow"
import ActiveJobs from "./components/ActiveJobs/ActiveJobs"
import HomeHeader from "./components/HomeHeader/HomeHeader"
import NewRecommendations from "./components/NewRecommendations/NewRecommendations"
import CategoryShortcuts from "./components/CategoryShortcuts/CategoryShortcuts"
import OpenEmergencies from "./components/OpenEmergencies/OpenEmergencies"
import TaskList from "./components/TaskList/TaskList"
import { useEquipmentPrefetch } from "./useEquipmentPrefetch"

export default function HomeScreen() {
  const { t } = useTranslation(["restaurant", "common", "setup"])
  const navigation = useRootNavigation()
  const locationId = useSelectedLocation()?.id
  const locations = useLocations().data
  const onlyLocationId = locations?.length === 1 ? locations[0]?.id : undefined
  const home = useApiQuery("/home", { params: { query: { locationId } } })
  const { isEmailVerified, isOrganisationSuspended } = useCurrentUser()
  const setupSteps = useSetupSteps()
  // Prefetched, so that the request form works offline.
  useCategories()
  useEquipmentPrefetch()

  function renderIdle({
    hasJobs,
    emergencyCount,
    recommendations,
  }: Schemas["Home"]) {
    const title = t(hasJobs ? "home.allClearTitle" : "home.emptyTitle")
    const message = t(hasJobs ? "home.allClearMessage" : "home.emptyMessage")
    return (
      <EmptyState
        isCompact={recommendations.length > 0 || !isEmailVerified}
        illustration="kitchen"
        title={emergencyCount > 0 ? t("home.locationClearTitle") : title}
        message={setupSteps.length > 0 ? undefined : message}
        action={{
          label: t("requestService"),
          isDisabled: isOrganisationSuspended,
          onPress: () => navigation.navigate("RequestService"),
        }}
      />
    )
  }

  function renderActivity({ groups, visits }: Schemas["Home"]) {
    return (
      <>
        <TaskList groups={groups} locationId={locationId} />
        <LocationOverviewLink />
        {visits.length > 0 && (
          <Section
            title={t("home.visits")}
            action={{
              label: t("common:actions.seeAll"),
              onPress: () => navigation.navigate("UpcomingVisits"),
            }}
          >
            {visits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} dateHeading="weekday" />
            ))}
          </Section>
        )}
        <ActiveJobs groups={groups} locationId={locationId} />
      </>
    )
  }

  return (
    <Screen header={<HomeHeader />} onRefresh={home.refetch}>
      {home.data && home.data.emergencyCount > 0 && (
        <OpenEmergencies home={home.data} />
      )}
      <AccountNotices />
      <QueuedRequests />
      <QueryView
        query={home}
        skeleton={
          <>
            <SkeletonCards count={1} height={104} />
            <SkeletonRows />
          </>
        }
      >
        {(data) => (
          <>
            {data.groups.length > 0 ? renderActivity(data) : renderIdle(data)}
            {data.groups.length === 0 && <LocationOverviewLink />}
            <SetupList
              title={t("setup:restaurantTitle")}
              steps={setupSteps}
              locationId={locationId ?? onlyLocationId}
            />
            <NewRecommendations recommendations={data.recommendations} />
            <Section title={t("home.commonCategories")} gap="sm">
              <CategoryShortcuts />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
