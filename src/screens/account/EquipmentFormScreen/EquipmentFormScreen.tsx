import type { ScreenProps } from "navigation/types"
import { useLocation } from "services/api/locations"
import ExistingEquipmentForm from "./components/ExistingEquipmentForm/ExistingEquipmentForm"
import NewEquipmentForm from "./components/NewEquipmentForm/NewEquipmentForm"

export default function EquipmentFormScreen({
  route,
}: ScreenProps<"EquipmentForm">) {
  const { locationId, equipmentId } = route.params
  const locationName = useLocation(locationId).data?.name
  return equipmentId ? (
    <ExistingEquipmentForm
      key={equipmentId}
      equipmentId={equipmentId}
      locationName={locationName}
    />
  ) : (
    <NewEquipmentForm locationId={locationId} locationName={locationName} />
  )
}
