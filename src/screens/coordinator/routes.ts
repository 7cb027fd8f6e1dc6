export type CoordinatorParamList = Record<never, never>

export const coordinatorScreens = {}
