export type RequestParamList = Record<never, never>

export const requestScreens = {}
