import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import CategorySheet from "components/CategorySheet/CategorySheet"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useDisclosure } from "hooks/useDisclosure"
import { useIsOnline } from "hooks/useIsOnline"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeReturn } from "screens/coordinator/returnReason"
import { useUpdateRequest } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { useUnreadMessageCount } from "services/api/messages"
import { formatWindow } from "utils/dateFormat"
import { formatAddress } from "utils/formatAddress"
import { joinDetails } from "utils/text"
import styles from "./styles"

export default function RequestCard({ job }: { job: JobDetail }) {
  const { t } = useTranslation(["coordinator", "notifications"])
  const navigation = useRootNavigation()
  const isOnline = useIsOnline()
  const updateRequest = useUpdateRequest(job.id)
  const categorySheet = useDisclosure()
  const unreadMessageCount = useUnreadMessageCount(job.id)
  const returnText = describeReturn(job)
  const preferredWindows =
    job.urgency === "emergency" ? [] : job.preferredWindows
  const windows = preferredWindows.map((window) =>
    formatWindow(window, job.location.timezone)
  )

  function handleCategoryChange([categoryId]: string[]) {
    if (categoryId !== job.categoryId) updateRequest.mutate({ categoryId })
  }

  function openJob(tab?: "messages") {
    navigation.navigate("JobDetail", { jobId: job.id, tab }, { pop: true })
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column isFlexible>
          <AppText variant="rowTitle">
            {joinDetails([job.organisationName, job.location.name])}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails([formatAddress(job.location), job.equipment?.label])}
          </AppText>
        </Column>
        <UrgencyTag isCompact urgency={job.urgency} />
      </Row>
      <AppText numberOfLines={4}>{job.description}</AppText>
      {job.photos.length > 0 && <PhotoThumbnails photos={job.photos} />}
      {windows.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t("assign.preferredTimes", { times: joinDetails(windows) })}
        </AppText>
      )}
      {returnText ? (
        <AppText variant="label" color="warning">
          {returnText}
        </AppText>
      ) : null}
      <Column>
        {unreadMessageCount > 0 && (
          <TextButton
            icon={MessageCircle}
            label={t("notifications:unreadMessages", {
              count: unreadMessageCount,
            })}
            onPress={() => openJob("messages")}
          />
        )}
        <Divider />
        <Row isWrapping justify="space-between">
          {job.allowedActions.includes("update_request") && (
            <TextButton
              label={t("assign.changeCategory")}
              isDisabled={!isOnline || updateRequest.isPending}
              onPress={categorySheet.open}
            />
          )}
          <TextButton label={t("assign.openJob")} onPress={() => openJob()} />
        </Row>
        <CategorySheet
          isOpen={categorySheet.isOpen}
          onClose={categorySheet.close}
          title={t("assign.changeCategory")}
          selectedIds={[job.categoryId]}
          onChange={handleCategoryChange}
        />
      </Column>
    </Card>
  )
}
