export type VendorParamList = Record<never, never>

export const vendorScreens = {}
