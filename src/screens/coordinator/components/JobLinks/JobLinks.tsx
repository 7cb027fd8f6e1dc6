import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { JobFilters } from "services/api/jobs"

const LINKS = [
  { segment: "current", icon: ClipboardList },
  { segment: "past", icon: ClipboardCheck },
] as const

type Props = { companyName: string; filters: JobFilters }

/** Links to the current and past jobs that match `filters`. */
export default function JobLinks({ companyName, filters }: Props) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()

  return (
    <View>
      {LINKS.map(({ segment, icon }) => {
        const title = t(`jobLinks.${segment}`)
        return (
          <ListRow
            key={segment}
            title={title}
            leading={<IconTile icon={icon} />}
            onPress={() =>
              navigation.navigate("FilteredJobs", {
                title,
                subtitle: companyName,
                filters: { ...filters, segment },
              })
            }
          />
        )
      })}
    </View>
  )
}
