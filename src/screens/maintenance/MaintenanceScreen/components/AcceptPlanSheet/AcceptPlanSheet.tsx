import Calendar from "components/Calendar/Calendar"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useSeenValue } from "hooks/useSeenValue"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getDefaultDueDate } from "services/api/plans"
import { isEditConflict } from "services/api/errors"
import {
  getTerms,
  type Recommendation,
  useDecideRecommendation,
} from "services/api/recommendations"
import { showToast } from "services/toast/toast"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"
import { describeTerms } from "utils/recommendationFormat"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { recommendation: Recommendation }

export default function AcceptPlanSheet({
  recommendation,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const decideRecommendation = useDecideRecommendation(recommendation.id, {
    showsErrorInline: true,
  })
  const { error } = decideRecommendation
  // The terms change only after a conflict, so that a tap can't accept unread ones.
  const offer = useSeenValue(recommendation, error)
  const terms = joinDetails([offer.vendorName, describeTerms(offer)])
  const today = getToday(recommendation.timezone)
  const [firstDueDate, setFirstDueDate] = useState(getDefaultDueDate(today))

  function handleAccepted({ planId }: Recommendation) {
    sheetProps.onClose()
    showToast({
      message: t("acceptPlan.done"),
      tone: "success",
      action: planId
        ? {
            label: t("plan.view"),
            onPress: () => navigation.navigate("PlanDetail", { planId }),
          }
        : undefined,
    })
  }

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("acceptPlan.title")}
      subtitle={isEditConflict(error) ? undefined : terms}
      error={isEditConflict(error) ? null : error}
      note={t("acceptPlan.note")}
      primary={{
        label: t("acceptPlan.confirm", {
          date: formatDate(firstDueDate, "monthDay"),
        }),
        isLoading: decideRecommendation.isPending,
        isIrreversible: true,
        actionKey: terms,
        onPress: () =>
          decideRecommendation.mutate(
            {
              decision: "accept",
              firstDueDate,
              expectedValues: getTerms(offer),
            },
            { onSuccess: handleAccepted }
          ),
      }}
    >
      {isEditConflict(error) && (
        <Notice
          isAlert
          tone="warning"
          title={t("acceptPlan.termsChanged")}
          message={terms}
        />
      )}
      <Calendar
        timeZone={recommendation.timezone}
        selection={{ from: firstDueDate, to: firstDueDate }}
        minDate={addDaysToDate(today, 1)}
        onSelect={setFirstDueDate}
      />
    </Sheet>
  )
}
