import EquipmentDetailScreen from "./EquipmentDetailScreen/EquipmentDetailScreen"
import EquipmentImportScreen from "./EquipmentImportScreen/EquipmentImportScreen"
import ScanLabelScreen from "./ScanLabelScreen/ScanLabelScreen"

export type EquipmentParamList = {
  EquipmentDetail: { equipmentId: string }
  EquipmentImport: { locationId: string }
  ScanLabel: undefined
}

export const equipmentScreens = {
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentImport: EquipmentImportScreen,
  ScanLabel: ScanLabelScreen,
}
