import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Notice from "components/Notice/Notice"
import PickerSheet from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useDisclosure } from "hooks/useDisclosure"
import { useSearchText } from "hooks/useSearchText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { describeRating } from "screens/coordinator/vendorRecord"
import { usePagedQuery } from "services/api/pagination"
import {
  type TransferCounts,
  useWorkTransfer,
  type Vendor,
} from "services/api/vendors"
import { showToast } from "services/toast/toast"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { vendorId: string }

function isEmptyTransfer({ jobCount, planCount }: TransferCounts): boolean {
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
  const { mutation, counts, reset } = useWorkTransfer(vendorId)

  function describeCounts({ jobCount, planCount }: TransferCounts): string {
    return joinDetails([
      jobCount > 0 && t("transfer.movedJobs", { count: jobCount }),
      planCount > 0 && t("transfer.movedPlans", { count: planCount }),
    ])
  }

  function handleTransferred(finalCounts: TransferCounts) {
    if (isEmptyTransfer(finalCounts)) return
    confirmation.close()
    showToast({ message: describeCounts(finalCounts), tone: "success" })
  }

  function handleConfirmationDismissed() {
    setTarget(undefined)
    reset()
  }

  return (
    <>
      <PickerSheet
        {...pickerProps}
        title={t("transfer.chooseVendor")}
        query={vendors}
        options={(vendors.data ?? []).map((vendor) => ({
          value: vendor.id,
          label: vendor.name,
          subtitle: describeRating(vendor),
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
            mutation.mutate(
              { vendorId: target.id },
              { onSuccess: handleTransferred }
            )
          }
          isLoading={mutation.isPending}
          error={mutation.error}
        >
          {!mutation.isSuccess && !isEmptyTransfer(counts) && (
            <Notice message={describeCounts(counts)} />
          )}
          {mutation.isSuccess && isEmptyTransfer(counts) && (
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
