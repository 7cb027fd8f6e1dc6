import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { useDecideAssignment } from "services/api/jobActions"
import { showToast } from "services/toast/toast"

const REASON_KEYS = ["fullyBooked", "tooFar", "notOurTrade", "noParts"] as const

type Props = SheetVisibilityProps & {
  jobId: string
  onRejected?: () => void
}

export default function RejectJobSheet({
  jobId,
  isOpen,
  onClose,
  onDismissed,
  onRejected,
}: Props) {
  const { t } = useTranslation("vendor")
  const decision = useDecideAssignment(jobId, { showsErrorInline: true })

  function handleSuccess() {
    onClose()
    showToast({ message: t("reject.done") })
    onRejected?.()
  }

  function handleDismissed() {
    decision.reset()
    onDismissed?.()
  }

  return (
    <ReasonSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("reject.title")}
      message={t("reject.message")}
      suggestions={REASON_KEYS.map((key) => t(`reject.reasons.${key}`))}
      submitLabel={t("reject.submit")}
      onSubmit={(reason) =>
        decision.mutate(
          { decision: "reject", reason },
          { onSuccess: handleSuccess }
        )
      }
      isLoading={decision.isPending}
      error={decision.error}
    />
  )
}
