export type EquipmentParamList = Record<never, never>

export const equipmentScreens = {}
