import AppText from "components/AppText/AppText"
import JobRow from "components/JobRow/JobRow"
import Section from "components/Section/Section"
import TextButton from "components/TextButton/TextButton"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Schemas } from "services/api/types"
import { describeJobStatus } from "utils/jobStatus"
import { joinDetails } from "utils/text"
import styles from "./styles"

type JobGroup = Schemas["JobGroup"]

type Props = {
  groups: JobGroup[]
  locationId?: string
}

export default function ActiveJobs({ groups, locationId }: Props) {
  const { t } = useTranslation(["restaurant", "common"])
  const navigation = useRootNavigation()

  function renderGroup({ nextStep, isWaitingForMe, jobCount, jobs }: JobGroup) {
    if (!jobs[0]) return null
    const { title, tone } = describeJobStatus(jobs[0])
    const filters = { nextStep: [nextStep], isWaitingForMe, locationId }

    return (
      <View key={`${nextStep} ${isWaitingForMe}`} style={styles.group}>
        <AppText role="heading" variant="label" color={tone}>
          {joinDetails([title, String(jobCount)])}
        </AppText>
        {jobs.map((job) => (
          <JobRow
            key={job.id}
            job={job}
            hidesStatus={describeJobStatus(job).title === title}
            hidesLocation={locationId !== undefined}
          />
        ))}
        {jobCount > jobs.length && (
          <TextButton
            label={t("home.moreJobs", { count: jobCount - jobs.length })}
            onPress={() =>
              navigation.navigate("FilteredJobs", { title, filters })
            }
          />
        )}
      </View>
    )
  }

  return (
    <Section
      title={t("home.activeJobs")}
      action={{
        label: t("common:actions.seeAll"),
        onPress: () =>
          navigation.navigate("Tabs", {
            screen: "Jobs",
            params: { locationId: locationId ?? null },
          }),
      }}
    >
      {groups.filter((group) => group.isWaitingForMe).map(renderGroup)}
      {groups.filter((group) => !group.isWaitingForMe).map(renderGroup)}
    </Section>
  )
}
