import ActionFooter from "components/ActionFooter/ActionFooter"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import JobRow from "components/JobRow/JobRow"
import Notice from "components/Notice/Notice"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useDisclosure } from "hooks/useDisclosure"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJobs } from "services/api/jobs"
import { useAllPagesQuery } from "services/api/pagination"
import { useApiWrite } from "services/api/useApiWrite"
import { useVendor } from "services/api/vendors"
import TransferSheets from "./components/TransferSheets/TransferSheets"
import VendorPlans from "./components/VendorPlans/VendorPlans"

/** Lists a vendor's open work. It can be moved before or after the archiving. */
export default function ArchiveVendorScreen({
  navigation,
  route,
}: ScreenProps<"ArchiveVendor">) {
  const { t } = useTranslation("coordinator")
  const { vendorId } = route.params
  const vendorQuery = useVendor(vendorId)
  const plans = useAllPagesQuery("/plans", { params: { query: { vendorId } } })
  const jobs = useJobs({ vendorId, segment: "current" })
  const vendorSheet = useDisclosure()
  const archiveVendor = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId } },
  })
  const vendor = vendorQuery.data
  const title = t(
    vendor?.active === false ? "transfer.openWork" : "vendor.archive"
  )

  if (!vendor) return <FormFallbackScreen title={title} query={vendorQuery} />
  if (!plans.data) return <FormFallbackScreen title={title} query={plans} />
  if (!jobs.data) return <FormFallbackScreen title={title} query={jobs} />

  const hasOpenWork = plans.data.length + jobs.data.length > 0
  const moveButton = { label: t("transfer.move"), onPress: vendorSheet.open }
  const archiveButton = {
    label: t("vendor.archiveConfirm"),
    isIrreversible: true,
    isLoading: archiveVendor.isPending,
    onPress: () =>
      archiveVendor.mutate(
        { active: false },
        { onSuccess: () => navigation.goBack() }
      ),
  }
  const [primary, secondary] = [
    ...(hasOpenWork ? [moveButton] : []),
    ...(vendor.active ? [archiveButton] : []),
  ]

  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} subtitle={vendor.name} />}
      footer={
        primary && (
          <ActionFooter isOnlineOnly primary={primary} secondary={secondary} />
        )
      }
    >
      <PagedList
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobRow job={item} />}
        header={
          <Column gap="md">
            <Notice
              tone={hasOpenWork ? "warning" : "info"}
              message={t("vendor.archiveMessage")}
            />
            <VendorPlans plans={plans.data} />
            <SectionHeader title={t("transfer.jobs")} />
          </Column>
        }
        empty={<AppText color="secondary">{t("transfer.noJobs")}</AppText>}
      />
      <TransferSheets
        vendorId={vendorId}
        isOpen={vendorSheet.isOpen}
        onClose={vendorSheet.close}
      />
    </Screen>
  )
}
