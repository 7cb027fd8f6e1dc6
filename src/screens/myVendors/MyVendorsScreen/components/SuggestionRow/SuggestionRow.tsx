import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import { useGroupNames } from "hooks/useGroupNames"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { VendorSuggestion } from "services/api/vendorPreferences"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = { suggestion: VendorSuggestion; onPress: () => void }

export default function SuggestionRow({ suggestion, onPress }: Props) {
  const { t } = useTranslation("myVendors")
  const { formatGroups } = useGroupNames()
  const isDeclined = suggestion.status === "declined"
  const date = getZonedDate(suggestion.createdAt, getTimeZone())

  return (
    <ListRow
      title={suggestion.name}
      status={t(isDeclined ? "suggestion.declined" : "suggestion.pending")}
      statusColor={isDeclined ? "warning" : "info"}
      subtitle={joinDetails([
        formatGroups(suggestion.categoryGroups),
        t("suggestion.addedOn", { date: formatDate(date, "monthDay") }),
      ])}
      leading={
        <CategoryIcon
          group={suggestion.categoryGroups[0]}
          tone={isDeclined ? "neutral" : undefined}
        />
      }
      onPress={onPress}
    />
  )
}
