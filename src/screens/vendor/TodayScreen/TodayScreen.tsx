import ArrivalEstimateSheet from "components/ArrivalEstimateSheet/ArrivalEstimateSheet"
import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import ErrorState from "components/ErrorState/ErrorState"
import JobRow from "components/JobRow/JobRow"
import MobileNumberNotice from "components/MobileNumberNotice/MobileNumberNotice"
import Notice from "components/Notice/Notice"
import NotificationBell from "components/NotificationBell/NotificationBell"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import StartVisitSheet from "components/StartVisitSheet/StartVisitSheet"
import TabHeader from "components/TabHeader/TabHeader"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { useItemSheet } from "hooks/useItemSheet"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type JobFilters, useJobs, type Visit } from "services/api/jobs"
import AgendaRow from "./components/AgendaRow/AgendaRow"
import NextVisitCard from "./components/NextVisitCard/NextVisitCard"
import VisitActions from "./components/VisitActions/VisitActions"
import { listTodayItems, type TodayItem } from "./listTodayItems"
import styles from "./styles"
import { useAgenda } from "./useAgenda"

const CARD_SKELETON_HEIGHT = 260

const WAITING_JOBS: JobFilters = {
  segment: "current",
  ordering: "urgent",
  nextStep: ["submit_quote", "propose_slots"],
}

export default function TodayScreen() {
  const { t } = useTranslation("today")
  const navigation = useRootNavigation()
  const now = useNow()
  const { agenda, openVisitsQuery, refetch } = useAgenda(now)
  const jobsQuery = useJobs(WAITING_JOBS)
  // The screen owns the sheets, because the card can change while one is open.
  const estimateSheet = useItemSheet<Visit>()
  const earlyStartSheet = useItemSheet<Visit>()
  const items = listTodayItems(agenda, jobsQuery.data ?? [])
  const { nextVisit } = agenda
  const allJobsLink = {
    label: t("seeAll"),
    onPress: () => navigation.navigate("Tabs", { screen: "VendorJobs" }),
  }

  function renderNextVisit() {
    if (nextVisit) {
      return (
        <NextVisitCard key={nextVisit.id} visit={nextVisit} now={now}>
          <VisitActions
            visit={nextVisit}
            onEstimate={() => estimateSheet.open(nextVisit)}
            onEarlyStart={() => earlyStartSheet.open(nextVisit)}
          />
        </NextVisitCard>
      )
    }
    if (agenda.doneToday.length > 0) {
      return <Notice tone="success" title={t("allDone")} />
    }
    return (
      items.length > 0 && <Notice tone="neutral" title={t("empty.title")} />
    )
  }

  function renderItem({ item }: { item: TodayItem }) {
    switch (item.type) {
      case "heading":
        return (
          <View style={styles.heading}>
            <SectionHeader
              title={t(`sections.${item.id}`)}
              action={
                item.id === "waitingJobs" && jobsQuery.hasNextPage
                  ? allJobsLink
                  : undefined
              }
            />
          </View>
        )
      case "visit":
        return <AgendaRow visit={item.visit} section={item.section} />
      case "job":
        return <JobRow job={item.job} value={undefined} />
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t("title")} trailing={<NotificationBell />} />}
    >
      <PagedList
        query={{
          ...openVisitsQuery,
          refetch: () => Promise.all([refetch(), jobsQuery.refetch()]),
        }}
        items={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <Column gap="md">
            <UnsentReportsNotice />
            {openVisitsQuery.data && renderNextVisit()}
            {openVisitsQuery.data && <MobileNumberNotice />}
          </Column>
        }
        footer={
          jobsQuery.isLoadingError ? (
            <ErrorState
              isCompact
              error={jobsQuery.error}
              onRetry={jobsQuery.refetch}
            />
          ) : undefined
        }
        skeleton={
          <>
            <SkeletonCards count={1} height={CARD_SKELETON_HEIGHT} />
            <SkeletonRows count={3} />
          </>
        }
        empty={
          !nextVisit && (
            <EmptyState
              illustration="calendar"
              title={t("empty.title")}
              message={t("empty.message")}
            />
          )
        }
      />
      {estimateSheet.item && (
        <ArrivalEstimateSheet
          {...estimateSheet.sheetProps}
          jobId={estimateSheet.item.jobId}
          timeZone={estimateSheet.item.timezone}
        />
      )}
      {earlyStartSheet.item && (
        <StartVisitSheet
          {...earlyStartSheet.sheetProps}
          subject={earlyStartSheet.item}
        />
      )}
    </Screen>
  )
}
