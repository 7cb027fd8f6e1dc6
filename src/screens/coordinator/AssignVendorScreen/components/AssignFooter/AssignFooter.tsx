import ActionFooter from "components/ActionFooter/ActionFooter"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useAssignVendor, useReplaceVendor } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import type { VendorMatch } from "services/api/matches"
import { showToast } from "services/toast/toast"

const REASON_KEYS = ["noAnswer", "tooLate", "restaurantAsked"] as const

type Props = { job: JobDetail; match: VendorMatch | undefined }

export default function AssignFooter({ job, match }: Props) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const assign = useAssignVendor(job.id)
  const reassign = useReplaceVendor(job.id, { showsErrorInline: true })
  const reasonSheet = useDisclosure()
  // A snapshot, since the job and its matches change during the reassignment.
  const [change, setChange] = useState({ from: "", to: "", vendorId: "" })

  function handleAssigned({ vendor }: JobDetail) {
    showToast({
      message: t("assign.done", { vendor: vendor?.name }),
      tone: "success",
    })
    navigation.goBack()
  }

  function handlePress() {
    if (!match) return
    const { vendorId, name } = match
    if (job.vendor) {
      setChange({ from: job.vendor.name, to: name, vendorId })
      reasonSheet.open()
    } else {
      assign.mutate({ vendorId }, { onSuccess: handleAssigned })
    }
  }

  function handleReassign(reason: string) {
    reassign.mutate(
      { vendorId: change.vendorId, reason },
      { onSuccess: reasonSheet.close }
    )
  }

  function handleSheetDismissed() {
    if (reassign.data) handleAssigned(reassign.data)
    else reassign.reset()
  }

  return (
    <>
      <ActionFooter
        isOnlineOnly
        primary={{
          label: match
            ? t("assign.submit", { vendor: match.name })
            : t("assign.title"),
          isIrreversible: true,
          onPress: handlePress,
          isDisabled: !match || match.isBlocked,
          isLoading: assign.isPending,
        }}
      />
      <ReasonSheet
        isOpen={reasonSheet.isOpen}
        onClose={reasonSheet.close}
        onDismissed={handleSheetDismissed}
        title={t("reassign.title")}
        message={t("reassign.message", { from: change.from, to: change.to })}
        suggestions={REASON_KEYS.map((key) => t(`reassign.reasons.${key}`))}
        submitLabel={t("reassign.submit")}
        onSubmit={handleReassign}
        isLoading={reassign.isPending}
        error={reassign.error}
      />
    </>
  )
}
