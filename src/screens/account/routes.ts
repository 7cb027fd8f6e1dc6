export type AccountParamList = Record<never, never>

export const accountScreens = {}
