import Avatar from "components/Avatar/Avatar"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import IconButton from "components/IconButton/IconButton"
import ListRow from "components/ListRow/ListRow"
import TextButton from "components/TextButton/TextButton"
import { useGroupNames } from "hooks/useGroupNames"
import Star from "lucide-react-native/icons/star"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import { useDeletePreference } from "screens/myVendors/useDeletePreference"
import {
  findBlock,
  isPreferred,
  type OrganisationVendor,
  type VendorPreference,
} from "services/api/vendorPreferences"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatNumber } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = {
  vendor: OrganisationVendor
  onPrefer: (vendor: OrganisationVendor) => void
}

export default function VendorRow({ vendor, onPrefer }: Props) {
  const { t } = useTranslation("myVendors")
  const navigation = useRootNavigation()
  const { getGroupName, formatGroups } = useGroupNames()
  const { id, name, jobCount, ownRating, preferences } = vendor
  const deletePreference = useDeletePreference(name)
  const block = findBlock(vendor)
  const figures = [
    jobCount > 0 && t("row.jobCount", { count: jobCount }),
    ownRating !== null &&
      t("row.rating", { rating: formatNumber(ownRating, 1) }),
  ]
  const rowProps = {
    title: name,
    status: vendor.active ? undefined : t("archived"),
    onPress: () => navigation.navigate("MyVendor", { vendorId: id }),
  }

  function formatScope({ categoryGroup, locationName }: VendorPreference) {
    const group = getGroupName(categoryGroup)
    return locationName
      ? t("row.groupAtLocation", { group, location: locationName })
      : group
  }

  if (block) {
    const date = getZonedDate(block.createdAt, getTimeZone())
    return (
      <ListRow
        {...rowProps}
        subtitle={t("row.blockedSince", {
          date: formatDate(date, "longMonthYear"),
        })}
        leading={<Avatar name={name} />}
        action={
          <TextButton
            label={t("allow.shortAction")}
            accessibilityLabel={t("allow.label", { vendor: name })}
            isDisabled={deletePreference.isPending}
            onPress={() => deletePreference.mutate(block)}
          />
        }
      />
    )
  }
  if (isPreferred(vendor)) {
    return (
      <ListRow
        {...rowProps}
        statusColor="warning"
        subtitle={joinDetails([
          preferences.map(formatScope).join(", "),
          ...figures,
        ])}
        leading={
          <CategoryIcon group={preferences[0]?.categoryGroup ?? undefined} />
        }
      />
    )
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([
        formatGroups(vendor.jobCategoryGroups) ||
          formatGroups(vendor.categoryGroups),
        ...figures,
      ])}
      leading={<Avatar name={name} />}
      action={
        <IconButton
          icon={Star}
          color="secondary"
          label={t("prefer.label", { vendor: name })}
          onPress={() => onPrefer(vendor)}
        />
      }
    />
  )
}
