import ActionFooter from "components/ActionFooter/ActionFooter"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import Tag from "components/Tag/Tag"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { type Equipment, useEquipmentList } from "services/api/equipment"
import { useLocation, useUpdateLocation } from "services/api/locations"
import { joinDetails } from "utils/text"
import { moveArchivedLast } from "../moveArchivedLast"
import ArchiveButton from "./components/ArchiveButton/ArchiveButton"
import LocationSummary from "./components/LocationSummary/LocationSummary"

export default function LocationDetailScreen({
  navigation,
  route,
}: ScreenProps<"LocationDetail">) {
  const { t } = useTranslation("account")
  const { locationId } = route.params
  const locationQuery = useLocation(locationId)
  const equipment = useEquipmentList({ locationId, includeArchived: true })
  const updateLocation = useUpdateLocation(locationId)
  const location = locationQuery.data

  if (!location) {
    return (
      <FormFallbackScreen title={t("location.title")} query={locationQuery} />
    )
  }

  const primaryButton = location.isArchived
    ? {
        label: t("location.restore"),
        onPress: () => updateLocation.mutate({ isArchived: false }),
        isLoading: updateLocation.isPending,
      }
    : {
        label: t("equipment.add"),
        onPress: () => navigation.navigate("EquipmentForm", { locationId }),
      }

  function renderUnit(unit: Equipment) {
    return (
      <ListRow
        leading={
          <CategoryIcon
            categoryId={unit.categoryId}
            group={unit.categoryGroup}
          />
        }
        title={unit.label}
        subtitle={
          joinDetails([unit.area, `${unit.make} ${unit.model}`.trim()]) ||
          unit.categoryName
        }
        trailing={unit.isArchived ? <Tag label={t("archived")} /> : undefined}
        onPress={() =>
          navigation.navigate("EquipmentForm", {
            locationId,
            equipmentId: unit.id,
          })
        }
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={location.name}
          trailing={<ArchiveButton location={location} />}
        />
      }
      footer={<ActionFooter isOnlineOnly primary={primaryButton} />}
    >
      <PagedList
        query={equipment}
        items={moveArchivedLast(equipment.data)}
        keyExtractor={(unit) => unit.id}
        renderItem={({ item }) => renderUnit(item)}
        header={
          <Column gap="md">
            <LocationSummary location={location} />
            <SectionHeader title={t("equipment.title")} />
          </Column>
        }
        empty={
          <EmptyState
            isCompact
            illustration="kitchen"
            title={t("equipment.emptyTitle")}
            message={t("equipment.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
