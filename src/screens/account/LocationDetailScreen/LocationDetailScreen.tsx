import ActionFooter from "components/ActionFooter/ActionFooter"
import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import EquipmentHeading from "components/EquipmentHeading/EquipmentHeading"
import EquipmentRow from "components/EquipmentRow/EquipmentRow"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { usePermission } from "hooks/usePermission"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { type Equipment, useEquipmentList } from "services/api/equipment"
import { useLocationWarnings } from "services/api/equipmentReports"
import { useLocation } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { moveArchivedLast } from "utils/moveArchivedLast"
import ArchiveButton from "./components/ArchiveButton/ArchiveButton"
import LocationSummary from "./components/LocationSummary/LocationSummary"

export default function LocationDetailScreen({
  navigation,
  route,
}: ScreenProps<"LocationDetail">) {
  const { t } = useTranslation("account")
  const { locationId } = route.params
  const canArchive = usePermission("manage_locations")
  const locationQuery = useLocation(locationId)
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const equipmentQuery = useEquipmentList({ locationId, includeArchived: true })
  const warnings = useLocationWarnings(locationId)
  const updateLocation = useApiWrite("PATCH /locations/{locationId}", {
    params: { path: { locationId } },
  })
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

  function renderEquipment(equipment: Equipment) {
    return (
      <EquipmentRow
        equipment={equipment}
        warnings={warnings}
        onPress={() =>
          navigation.navigate("EquipmentDetail", { equipmentId: equipment.id })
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
          subtitle={coordinatorCaption}
          trailing={canArchive && <ArchiveButton location={location} />}
        />
      }
      footer={
        (canArchive || !location.isArchived) && (
          <ActionFooter isOnlineOnly primary={primaryButton} />
        )
      }
    >
      <PagedList
        query={equipmentQuery}
        items={moveArchivedLast(equipmentQuery.data)}
        keyExtractor={(equipment) => equipment.id}
        renderItem={({ item }) => renderEquipment(item)}
        header={
          <Column gap="md">
            <LocationSummary location={location} />
            {location.isArchived ? (
              <SectionHeader title={t("equipment.title")} />
            ) : (
              <EquipmentHeading
                title={t("equipment.title")}
                location={location}
              />
            )}
          </Column>
        }
        empty={
          <EmptyState
            isCompact
            illustration="kitchen"
            title={t("equipment.emptyTitle")}
            message={
              location.isArchived ? undefined : t("equipment.emptyMessage")
            }
          />
        }
      />
    </Screen>
  )
}
