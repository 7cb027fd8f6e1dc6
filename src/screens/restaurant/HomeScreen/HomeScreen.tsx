import AccountNotices from "components/AccountNotices/AccountNotices"
import EmptyState from "components/EmptyState/EmptyState"
import QueryView from "components/QueryView/QueryView"
import QueuedRequests from "components/QueuedRequests/QueuedRequests"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useEquipmentList } from "services/api/equipment"
import { useEquipmentWarnings } from "services/api/equipmentReports"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import VisitRow from "../components/VisitRow/VisitRow"
import ActiveJobs from "./components/ActiveJobs/ActiveJobs"
import HomeHeader from "./components/HomeHeader/HomeHeader"
import NewRecommendations from "./components/NewRecommendations/NewRecommendations"
import CategoryShortcuts from "./components/CategoryShortcuts/CategoryShortcuts"
import TaskTiles from "./components/TaskTiles/TaskTiles"

export default function HomeScreen() {
  const { t } = useTranslation(["restaurant", "common"])
  const navigation = useRootNavigation()
  const locationId = useSelectedLocation()?.id
  const home = useApiQuery("/home", { params: { query: { locationId } } })
  // Prefetched, so that the request form works offline.
  useCategories()
  useEquipmentList()
  useEquipmentWarnings()

  function renderIdle({ hasJobs, recommendations }: Schemas["Home"]) {
    return (
      <>
        <CategoryShortcuts />
        <EmptyState
          isCompact={recommendations.length > 0}
          illustration="kitchen"
          title={t(hasJobs ? "home.allClearTitle" : "home.emptyTitle")}
          message={t(hasJobs ? "home.allClearMessage" : "home.emptyMessage")}
          action={{
            label: t("requestService"),
            onPress: () => navigation.navigate("RequestService"),
          }}
        />
        <NewRecommendations recommendations={recommendations} />
      </>
    )
  }

  function renderActivity({
    groups,
    visits,
    recommendations,
  }: Schemas["Home"]) {
    return (
      <>
        <TaskTiles groups={groups} locationId={locationId} />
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
        <NewRecommendations recommendations={recommendations} />
        <Section title={t("home.commonCategories")} gap="sm">
          <CategoryShortcuts />
        </Section>
      </>
    )
  }

  return (
    <Screen header={<HomeHeader />} onRefresh={home.refetch}>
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
        {(data) =>
          data.groups.length > 0 ? renderActivity(data) : renderIdle(data)
        }
      </QueryView>
    </Screen>
  )
}
