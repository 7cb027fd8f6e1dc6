import Calendar from "components/Calendar/Calendar"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import {
  type Recommendation,
  useDecideRecommendation,
} from "services/api/recommendations"
import { showToast } from "services/toast/toast"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"
import { describeTerms } from "utils/recommendationFormat"
import { joinDetails } from "utils/text"

/** Allows time for the vendor to quote and to offer a slot. */
const DEFAULT_NOTICE_DAYS = 7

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
  const today = getToday(recommendation.timezone)
  const [firstDueDate, setFirstDueDate] = useState(
    addDaysToDate(today, DEFAULT_NOTICE_DAYS)
  )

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

  const terms = joinDetails([
    recommendation.vendorName,
    describeTerms(recommendation),
  ])

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("acceptPlan.title")}
      subtitle={terms}
      error={decideRecommendation.error}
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
            { decision: "accept", firstDueDate },
            { onSuccess: handleAccepted }
          ),
      }}
    >
      <Calendar
        timeZone={recommendation.timezone}
        selection={{ from: firstDueDate, to: firstDueDate }}
        minDate={addDaysToDate(today, 1)}
        onSelect={setFirstDueDate}
      />
    </Sheet>
  )
}
