import Calendar from "components/Calendar/Calendar"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { formatInterval } from "screens/maintenance/planFormat"
import { getDefaultDueDate, type Plan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { plan: Plan }

export default function ResumePlanSheet({ plan, ...sheetProps }: Props) {
  const { t } = useTranslation("maintenance")
  const resumePlan = useApiWrite("PATCH /plans/{planId}", {
    params: { path: { planId: plan.id } },
    showsErrorInline: true,
  })
  const today = getToday(plan.timezone)
  const [nextDue, setNextDue] = useState(
    plan.nextDue > today ? plan.nextDue : getDefaultDueDate(today)
  )

  function handleResumed() {
    sheetProps.onClose()
    showToast({ message: t("plan.resumed"), tone: "success" })
  }

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("plan.resumeTitle")}
      subtitle={joinDetails([plan.vendorName, formatInterval(plan.everyDays)])}
      error={resumePlan.error}
      note={
        plan.openJobDueDate
          ? t("plan.resumeNote", {
              date: formatDate(plan.openJobDueDate, "monthDay"),
            })
          : undefined
      }
      primary={{
        label: t("plan.resumeOn", { date: formatDate(nextDue, "monthDay") }),
        isIrreversible: true,
        isLoading: resumePlan.isPending,
        onPress: () =>
          resumePlan.mutate(
            { active: true, nextDue },
            { onSuccess: handleResumed }
          ),
      }}
    >
      <Calendar
        timeZone={plan.timezone}
        selection={{ from: nextDue, to: nextDue }}
        minDate={addDaysToDate(today, 1)}
        onSelect={setNextDue}
      />
    </Sheet>
  )
}
