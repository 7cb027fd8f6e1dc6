import { useTranslation } from "react-i18next"
import ActionFooter from "components/ActionFooter/ActionFooter"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import { useDecisionButtons } from "../../hooks/useDecisionButtons"
import type { JobSheets } from "../../hooks/useJobSheets"
import { useRepeatRequest } from "../../hooks/useRepeatRequest"
import type { JobTab } from "../../routes"
import { getPrimaryAction } from "./getPrimaryAction"

type Props = {
  job: JobDetail
  sheets: JobSheets
  tab: JobTab
  onTabChange: (tab: JobTab) => void
  selectedSlot: Schemas["Appointment"] | undefined
}

/** The primary action of a restaurant user or a coordinator. */
export default function JobFooter({
  job,
  sheets,
  tab,
  onTabChange,
  selectedSlot,
}: Props) {
  const { t } = useTranslation("job")
  const navigation = useRootNavigation()
  const repeatRequest = useRepeatRequest(job)
  const decisionButtons = useDecisionButtons(job, sheets, selectedSlot)
  const action = getPrimaryAction(job.allowedActions, {
    tab,
    hasSelectedSlot: selectedSlot !== undefined,
  })

  if (action === "confirm_slot" && tab !== "schedule") {
    return (
      <ActionFooter
        primary={{
          label: t("actions.seeTimes"),
          onPress: () => onTabChange("schedule"),
        }}
      />
    )
  }

  switch (action) {
    case undefined:
      return (
        job.nextStep === "none" && <ActionFooter secondary={repeatRequest} />
      )
    case "assign_vendor":
      return (
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("actions.assignVendor"),
            onPress: () =>
              navigation.navigate("AssignVendor", { jobId: job.id }),
          }}
        />
      )
    case "pay_invoice":
      return (
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("actions.pay", {
              amount: formatMoney(job.amount ?? 0, job.currency),
            }),
            onPress: () => sheets.open(action),
          }}
        />
      )
    case "record_payment":
    case "report_missed_visit":
      return (
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t(`menu.${action}`),
            onPress: () => sheets.open(action),
          }}
        />
      )
    default:
      return <ActionFooter isOnlineOnly {...decisionButtons[action]} />
  }
}
