import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeRating } from "screens/coordinator/vendorRecord"
import { useCategories } from "services/api/categories"
import type { Vendor } from "services/api/vendors"
import { groupCategories } from "utils/categorySearch"
import { joinDetails } from "utils/text"
import { describeAbsence, describeInsurance } from "utils/vendorAvailability"

const MAX_GROUP_COUNT = 2

export default function VendorRow({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const categories = useCategories().data ?? []
  const groups = groupCategories(
    categories.filter(({ id }) => vendor.categoryIds.includes(id))
  )
  const groupNames = groups.slice(0, MAX_GROUP_COUNT).map(({ name }) => name)
  if (groups.length > MAX_GROUP_COUNT)
    groupNames.push(`+${groups.length - MAX_GROUP_COUNT}`)
  const insurance = describeInsurance(vendor)
  const warnings = joinDetails([
    vendor.userCount === 0 && t("match.noUsers"),
    describeAbsence(vendor),
    insurance?.isWarning && insurance.text,
  ])

  return (
    <ListRow
      title={vendor.name}
      status={vendor.active ? warnings : undefined}
      statusColor="warning"
      subtitle={joinDetails([groupNames.join(", "), describeRating(vendor)])}
      leading={<Avatar name={vendor.name} />}
      onPress={() =>
        navigation.navigate("VendorDetail", { vendorId: vendor.id })
      }
    />
  )
}
