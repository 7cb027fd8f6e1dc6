import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { JobSummary } from "services/api/jobs"
import { getProgressStep, PROGRESS_STEPS } from "utils/jobProgress"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  job: Pick<JobSummary, "status" | "nextStep">
  /** For a dark background. */
  isInverse?: boolean
}

/** One segment for each of PROGRESS_STEPS. Renders nothing for a cancelled `job`. */
export default function JobProgressBar({ job, isInverse = false }: Props) {
  const { t } = useTranslation(["job", "common"])
  const currentStep = getProgressStep(job)
  if (!currentStep) return null
  const currentIndex = PROGRESS_STEPS.indexOf(currentStep)
  const reachedStyle = isInverse ? styles.inverseReached : styles.reached
  const remainingStyle = isInverse ? styles.inverseRemaining : styles.remaining

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails([
        t("common:step", {
          current: currentIndex + 1,
          total: PROGRESS_STEPS.length,
        }),
        t(`steps.${currentStep}`),
      ])}
      style={styles.bar}
    >
      {PROGRESS_STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.segment,
            index <= currentIndex ? reachedStyle : remainingStyle,
          ]}
        />
      ))}
    </View>
  )
}
