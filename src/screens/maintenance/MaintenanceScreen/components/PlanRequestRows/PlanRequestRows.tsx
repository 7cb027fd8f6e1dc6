import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import { useItemSheet } from "hooks/useItemSheet"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { formatInterval } from "screens/maintenance/planFormat"
import { useAllPagesQuery } from "services/api/pagination"
import type { PlanRequest } from "services/api/plans"
import { useCustomWrite } from "services/api/useApiWrite"
import { joinDetails } from "utils/text"

function describeTerms({ everyDays, locationName }: PlanRequest): string {
  return joinDetails([
    everyDays !== null && formatInterval(everyDays),
    locationName,
  ])
}

/** A link to the plan request form, and the pending and declined requests. */
export default function PlanRequestRows({
  locationId,
}: {
  locationId?: string
}) {
  const { t } = useTranslation("planRequests")
  const navigation = useRootNavigation()
  const planRequests = useAllPagesQuery("/plan-requests", {
    params: { query: { locationId } },
  })
  const sheet = useItemSheet<PlanRequest>()
  const deleteRequest = useCustomWrite(
    "DELETE /plan-requests/{planRequestId}",
    {
      write: (send, planRequestId: string) =>
        send({ params: { path: { planRequestId } } }),
      showsErrorInline: true,
      invalidatesOn: "settled",
      onSuccess: sheet.sheetProps.onClose,
    }
  )

  function openSheet(planRequest: PlanRequest) {
    deleteRequest.reset()
    sheet.open(planRequest)
  }

  function renderRow(planRequest: PlanRequest) {
    const isDeclined = planRequest.status === "declined"
    return (
      <ListRow
        key={planRequest.id}
        title={planRequest.categoryName}
        status={t(isDeclined ? "declined" : "pending")}
        statusColor={isDeclined ? "warning" : "info"}
        subtitle={describeTerms(planRequest)}
        leading={
          <CategoryIcon categoryId={planRequest.categoryId} tone="neutral" />
        }
        onPress={() => openSheet(planRequest)}
      />
    )
  }

  function renderSheet(planRequest: PlanRequest) {
    const isDeclined = planRequest.status === "declined"
    return (
      <Sheet
        {...sheet.sheetProps}
        isOnlineOnly
        title={planRequest.categoryName}
        subtitle={describeTerms(planRequest)}
        error={deleteRequest.error}
        primary={{
          label: t(isDeclined ? "dismiss" : "withdraw"),
          variant: "secondary",
          isIrreversible: true,
          isLoading: deleteRequest.isPending,
          onPress: () => deleteRequest.mutate(planRequest.id),
        }}
      >
        {isDeclined ? (
          <Notice
            tone="warning"
            title={t("declined")}
            message={planRequest.declineReason}
          />
        ) : (
          <Notice title={t("pending")} message={t("pendingMessage")} />
        )}
        {planRequest.note ? <AppText>{planRequest.note}</AppText> : null}
      </Sheet>
    )
  }

  return (
    <>
      <ListRow
        title={t("form.title")}
        subtitle={t("hint")}
        leading={<IconTile icon={CalendarPlus} />}
        onPress={() => navigation.navigate("RequestPlan")}
      />
      {planRequests.data?.map(renderRow)}
      {sheet.item && renderSheet(sheet.item)}
    </>
  )
}
