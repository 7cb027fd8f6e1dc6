export type JobParamList = Record<never, never>

export const jobScreens = {}
