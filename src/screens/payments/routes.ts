export type PaymentsParamList = Record<never, never>

export const paymentsScreens = {}
