import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { fontScaleLimits } from "styles/theme"
import { describeJobStatus } from "utils/jobStatus"
import { joinDetails } from "utils/text"

type Props = { job: JobSummary }

/** Replaces the open job with `job`, so that Back still returns to the list. */
export default function NextDecisionCard({ job }: Props) {
  const { t } = useTranslation("job")
  const navigation = useRootNavigation()
  usePrefetchJob(job)

  return (
    <Card
      tone="warning"
      onPress={() => navigation.replace("JobDetail", { jobId: job.id })}
    >
      <Row gap="md">
        <Column isFlexible>
          <AppText
            variant="label"
            color="warning"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {t("nextDecision", { status: describeJobStatus(job).title })}
          </AppText>
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {joinDetails([
              `#${job.jobNumber}`,
              job.equipmentLabel ?? job.categoryName,
              job.locationName,
            ])}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={18} color="warning" />
      </Row>
    </Card>
  )
}
