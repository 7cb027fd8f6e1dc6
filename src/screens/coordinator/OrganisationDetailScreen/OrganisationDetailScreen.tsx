import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import StatTile from "components/StatTile/StatTile"
import TextButton from "components/TextButton/TextButton"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useLocations } from "services/api/locations"
import { useOrganisationSummary } from "services/api/organisationSummaries"
import { useAllPagesQuery } from "services/api/pagination"
import { formatShortMoney } from "utils/numberFormat"
import JobLinks from "../components/JobLinks/JobLinks"
import NotesLink from "../components/NotesLink/NotesLink"
import ContactList from "./components/ContactList/ContactList"
import LocationRow from "./components/LocationRow/LocationRow"
import SuspensionButton from "./components/SuspensionButton/SuspensionButton"

export default function OrganisationDetailScreen({
  navigation,
  route,
}: ScreenProps<"OrganisationDetail">) {
  const { t } = useTranslation(["coordinator", "account"])
  const { orgId } = route.params
  const organisation = useOrganisationSummary(orgId)
  const locations = useLocations({ orgId })
  const members = useAllPagesQuery("/organisations/{orgId}/members", {
    params: { path: { orgId } },
  })
  const hasSeveralLocations = (locations.data?.length ?? 0) > 1
  const taxAction = {
    label: t("tax.set"),
    onPress: () => navigation.navigate("TaxRates", { orgId }),
  }

  return (
    <Screen
      header={
        <Header title={organisation.data?.name ?? t("organisation.title")} />
      }
      footer={
        organisation.data && (
          <ActionFooter
            primary={{
              label: t("queue.newRequest"),
              isDisabled: organisation.data.isSuspended,
              onPress: () => navigation.navigate("RequestService", { orgId }),
            }}
          />
        )
      }
      onRefresh={() =>
        Promise.all([
          organisation.refetch(),
          locations.refetch(),
          members.refetch(),
        ])
      }
    >
      <QueryView query={organisation} skeleton={<SkeletonCards />}>
        {({ name, currency, approvalLimit, isSuspended, isClosed }) => (
          <>
            {isSuspended && (
              <Notice
                tone="accent"
                title={t("suspension.status")}
                message={t("suspension.message")}
              />
            )}
            {isClosed && (
              <Notice
                tone="warning"
                title={t("organisation.closedTitle")}
                message={t("organisation.closedMessage")}
              />
            )}
            <Row isWrapping align="stretch">
              <StatTile
                label={t("organisation.approvalLimit")}
                value={formatShortMoney(approvalLimit, currency)}
              />
              <StatTile label={t("rates.currency")} value={currency} />
            </Row>
            <View>
              <NotesLink subject={{ orgId }} subjectName={name} />
              <JobLinks companyName={name} filters={{ orgId }} />
            </View>
            <Section
              title={t("organisation.locations")}
              action={hasSeveralLocations ? taxAction : undefined}
            >
              <QueryView
                query={locations}
                isCompact
                skeleton={<SkeletonRows count={2} />}
              >
                {(rows) => (
                  <View>
                    {rows.map((location) => (
                      <LocationRow key={location.id} location={location} />
                    ))}
                  </View>
                )}
              </QueryView>
              <TextButton
                icon={FileSpreadsheet}
                label={t("account:locationImport.title")}
                onPress={() =>
                  navigation.navigate("LocationImport", {
                    orgId,
                    orgName: name,
                  })
                }
              />
            </Section>
            {!isClosed && <ContactList query={members} />}
          </>
        )}
      </QueryView>
      {organisation.data && (
        <SuspensionButton organisation={organisation.data} />
      )}
    </Screen>
  )
}
