import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useVisits } from "hooks/useVisits"
import { useTranslation } from "react-i18next"
import VisitRow from "../components/VisitRow/VisitRow"

export default function UpcomingVisitsScreen() {
  const { t } = useTranslation("restaurant")
  const location = useSelectedLocation()
  const visits = useVisits(location?.id)

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("visits.title")}
          subtitle={location?.name ?? t("allLocations")}
        />
      }
    >
      <PagedList
        query={visits}
        items={visits.data}
        keyExtractor={(visit) => visit.id}
        renderItem={({ item }) => <VisitRow visit={item} dateHeading="month" />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t("visits.emptyTitle")}
            message={t("visits.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
