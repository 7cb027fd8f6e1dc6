import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import TabHeader from "components/TabHeader/TabHeader"
import { useNow } from "hooks/useNow"
import { useVisits } from "hooks/useVisits"
import { useTranslation } from "react-i18next"
import ScheduledVisitCard from "./components/ScheduledVisitCard/ScheduledVisitCard"
import { groupVisitsByDay } from "./groupVisitsByDay"

const CARD_SKELETON_HEIGHT = 180

export default function ScheduleScreen() {
  const { t } = useTranslation("vendor")
  const visits = useVisits()
  const now = useNow()

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t("schedule.title")} />}
    >
      <PagedList
        hasGaps
        query={visits}
        items={visits.data && groupVisitsByDay(visits.data, now)}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionHeader title={item} />
          ) : (
            <ScheduledVisitCard visit={item} now={now} />
          )
        }
        skeleton={<SkeletonCards height={CARD_SKELETON_HEIGHT} />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t("schedule.emptyTitle")}
            message={t("schedule.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
