export type MaintenanceParamList = Record<never, never>

export const maintenanceScreens = {}
