import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import type { PlanRequest } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"

type Props = SheetVisibilityProps & { planRequest: PlanRequest }

export default function DeclineSheet({ planRequest, ...sheetProps }: Props) {
  const { t } = useTranslation("planRequests")
  const declineRequest = useApiWrite(
    "POST /plan-requests/{planRequestId}/decline",
    {
      params: { path: { planRequestId: planRequest.id } },
      showsErrorInline: true,
      invalidatesOn: "settled",
      onSuccess() {
        sheetProps.onClose()
        showToast({ message: t("review.declined"), tone: "success" })
      },
    }
  )

  return (
    <ReasonSheet
      {...sheetProps}
      title={t("review.declineTitle")}
      message={t("review.declineMessage", {
        restaurant: planRequest.organisationName,
      })}
      suggestions={[t("review.noVendorReason"), t("review.coveredReason")]}
      submitLabel={t("review.decline")}
      onSubmit={(reason) => declineRequest.mutate({ reason })}
      isLoading={declineRequest.isPending}
      error={declineRequest.error}
    />
  )
}
