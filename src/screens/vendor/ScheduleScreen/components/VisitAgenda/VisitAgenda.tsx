import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { useNow } from "hooks/useNow"
import { useVisits } from "hooks/useVisits"
import { useTranslation } from "react-i18next"
import { groupVisitsByDay } from "../../groupVisitsByDay"
import ScheduledVisitCard from "../ScheduledVisitCard/ScheduledVisitCard"
import ScheduleHeader from "../ScheduleHeader/ScheduleHeader"

const CARD_SKELETON_HEIGHT = 180

/** The schedule of a one-person vendor: every open visit in one list. */
export default function VisitAgenda() {
  const { t } = useTranslation("vendor")
  const visits = useVisits()
  const now = useNow()

  return (
    <Screen isScrollable={false} header={<ScheduleHeader />}>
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
            <ScheduledVisitCard visit={item} />
          )
        }
        header={<UnsentReportsNotice />}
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
