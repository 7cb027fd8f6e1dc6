import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Icon from "components/Icon/Icon"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { isBefore } from "date-fns/isBefore"
import { useExternalLinks } from "hooks/useExternalLinks"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import KeyRound from "lucide-react-native/icons/key-round"
import Navigation from "lucide-react-native/icons/navigation"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useVisitStatus } from "screens/vendor/hooks/useVisitStatus"
import type { Visit } from "services/api/jobs"
import type { TonedText } from "styles/theme"
import { formatTimeRange, formatWindow } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatAddress } from "utils/formatAddress"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = { visit: Visit; now: Date; children: ReactNode }

/** What a technician needs to reach `visit`, above its actions in `children`. */
export default function NextVisitCard({ visit, now, children }: Props) {
  const { t } = useTranslation(["today", "schedule", "vendor"])
  const navigation = useRootNavigation()
  const { callPhone, openMaps } = useExternalLinks()
  const status = useVisitStatus(visit)
  const { timezone: timeZone, locationName: location } = visit

  function isToday(instant: string): boolean {
    return getZonedDate(instant, timeZone) === getZonedDate(now, timeZone)
  }

  function describeTiming(): TonedText {
    if (visit.startedAt && status) return status
    const formatPeriod =
      isToday(visit.start) && isToday(visit.end)
        ? formatTimeRange
        : formatWindow
    const period = formatPeriod(visit, timeZone)
    return isBefore(visit.end, now)
      ? {
          text: joinDetails([t("schedule:status.overdue"), period]),
          tone: "warning",
        }
      : { text: joinDetails([t("next"), period]), tone: "info" }
  }
  const timing = describeTiming()

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate("JobDetail", { jobId: visit.jobId })}
        style={styles.summary}
      >
        <Row isWrapping justify="space-between">
          <AppText variant="label" color={timing.tone}>
            {timing.text}
          </AppText>
          <Row gap="xxs">
            <AppText variant="caption" color="secondary">
              {`#${visit.jobNumber}`}
            </AppText>
            <Icon icon={ChevronRight} size={16} color="secondary" />
          </Row>
        </Row>
        <Row isWrapping justify="space-between" style={styles.title}>
          <AppText variant="header">
            {visit.equipmentLabel ?? visit.categoryName}
          </AppText>
          {visit.urgency === "emergency" && <UrgencyTag urgency="emergency" />}
        </Row>
        <AppText color="secondary">
          {joinDetails([visit.organisationName, visit.street])}
        </AppText>
      </Touchable>
      {visit.accessNotes ? (
        <Notice tone="neutral" icon={KeyRound} message={visit.accessNotes} />
      ) : null}
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon={Navigation}
          label={t("vendor:schedule.directions")}
          accessibilityLabel={t("vendor:schedule.directionsTo", { location })}
          onPress={() => openMaps(formatAddress(visit))}
          style={styles.contactButton}
        />
        {visit.phone ? (
          <Button
            isCompact
            variant="secondary"
            icon={Phone}
            label={t("vendor:schedule.call")}
            accessibilityLabel={t("vendor:schedule.callLocation", { location })}
            onPress={() => callPhone(visit.phone)}
            style={styles.contactButton}
          />
        ) : null}
      </Row>
      {children}
    </Card>
  )
}
