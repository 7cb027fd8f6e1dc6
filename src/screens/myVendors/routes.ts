import MyVendorScreen from "./MyVendorScreen/MyVendorScreen"
import MyVendorsScreen from "./MyVendorsScreen/MyVendorsScreen"
import SuggestVendorScreen from "./SuggestVendorScreen/SuggestVendorScreen"

export type MyVendorsParamList = {
  MyVendor: { vendorId: string }
  MyVendors: undefined
  SuggestVendor: undefined
}

export const myVendorsScreens = {
  MyVendor: MyVendorScreen,
  MyVendors: MyVendorsScreen,
  SuggestVendor: SuggestVendorScreen,
}
