import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import RecommendationSkeleton from "screens/maintenance/components/RecommendationSkeleton/RecommendationSkeleton"
import { useRecommendations } from "services/api/recommendations"
import SnoozedCard from "./components/SnoozedCard/SnoozedCard"

export default function SnoozedRecommendationsScreen({
  navigation,
}: ScreenProps<"SnoozedRecommendations">) {
  const { t } = useTranslation("maintenance")
  const locationId = useSelectedLocation()?.id
  const recommendations = useRecommendations({ segment: "current", locationId })

  return (
    <Screen isScrollable={false} header={<Header title={t("snoozed.title")} />}>
      <PagedList
        hasGaps
        query={recommendations}
        items={recommendations.data?.filter((row) => row.status === "snoozed")}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <SnoozedCard key={item.id} recommendation={item} />
        )}
        skeleton={<RecommendationSkeleton />}
        empty={
          <EmptyState
            illustration="maintenance"
            title={t("snoozed.emptyTitle")}
            message={t("snoozed.emptyMessage")}
            action={{
              label: t("plan.emptyAction"),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  )
}
