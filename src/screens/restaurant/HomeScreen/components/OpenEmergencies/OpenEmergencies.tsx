import Column from "components/Column/Column"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { OPEN_EMERGENCY_FILTERS } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import EmergencyCard from "../EmergencyCard/EmergencyCard"

type Props = { home: Schemas["Home"] }

export default function OpenEmergencies({ home }: Props) {
  const { t } = useTranslation(["restaurant", "common"])
  const navigation = useRootNavigation()
  const { emergencies, emergencyCount } = home
  const title = t("home.emergencies", { count: emergencyCount })
  const seeAllAction = {
    label: t("common:actions.seeAll"),
    onPress: () =>
      navigation.navigate("FilteredJobs", {
        title: t("home.allEmergencies"),
        filters: OPEN_EMERGENCY_FILTERS,
      }),
  }

  return (
    <Column gap="sm">
      {emergencyCount > 1 && (
        <SectionHeader
          title={title}
          action={
            emergencyCount > emergencies.length ? seeAllAction : undefined
          }
        />
      )}
      {emergencies.map(({ job, contact }) => (
        <EmergencyCard key={job.id} job={job} contact={contact} />
      ))}
    </Column>
  )
}
