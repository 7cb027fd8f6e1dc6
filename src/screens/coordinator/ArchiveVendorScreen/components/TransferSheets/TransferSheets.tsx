import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Notice from "components/Notice/Notice"
import PickerSheet from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useDisclosure } from "hooks/useDisclosure"
import { useSearchText } from "hooks/useSearchText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import type { Vendor } from "services/api/vendors"
import { showToast } from "services/toast/toast"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { vendorId: string }

function isEmptyTransfer({
  jobCount,
  planCount,
}: Schemas["Transfer"]): boolean {
  return jobCount + planCount === 0
}

/** Selects the vendor that takes over from `vendorId`, then confirms the move. */
export default function TransferSheets({ vendorId, ...pickerProps }: Props) {
  const { t } = useTranslation("coordinator")
  const { setText, search } = useSearchText()
  const [target, setTarget] = useState<Pick<Vendor, "id" | "name">>()
  const confirmation = useDisclosure()
  const vendors = usePagedQuery("/vendors", {
    params: { query: { active: true, canReplaceId: vendorId, search } },
    enabled: pickerProps.isOpen,
    keepsPreviousRows: true,
  })
  const transferWork = useApiWrite("POST /vendors/{vendorId}/transfer", {
    params: { path: { vendorId } },
    showsErrorInline: true,
  })

  function handleTransferred(transfer: Schemas["Transfer"]) {
    if (isEmptyTransfer(transfer)) return
    confirmation.close()
    const { jobCount, planCount } = transfer
    const message = joinDetails([
      jobCount > 0 && t("transfer.movedJobs", { count: jobCount }),
      planCount > 0 && t("transfer.movedPlans", { count: planCount }),
    ])
    showToast({ message, tone: "success" })
  }

  function handleConfirmationDismissed() {
    setTarget(undefined)
    transferWork.reset()
  }

  return (
    <>
      <PickerSheet
        {...pickerProps}
        title={t("transfer.chooseVendor")}
        query={vendors}
        options={(vendors.data ?? []).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        onSearch={setText}
        onSelect={(id) =>
          setTarget(vendors.data?.find((vendor) => vendor.id === id))
        }
        onDismissed={target && confirmation.open}
      />
      {target && (
        <ConfirmSheet
          isOnlineOnly
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
          onDismissed={handleConfirmationDismissed}
          title={t("transfer.confirmTitle", { vendor: target.name })}
          message={t("transfer.confirmMessage")}
          confirmLabel={t("transfer.move")}
          onConfirm={() =>
            transferWork.mutate(
              { vendorId: target.id },
              { onSuccess: handleTransferred }
            )
          }
          isLoading={transferWork.isPending}
          error={transferWork.error}
        >
          {transferWork.data && isEmptyTransfer(transferWork.data) && (
            <Notice
              isAlert
              tone="warning"
              message={t("transfer.nothingMoved")}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  )
}
