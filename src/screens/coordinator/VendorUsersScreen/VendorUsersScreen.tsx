import TeamManager from "components/TeamManager/TeamManager"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useVendor } from "services/api/vendors"

export default function VendorUsersScreen({
  route,
}: ScreenProps<"VendorUsers">) {
  const { t } = useTranslation("coordinator")
  const { vendorId } = route.params
  const vendor = useVendor(vendorId)

  return (
    <TeamManager
      title={t("vendor.users")}
      subtitle={vendor.data?.name}
      filters={{ vendorId }}
    />
  )
}
