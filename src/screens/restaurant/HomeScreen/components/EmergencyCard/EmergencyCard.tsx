import AppText from "components/AppText/AppText"
import Icon from "components/Icon/Icon"
import IconButton from "components/IconButton/IconButton"
import JobProgressBar from "components/JobProgressBar/JobProgressBar"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useDispatchOutlook } from "hooks/useDispatchOutlook"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { usePrefetchJob } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { fontScaleLimits, sizes } from "styles/theme"
import { joinDetails } from "utils/text"
import { describeEmergency, describeTechnician } from "./describeEmergency"
import styles from "./styles"

export default function EmergencyCard({ job, contact }: Schemas["Emergency"]) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const { callPhone } = useExternalLinks()
  usePrefetchJob(job)
  const dispatchOutlook = useDispatchOutlook(job)
  const estimate = useArrivalEstimate(job.expectedArrivalAt, job.timezone)
  const technicianText = describeTechnician(job, estimate)
  const { title, detail } = technicianText ?? describeEmergency(job)
  const needsAttention = job.isWaitingForMe || estimate?.isLate
  // A title that names the technician already shows whom the button calls.
  const hasCallIcon = contact && technicianText
  const hasCallRow = contact && !technicianText

  return (
    <View testID="emergency-card" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
        style={[styles.summary, hasCallRow && styles.summaryAboveCall]}
      >
        <Row justify="space-between" isWrapping>
          <UrgencyTag urgency={job.urgency} />
          <AppText variant="caption" color="inverseSecondary" numberOfLines={3}>
            {joinDetails([
              job.equipmentLabel ?? `${job.categoryName} #${job.jobNumber}`,
              job.locationName,
            ])}
          </AppText>
        </Row>
        <View style={[styles.status, hasCallIcon && styles.statusBesideCall]}>
          <AppText
            variant="header"
            color={needsAttention ? "inverseWarning" : "inverse"}
            maxFontSizeMultiplier={fontScaleLimits.moderate}
          >
            {title}
          </AppText>
          <AppText color="inverseSecondary">
            {dispatchOutlook ?? detail}
          </AppText>
        </View>
        <JobProgressBar job={job} isInverse />
      </Touchable>
      {hasCallIcon && (
        <IconButton
          icon={Phone}
          variant="round"
          label={t("home.call", { name: contact.name })}
          onPress={() => callPhone(contact.phone)}
          style={styles.callButton}
        />
      )}
      {hasCallRow && (
        <Touchable onPress={() => callPhone(contact.phone)} style={styles.call}>
          <View style={styles.callIcon}>
            <Icon icon={Phone} size={sizes.iconSmall} />
          </View>
          <AppText
            variant="label"
            color="inverse"
            maxFontSizeMultiplier={fontScaleLimits.moderate}
            style={styles.callLabel}
          >
            {t("home.call", { name: contact.name })}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}
