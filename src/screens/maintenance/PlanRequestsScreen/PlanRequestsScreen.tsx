import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { useItemSheet } from "hooks/useItemSheet"
import { useTranslation } from "react-i18next"
import { type PlanRequest, usePendingPlanRequests } from "services/api/plans"
import DeclineSheet from "./components/DeclineSheet/DeclineSheet"
import PlanRequestCard from "./components/PlanRequestCard/PlanRequestCard"

export default function PlanRequestsScreen() {
  const { t } = useTranslation("planRequests")
  const planRequests = usePendingPlanRequests()
  const declineSheet = useItemSheet<PlanRequest>()

  return (
    <Screen isScrollable={false} header={<Header title={t("review.title")} />}>
      <PagedList
        hasGaps
        query={planRequests}
        items={planRequests.data}
        keyExtractor={(planRequest) => planRequest.id}
        renderItem={({ item }) => (
          <PlanRequestCard
            planRequest={item}
            onDecline={() => declineSheet.open(item)}
          />
        )}
        skeleton={<SkeletonCards />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t("review.emptyTitle")}
            message={t("review.emptyMessage")}
          />
        }
      />
      {declineSheet.item && (
        <DeclineSheet
          {...declineSheet.sheetProps}
          planRequest={declineSheet.item}
        />
      )}
    </Screen>
  )
}
