import ActionFooter from "components/ActionFooter/ActionFooter"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useDisclosure } from "hooks/useDisclosure"
import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import { useTranslation } from "react-i18next"
import type { Plan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"

export default function PlanFooter({ plan }: { plan: Plan }) {
  const { t } = useTranslation("maintenance")
  const sheet = useDisclosure()
  const params = { path: { planId: plan.id } }
  const pause = useApiWrite("PATCH /plans/{planId}", {
    params,
    showsErrorInline: true,
  })
  const resume = useApiWrite("PATCH /plans/{planId}", { params })

  function handleResume() {
    resume.mutate(
      { active: true },
      {
        onSuccess: () =>
          showToast({ message: t("plan.resumed"), tone: "success" }),
      }
    )
  }

  return (
    <>
      {plan.active ? (
        <ActionFooter
          isOnlineOnly
          secondary={{
            label: t("plan.pause"),
            icon: Pause,
            onPress: sheet.open,
          }}
        />
      ) : (
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("plan.resume"),
            icon: Play,
            isLoading: resume.isPending,
            isIrreversible: true,
            onPress: handleResume,
          }}
        />
      )}
      <ConfirmSheet
        isOnlineOnly
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDismissed={pause.reset}
        title={t("plan.pauseTitle")}
        message={t("plan.pausedMessage")}
        confirmLabel={t("plan.pause")}
        onConfirm={() =>
          pause.mutate({ active: false }, { onSuccess: sheet.close })
        }
        isLoading={pause.isPending}
        error={pause.error}
      />
    </>
  )
}
