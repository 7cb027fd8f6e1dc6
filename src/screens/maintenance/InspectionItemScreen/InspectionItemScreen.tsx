import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { useItemSheet } from "hooks/useItemSheet"
import { usePermission } from "hooks/usePermission"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import type { ServiceEntry } from "services/api/inspections"
import { useApiQuery } from "services/api/useApiQuery"
import ItemSummary from "./components/ItemSummary/ItemSummary"
import RemoveEntrySheet from "./components/RemoveEntrySheet/RemoveEntrySheet"
import ServiceEntryRow from "./components/ServiceEntryRow/ServiceEntryRow"

export default function InspectionItemScreen({
  navigation,
  route,
}: ScreenProps<"InspectionItem">) {
  const { t } = useTranslation(["maintenance", "restaurant"])
  const { locationId, categoryId } = route.params
  const canManage = usePermission("manage_maintenance")
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const record = useApiQuery("/locations/{locationId}/inspection-record", {
    params: { path: { locationId } },
  })
  const removalSheet = useItemSheet<ServiceEntry>()
  const item = record.data?.items.find((row) => row.categoryId === categoryId)

  if (!item)
    return <FormFallbackScreen title={t("inspection.title")} query={record} />

  const { openJobId: jobId, categoryName } = item
  const primaryButton = jobId
    ? {
        label: t("inspection.viewOpenJob"),
        onPress: () => navigation.navigate("JobDetail", { jobId }),
      }
    : {
        label: t("restaurant:requestService"),
        onPress: () =>
          navigation.navigate("RequestService", {
            locationId,
            categoryId,
            description: t("inspection.requestDescription", {
              category: categoryName,
            }),
          }),
      }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={categoryName}
          subtitle={coordinatorCaption ?? record.data?.summary.locationName}
        />
      }
      footer={
        item.status !== "not_applicable" && (
          <ActionFooter primary={primaryButton} />
        )
      }
    >
      <PagedList
        query={record}
        items={item.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <ServiceEntryRow
            entry={entry}
            onRemove={canManage ? removalSheet.open : undefined}
          />
        )}
        header={<ItemSummary item={item} locationId={locationId} />}
        empty={
          <EmptyState
            isCompact
            illustration="receipt"
            title={t("inspection.noEntriesTitle")}
            message={t("inspection.noEntriesMessage")}
          />
        }
      />
      {removalSheet.item && (
        <RemoveEntrySheet
          {...removalSheet.sheetProps}
          entry={removalSheet.item}
        />
      )}
    </Screen>
  )
}
