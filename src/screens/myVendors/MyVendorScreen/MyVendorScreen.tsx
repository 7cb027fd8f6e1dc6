import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useOrganisationVendors } from "services/api/vendorPreferences"
import VendorProfile from "./components/VendorProfile/VendorProfile"

export default function MyVendorScreen({ route }: ScreenProps<"MyVendor">) {
  const { t } = useTranslation("myVendors")
  const vendors = useOrganisationVendors()
  const vendor = vendors.data?.find(({ id }) => id === route.params.vendorId)

  if (vendor)
    return <VendorProfile vendor={vendor} onRefresh={vendors.refetch} />
  if (!vendors.data)
    return <FormFallbackScreen title={t("title")} query={vendors} />
  return (
    <Screen header={<Header title={t("title")} />}>
      <EmptyState illustration="search" title={t("profile.missing")} />
    </Screen>
  )
}
