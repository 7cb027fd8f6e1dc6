import PagedList from "components/PagedList/PagedList"
import { useItemSheet } from "hooks/useItemSheet"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import RecommendationCard from "screens/maintenance/components/RecommendationCard/RecommendationCard"
import RecommendationSkeleton from "screens/maintenance/components/RecommendationSkeleton/RecommendationSkeleton"
import { useAllPagesQuery } from "services/api/pagination"
import {
  type Recommendation,
  useRecommendations,
} from "services/api/recommendations"
import AcceptPlanSheet from "../AcceptPlanSheet/AcceptPlanSheet"
import DecisionActions from "../DecisionActions/DecisionActions"
import MaintenanceLinks from "../MaintenanceLinks/MaintenanceLinks"
import NoRecommendations from "../NoRecommendations/NoRecommendations"

export default function RecommendationList() {
  const locationId = useSelectedLocation()?.id
  const recommendations = useRecommendations({ segment: "current", locationId })
  const summaries = useAllPagesQuery("/inspection-summaries")
  const planSheet = useItemSheet<Recommendation>()
  const rows = recommendations.data ?? []

  return (
    <>
      <PagedList
        key={locationId}
        hasGaps
        query={{
          ...recommendations,
          refetch: () =>
            Promise.all([recommendations.refetch(), summaries.refetch()]),
        }}
        items={rows.filter(
          (row) => row.status === "open" || row.isRequestPending
        )}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <RecommendationCard recommendation={item}>
            <DecisionActions
              key={item.id}
              recommendation={item}
              onAcceptPlan={planSheet.open}
            />
          </RecommendationCard>
        )}
        skeleton={<RecommendationSkeleton />}
        empty={
          summaries.data && (
            <NoRecommendations
              summaries={summaries.data.filter(
                (row) => !locationId || row.locationId === locationId
              )}
            />
          )
        }
        footer={
          <MaintenanceLinks
            locationId={locationId}
            snoozedCount={rows.filter((row) => row.status === "snoozed").length}
          />
        }
      />
      {planSheet.item && (
        <AcceptPlanSheet
          {...planSheet.sheetProps}
          recommendation={
            rows.find(({ id }) => id === planSheet.item?.id) ?? planSheet.item
          }
        />
      )}
    </>
  )
}
