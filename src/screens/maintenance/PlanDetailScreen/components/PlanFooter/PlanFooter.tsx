import ActionFooter from "components/ActionFooter/ActionFooter"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import { useTranslation } from "react-i18next"
import type { Plan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import ResumePlanSheet from "../ResumePlanSheet/ResumePlanSheet"

export default function PlanFooter({ plan }: { plan: Plan }) {
  const { t } = useTranslation("maintenance")
  const pauseSheet = useDisclosure()
  const endSheet = useDisclosure()
  const resumeSheet = useItemSheet<Plan>()
  const options = {
    params: { path: { planId: plan.id } },
    showsErrorInline: true,
  }
  const pausePlan = useApiWrite("PATCH /plans/{planId}", options)
  const endPlan = useApiWrite("POST /plans/{planId}/end", options)

  const toggleButton = plan.active
    ? {
        label: t("plan.pause"),
        icon: Pause,
        variant: "secondary" as const,
        onPress: pauseSheet.open,
      }
    : {
        label: t("plan.resume"),
        icon: Play,
        onPress: () => resumeSheet.open(plan),
      }

  return (
    <>
      {!plan.endedAt && (
        <ActionFooter
          isOnlineOnly
          secondary={{ label: t("plan.end"), onPress: endSheet.open }}
          primary={plan.isArchived ? undefined : toggleButton}
        />
      )}
      <ConfirmSheet
        isOnlineOnly
        isOpen={pauseSheet.isOpen}
        onClose={pauseSheet.close}
        onDismissed={pausePlan.reset}
        title={t("plan.pauseTitle")}
        message={t("plan.pausedMessage")}
        confirmLabel={t("plan.pause")}
        onConfirm={() =>
          pausePlan.mutate({ active: false }, { onSuccess: pauseSheet.close })
        }
        isLoading={pausePlan.isPending}
        error={pausePlan.error}
      />
      <ConfirmSheet
        isOnlineOnly
        isOpen={endSheet.isOpen}
        onClose={endSheet.close}
        onDismissed={endPlan.reset}
        title={t("plan.endTitle")}
        message={t("plan.endedMessage")}
        confirmLabel={t("plan.end")}
        onConfirm={() =>
          endPlan.mutate(undefined, { onSuccess: endSheet.close })
        }
        isLoading={endPlan.isPending}
        error={endPlan.error}
      />
      {resumeSheet.item && (
        <ResumePlanSheet {...resumeSheet.sheetProps} plan={resumeSheet.item} />
      )}
    </>
  )
}
