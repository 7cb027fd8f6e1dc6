import Avatar from "components/Avatar/Avatar"
import EmptyState from "components/EmptyState/EmptyState"
import ListRow from "components/ListRow/ListRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import TabHeader from "components/TabHeader/TabHeader"
import { useSearchText } from "hooks/useSearchText"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import {
  type OrganisationSummary,
  useOrganisationSummaries,
} from "services/api/organisationSummaries"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"
import DraftQueueLink from "./components/DraftQueueLink/DraftQueueLink"
import ExportInvoicesButton from "./components/ExportInvoicesButton/ExportInvoicesButton"
import PlanRequestsLink from "./components/PlanRequestsLink/PlanRequestsLink"

export default function OrganisationsScreen() {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const { text, setText, search } = useSearchText()
  const organisations = useOrganisationSummaries(search)

  function renderRow({
    id,
    name,
    locationCount,
    createdAt,
    isSuspended,
  }: OrganisationSummary) {
    return (
      <ListRow
        title={name}
        status={isSuspended ? t("suspension.status") : undefined}
        statusColor="accent"
        subtitle={joinDetails([
          t("organisations.locationCount", { count: locationCount }),
          t("organisations.joined", {
            date: formatDate(
              getZonedDate(createdAt, getTimeZone()),
              "monthYear"
            ),
          }),
        ])}
        leading={<Avatar name={name} />}
        onPress={() => navigation.navigate("OrganisationDetail", { orgId: id })}
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("organisations.title")}
          trailing={<ExportInvoicesButton />}
        >
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("organisations.searchPlaceholder")}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={organisations}
        items={organisations.data}
        keyExtractor={(organisation) => organisation.id}
        renderItem={({ item }) => renderRow(item)}
        header={
          search ? undefined : (
            <>
              <PlanRequestsLink />
              <DraftQueueLink />
            </>
          )
        }
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              illustration="kitchen"
              title={t("organisations.emptyTitle")}
              message={t("organisations.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  )
}
