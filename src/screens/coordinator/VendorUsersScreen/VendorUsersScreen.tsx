import Notice from "components/Notice/Notice"
import TeamManager from "components/TeamManager/TeamManager"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import type { Team } from "services/api/team"
import { useVendor } from "services/api/vendors"

export default function VendorUsersScreen({
  route,
}: ScreenProps<"VendorUsers">) {
  const { t } = useTranslation(["coordinator", "vendorTeam"])
  const { vendorId } = route.params
  const vendor = useVendor(vendorId)

  function renderOfficeWarning({ members }: Team) {
    const hasOnlyTechnicians =
      members.length > 0 &&
      members.every(({ accessLevel }) => accessLevel === "technician")
    return (
      hasOnlyTechnicians && (
        <Notice
          tone="warning"
          title={t("vendorTeam:noOffice.title")}
          message={t("vendorTeam:noOffice.message")}
        />
      )
    )
  }

  return (
    <TeamManager
      title={t("vendor.users")}
      subtitle={vendor.data?.name}
      filters={{ vendorId }}
      renderNotice={renderOfficeWarning}
    />
  )
}
