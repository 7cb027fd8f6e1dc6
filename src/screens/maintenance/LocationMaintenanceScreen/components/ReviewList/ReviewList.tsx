import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import { useItemSheet } from "hooks/useItemSheet"
import { useTranslation } from "react-i18next"
import RecommendationSkeleton from "screens/maintenance/components/RecommendationSkeleton/RecommendationSkeleton"
import {
  type Recommendation,
  useRecommendations,
} from "services/api/recommendations"
import DiscardSheet from "../DiscardSheet/DiscardSheet"
import KitchenLinks from "../KitchenLinks/KitchenLinks"
import ReviewCard from "../ReviewCard/ReviewCard"

type Props = { locationId: string; segment: "drafts" | "current" }

export default function ReviewList({ locationId, segment }: Props) {
  const { t } = useTranslation("maintenance")
  const recommendations = useRecommendations({ locationId, segment })
  const discardSheet = useItemSheet<Recommendation>()
  const isDraftList = segment === "drafts"

  return (
    <>
      <PagedList
        hasGaps
        query={recommendations}
        items={recommendations.data?.filter(({ status }) =>
          isDraftList ? status === "draft" : status !== "discarded"
        )}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <ReviewCard
            key={item.id}
            recommendation={item}
            onDiscard={discardSheet.open}
          />
        )}
        header={<KitchenLinks locationId={locationId} />}
        skeleton={<RecommendationSkeleton />}
        empty={
          <EmptyState
            isCompact
            illustration="maintenance"
            title={t(isDraftList ? "drafts.emptyTitle" : "review.emptyTitle")}
            message={t(
              isDraftList ? "drafts.emptyMessage" : "review.emptyMessage"
            )}
          />
        }
      />
      {discardSheet.item && (
        <DiscardSheet
          {...discardSheet.sheetProps}
          recommendation={discardSheet.item}
        />
      )}
    </>
  )
}
