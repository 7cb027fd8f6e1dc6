import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import IconText from "components/IconText/IconText"
import ListRow from "components/ListRow/ListRow"
import Row from "components/Row/Row"
import Tag from "components/Tag/Tag"
import { useExternalLinks } from "hooks/useExternalLinks"
import KeyRound from "lucide-react-native/icons/key-round"
import MapPin from "lucide-react-native/icons/map-pin"
import Navigation from "lucide-react-native/icons/navigation"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useVisitStatus } from "screens/vendor/hooks/useVisitStatus"
import type { Visit } from "services/api/jobs"
import { formatTimeRange, formatWindow } from "utils/dateFormat"
import { formatAddress } from "utils/formatAddress"
import { joinDetails } from "utils/text"
import { isMultiDay } from "utils/timeWindows"
import styles from "./styles"

type Props = { visit: Visit }

export default function ScheduledVisitCard({ visit }: Props) {
  const { t } = useTranslation(["vendor", "jobStatus"])
  const navigation = useRootNavigation()
  const { callPhone, openMaps } = useExternalLinks()
  const status = useVisitStatus(visit)
  const address = formatAddress(visit)
  const formatPeriod = isMultiDay(visit) ? formatWindow : formatTimeRange

  function renderTag() {
    if (status) return <Tag tone={status.tone} label={status.text} />
    return visit.dueDate ? <Tag label={t("jobStatus:recurring")} /> : null
  }

  return (
    <Card>
      <Row isWrapping justify="space-between">
        <AppText variant="rowTitle">
          {formatPeriod(visit, visit.timezone)}
        </AppText>
        {renderTag()}
      </Row>
      <ListRow
        isCompact
        title={visit.categoryName}
        subtitle={joinDetails([
          `#${visit.jobNumber}`,
          visit.organisationName,
          visit.equipmentLabel,
        ])}
        leading={<CategoryIcon categoryId={visit.categoryId} />}
        onPress={() =>
          navigation.navigate("JobDetail", {
            jobId: visit.jobId,
            tab: "schedule",
          })
        }
      />
      <IconText
        icon={MapPin}
        color="primary"
        variant="bodySmall"
        text={address}
      />
      {visit.accessNotes ? (
        <IconText
          icon={KeyRound}
          color="primary"
          variant="bodySmall"
          text={visit.accessNotes}
        />
      ) : null}
      <Row isWrapping style={styles.buttons}>
        <Button
          isCompact
          variant="tertiary"
          icon={Navigation}
          label={t("schedule.directions")}
          accessibilityLabel={t("schedule.directionsTo", {
            location: visit.locationName,
          })}
          onPress={() => openMaps(address)}
          style={styles.button}
        />
        {visit.phone ? (
          <Button
            isCompact
            variant="tertiary"
            icon={Phone}
            label={t("schedule.call")}
            accessibilityLabel={t("schedule.callLocation", {
              location: visit.locationName,
            })}
            onPress={() => callPhone(visit.phone)}
            style={styles.button}
          />
        ) : null}
      </Row>
    </Card>
  )
}
