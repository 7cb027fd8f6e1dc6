import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import TextButton from "components/TextButton/TextButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import Archive from "lucide-react-native/icons/archive"
import Pencil from "lucide-react-native/icons/pencil"
import Phone from "lucide-react-native/icons/phone"
import Users from "lucide-react-native/icons/users"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useRateCards } from "services/api/rateCards"
import { useApiWrite } from "services/api/useApiWrite"
import { useVendor, type Vendor } from "services/api/vendors"
import JobLinks from "../components/JobLinks/JobLinks"
import NotesLink from "../components/NotesLink/NotesLink"
import EligibilityNotices from "./components/EligibilityNotices/EligibilityNotices"
import RatesSection from "./components/RatesSection/RatesSection"
import VendorFacts from "./components/VendorFacts/VendorFacts"
import VendorStats from "./components/VendorStats/VendorStats"

export default function VendorDetailScreen({
  navigation,
  route,
}: ScreenProps<"VendorDetail">) {
  const { t } = useTranslation(["coordinator", "account"])
  const { vendorId } = route.params
  const query = useVendor(vendorId)
  const rateCards = useRateCards(vendorId)
  const { callPhone } = useExternalLinks()
  const restore = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId } },
  })

  const restoreButton = {
    label: t("vendor.restore"),
    onPress: () => restore.mutate({ active: true }),
    isLoading: restore.isPending,
  }
  const ratesButton = {
    label: t("rates.set"),
    onPress: () => navigation.navigate("RatesForm", { vendorId }),
  }
  const inviteButton = {
    label: t("account:team.invite"),
    onPress: () => navigation.navigate("VendorUsers", { vendorId }),
  }

  /** The primary button is the next set-up step that the vendor needs to receive jobs. */
  function getFooterButtons({ active, userCount }: Vendor) {
    if (!active) return { primary: restoreButton }
    if (userCount === 0 && rateCards.data?.length)
      return { primary: inviteButton, secondary: ratesButton }
    return { primary: ratesButton }
  }

  function showOpenWork() {
    navigation.navigate("ArchiveVendor", { vendorId })
  }

  function renderActions({ name, phone }: Vendor) {
    return (
      <Row gap="xxs">
        {phone ? (
          <IconButton
            icon={Phone}
            label={t("vendor.call", { vendor: name })}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        <IconButton
          icon={Pencil}
          label={t("vendorForm.editTitle")}
          onPress={() => navigation.navigate("EditVendor", { vendorId })}
        />
      </Row>
    )
  }

  return (
    <Screen
      header={
        <Header
          title={query.data?.name ?? t("vendor.title")}
          trailing={query.data && renderActions(query.data)}
        />
      }
      footer={
        query.data && (
          <ActionFooter isOnlineOnly {...getFooterButtons(query.data)} />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), rateCards.refetch()])}
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(vendor) => (
          <>
            {!vendor.active && (
              <Notice
                tone="warning"
                icon={Archive}
                title={t("vendor.archivedTitle")}
                message={t("vendor.archivedMessage")}
                action={{ label: t("transfer.review"), onPress: showOpenWork }}
              />
            )}
            {vendor.active && <EligibilityNotices vendor={vendor} />}
            <VendorStats vendor={vendor} />
            <NotesLink subject={{ vendorId }} subjectName={vendor.name} />
            <RatesSection vendor={vendor} query={rateCards} />
            <Section title={t("vendor.activity")}>
              <ListRow
                title={t("vendor.users")}
                status={
                  vendor.userCount === 0 ? t("vendor.inviteHint") : undefined
                }
                statusColor="warning"
                subtitle={
                  vendor.userCount > 0
                    ? t("vendor.userCount", { count: vendor.userCount })
                    : undefined
                }
                leading={
                  <IconTile
                    icon={Users}
                    tone={vendor.userCount === 0 ? "warning" : "neutral"}
                  />
                }
                onPress={() => navigation.navigate("VendorUsers", { vendorId })}
              />
              <JobLinks companyName={vendor.name} filters={{ vendorId }} />
            </Section>
            <VendorFacts vendor={vendor} />
            {vendor.active && (
              <TextButton
                isCentered
                label={t("vendor.archive")}
                onPress={showOpenWork}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
