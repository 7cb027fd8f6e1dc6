import Button from "components/Button/Button"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useConfirmation } from "hooks/useConfirmation"
import { useDraft } from "hooks/useDraft"
import { useExternalLinks } from "hooks/useExternalLinks"
import type { UnsentReport } from "hooks/useUnsentReports"
import Pencil from "lucide-react-native/icons/pencil"
import Phone from "lucide-react-native/icons/phone"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import Trash from "lucide-react-native/icons/trash"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import { INVALID_TIME_CODE } from "services/outbox/itemState"
import { listVisitItems } from "services/outbox/visitItems"
import { DRAFT_KEY_PREFIX } from "services/outbox/visitReport"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The rejections that no later change to the job can resolve. */
const FINAL_CODES = [
  "job_cancelled",
  "job_closed",
  "job_reassigned",
  "visit_already_recorded",
]

type Props = { report: UnsentReport }

export default function RejectionActions({ report }: Props) {
  const { t } = useTranslation(["visitReports", "messaging", "common"])
  const { navigate } = useRootNavigation()
  const { outbox } = useRuntime()
  const { supportPhone } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const { jobId, visitId, items, rejection } = report
  const draft = useDraft(DRAFT_KEY_PREFIX + visitId)
  const jobQuery = useJob(jobId)
  const deletion = useConfirmation(() => {
    items.forEach(({ clientId }) => outbox.deleteItem(clientId))
    draft.clearDraft()
  })

  const hasInvalidTime = rejection?.code === INVALID_TIME_CODE
  const canRetry =
    items.length > 0 && !FINAL_CODES.includes(rejection?.code ?? "")
  const canEdit =
    jobQuery.isSuccess &&
    jobQuery.data.appointments.some(
      ({ id, stage }) => id === visitId && stage === "started"
    )

  /** Includes the job's other visits, since they must arrive in order. */
  function handleRetry() {
    const jobItems = listVisitItems(outbox.items, jobId).sort((a, b) =>
      a.occurredAt.localeCompare(b.occurredAt)
    )
    for (const item of jobItems) {
      const isTimeOmitted = hasInvalidTime && item.visitId === visitId
      outbox.retryItem(item.clientId, { isTimeOmitted })
    }
  }

  return (
    <>
      {supportPhone !== "" && (
        <Button
          isCompact
          variant="secondary"
          icon={Phone}
          label={t("messaging:outbox.callCoordinators", {
            phone: supportPhone,
          })}
          onPress={() => callPhone(supportPhone)}
        />
      )}
      <Row gap="lg" isWrapping>
        {canEdit && (
          <TextButton
            icon={Pencil}
            label={t("common:actions.edit")}
            color="primary"
            onPress={() => navigate("FinishVisit", { jobId })}
          />
        )}
        {canRetry && (
          <TextButton
            icon={RotateCw}
            label={t(
              hasInvalidTime
                ? "actions.sendWithoutTime"
                : "common:actions.retry"
            )}
            color="primary"
            onPress={handleRetry}
          />
        )}
        <TextButton
          icon={Trash}
          label={t("common:actions.delete")}
          onPress={deletion.open}
        />
      </Row>
      <ConfirmSheet
        {...deletion.sheetProps}
        title={t("deleteTitle")}
        message={t("messaging:outbox.deleteWarning")}
        confirmLabel={t("deleteConfirm")}
      />
    </>
  )
}
