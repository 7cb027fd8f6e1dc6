import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import AppText from "components/AppText/AppText"
import { useItemSheet } from "hooks/useItemSheet"
import { useNow } from "hooks/useNow"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import Lock from "lucide-react-native/icons/lock"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCoordinatorNotes } from "services/api/coordinatorNotes"
import type { JobDetail } from "services/api/jobs"
import { describeFollowUp } from "utils/dispatchText"
import { formatTimeAgo } from "utils/durationFormat"
import { joinDetails } from "utils/text"
import ClaimChip from "./components/ClaimChip/ClaimChip"
import ClaimNotice from "./components/ClaimNotice/ClaimNotice"
import FollowUpSheet from "./components/FollowUpSheet/FollowUpSheet"

/** A job's hold, claim, follow-up and notes. Requires `dispatch_jobs`. */
export default function JobCoordination({ job }: { job: JobDetail }) {
  const { t } = useTranslation("dispatch")
  const navigation = useRootNavigation()
  const now = useNow()
  const followUpSheet = useItemSheet<Date>()
  const subject = { jobId: job.id }
  const latestNote = useCoordinatorNotes(subject).data?.[0]
  const holdReason = job.dispatchHoldReason

  function openNotes() {
    navigation.navigate("CoordinatorNotes", {
      subject,
      subjectName: joinDetails([`#${job.jobNumber}`, job.category.name]),
    })
  }

  return (
    <Column gap="sm">
      {job.claimedById && <ClaimNotice job={job} />}
      {holdReason && holdReason !== "claimed" && (
        <Notice
          tone="warning"
          title={t(`holds.${holdReason}.title`, {
            postcode: job.location.postcode,
          })}
          message={t(`holds.${holdReason}.advice`)}
        />
      )}
      <ChipRow>
        {job.status === "submitted" && !job.claimedById && (
          <ClaimChip jobId={job.id} />
        )}
        <Chip
          icon={AlarmClock}
          label={describeFollowUp(job, now) ?? t("followUp.title")}
          isSelected={Boolean(job.followUpAt)}
          onPress={() => followUpSheet.open(new Date())}
        />
        <Chip icon={StickyNote} label={t("notes.title")} onPress={openNotes} />
      </ChipRow>
      {latestNote && (
        <Notice
          tone="neutral"
          icon={Lock}
          title={joinDetails([
            latestNote.authorName,
            formatTimeAgo(latestNote.createdAt, now),
          ])}
        >
          <AppText variant="bodySmall" numberOfLines={2}>
            {latestNote.text}
          </AppText>
        </Notice>
      )}
      {followUpSheet.item && (
        <FollowUpSheet
          job={job}
          openedAt={followUpSheet.item}
          {...followUpSheet.sheetProps}
        />
      )}
    </Column>
  )
}
