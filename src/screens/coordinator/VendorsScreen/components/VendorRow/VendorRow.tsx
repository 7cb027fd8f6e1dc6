import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeRating } from "screens/coordinator/vendorRecord"
import type { Vendor } from "services/api/vendors"
import { joinDetails } from "utils/text"

export default function VendorRow({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()

  return (
    <ListRow
      title={vendor.name}
      status={
        vendor.active && vendor.userCount === 0 ? t("match.noUsers") : undefined
      }
      statusColor="warning"
      subtitle={joinDetails([
        describeRating(vendor),
        t("vendors.serviceCount", { count: vendor.categoryIds.length }),
        t("vendors.postcodeCount", {
          count: vendor.serviceAreaPostcodes.length,
        }),
      ])}
      leading={
        <Avatar
          name={vendor.name}
          tone={vendor.active ? "accent" : "neutral"}
        />
      }
      onPress={() =>
        navigation.navigate("VendorDetail", { vendorId: vendor.id })
      }
    />
  )
}
