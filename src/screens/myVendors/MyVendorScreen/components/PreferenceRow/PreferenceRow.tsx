import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import TextButton from "components/TextButton/TextButton"
import { useGroupNames } from "hooks/useGroupNames"
import { useTranslation } from "react-i18next"
import { useDeletePreference } from "screens/myVendors/useDeletePreference"
import { useLocations } from "services/api/locations"
import type { VendorPreference } from "services/api/vendorPreferences"
import { joinDetails } from "utils/text"

type Props = { preference: VendorPreference; vendorName: string }

export default function PreferenceRow({ preference, vendorName }: Props) {
  const { t } = useTranslation(["myVendors", "common"])
  const { getGroupName } = useGroupNames()
  const deletePreference = useDeletePreference(vendorName)
  const locationCount = useLocations().data?.length ?? 0
  const { categoryGroup, locationName } = preference
  const groupName = getGroupName(categoryGroup)

  return (
    <ListRow
      title={groupName}
      subtitle={
        locationCount > 1 ? (locationName ?? t("allLocations")) : undefined
      }
      leading={<CategoryIcon group={categoryGroup ?? undefined} />}
      action={
        <TextButton
          label={t("common:actions.remove")}
          accessibilityLabel={t("profile.removeLabel", {
            scope: joinDetails([groupName, locationName]),
          })}
          isDisabled={deletePreference.isPending}
          onPress={() => deletePreference.mutate(preference)}
        />
      }
    />
  )
}
