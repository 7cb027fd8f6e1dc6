import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import UnconfirmedWorkNotice from "components/UnconfirmedWorkNotice/UnconfirmedWorkNotice"
import { useTranslation } from "react-i18next"
import { useDecideCompletion } from "services/api/jobActions"
import { useJob } from "services/api/jobs"
import { showToast } from "services/toast/toast"

type Props = SheetVisibilityProps & { jobId: string }

/** Confirms finished work for a restaurant that has not. */
export default function ConfirmWorkSheet({ jobId, ...sheetProps }: Props) {
  const { t } = useTranslation("job")
  const job = useJob(jobId).data
  const decision = useDecideCompletion(jobId, { showsErrorInline: true })
  const { done, ...texts } = t("reasons.confirm_completion", {
    returnObjects: true,
  })

  function handleConfirmed() {
    sheetProps.onClose()
    showToast({ message: done, tone: "success" })
  }

  return (
    <ReasonSheet
      {...sheetProps}
      {...texts}
      error={decision.error}
      isLoading={decision.isPending}
      onSubmit={(reason) =>
        decision.mutate(
          { decision: "confirm", reason },
          { onSuccess: handleConfirmed }
        )
      }
    >
      {job && <UnconfirmedWorkNotice job={job} />}
    </ReasonSheet>
  )
}
