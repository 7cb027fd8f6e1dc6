import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import JobCoordination from "components/JobCoordination/JobCoordination"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useJobMatches, type VendorMatch } from "services/api/matches"
import { joinDetails } from "utils/text"
import AssignFooter from "../AssignFooter/AssignFooter"
import AssignmentNotices from "../AssignmentNotices/AssignmentNotices"
import MatchCard from "../MatchCard/MatchCard"
import RequestCard from "../RequestCard/RequestCard"
import VendorSearchSheet from "../VendorSearchSheet/VendorSearchSheet"

const BEST_MATCH_COUNT = 5

export default function AssignmentForm({ job }: { job: JobDetail }) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const query = useJobMatches(job)
  const searchSheet = useDisclosure()
  const [chosenMatch, setChosenMatch] = useState<VendorMatch>()

  const bestMatches =
    query.data?.matches.filter(
      (match, index) => index < BEST_MATCH_COUNT || match.isPreferred
    ) ?? []
  const isChoiceUnlisted =
    chosenMatch &&
    bestMatches.every(({ vendorId }) => vendorId !== chosenMatch.vendorId)
  const matches = isChoiceUnlisted ? [...bestMatches, chosenMatch] : bestMatches
  const bestEligibleMatch = matches.find((match) => match.isEligible)
  // A preferred vendor is eligible outside its area, but is never preselected there.
  const defaultMatch = bestEligibleMatch?.isInArea
    ? bestEligibleMatch
    : undefined
  const selectedMatch = chosenMatch ?? defaultMatch

  const matchList = (
    <Section title={t("assign.bestMatches")} gap="sm">
      {!bestEligibleMatch && matches.some((match) => match.isInArea) && (
        <Notice
          tone="warning"
          title={t("assign.noEligibleTitle")}
          message={t("assign.noEligibleMessage")}
        />
      )}
      {matches.map((match) => (
        <MatchCard
          key={match.vendorId}
          job={job}
          match={match}
          isSelected={match.vendorId === selectedMatch?.vendorId}
          onPress={() => setChosenMatch(match)}
        />
      ))}
      <TextButton
        isCentered
        label={t("assign.searchAll")}
        onPress={searchSheet.open}
      />
    </Section>
  )

  const emptyState = (
    <EmptyState
      isCompact
      illustration="search"
      title={t(
        job.vendor ? "assign.noOtherVendorTitle" : "assign.noVendorTitle"
      )}
      message={t("assign.noVendorMessage", {
        category: job.category.name,
        currency: job.currency,
      })}
      action={{
        label: t("assign.openVendors"),
        variant: "secondary",
        onPress: () => navigation.popTo("Tabs", { screen: "Vendors" }),
      }}
    />
  )

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={t(job.vendor ? "assign.reassignTitle" : "assign.title")}
          subtitle={joinDetails([`#${job.jobNumber}`, job.category.name])}
        />
      }
      footer={<AssignFooter job={job} match={selectedMatch} />}
    >
      <RequestCard job={job} />
      <JobCoordination job={job} />
      <QueryView
        query={query}
        skeleton={<SkeletonCards count={3} height={84} />}
        isCompact
      >
        {(facts) => (
          <>
            <AssignmentNotices
              job={job}
              facts={facts}
              onTaxChanged={query.refetch}
            />
            {matches.length > 0 ? matchList : emptyState}
          </>
        )}
      </QueryView>
      <VendorSearchSheet
        job={job}
        isOpen={searchSheet.isOpen}
        onClose={searchSheet.close}
        selectedVendorId={selectedMatch?.vendorId}
        onSelect={setChosenMatch}
      />
    </Screen>
  )
}
