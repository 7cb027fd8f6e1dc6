import ActionFooter from "components/ActionFooter/ActionFooter"
import Screen from "components/Screen/Screen"
import SuccessView from "components/SuccessView/SuccessView"
import { useFocusEffect } from "@react-navigation/native"
import { useDispatchOutlook } from "hooks/useDispatchOutlook"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useCallback } from "react"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { requestPushPermission } from "services/realtime/push"
import { useDevice } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"

const DISPLAY_DURATION_MS = 1400

type Props = { job: JobDetail }

/** Shows a confirmation for DISPLAY_DURATION_MS, then replaces the form with `job`. */
export default function SentView({ job }: Props) {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const device = useDevice()
  const { role } = useCurrentUser()
  const dispatchOutlook = useDispatchOutlook(job)

  const openJob = useCallback(() => {
    navigation.replace("JobDetail", { jobId: job.id })
    requestPushPermission(device)
  }, [navigation, device, job.id])

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(openJob, DISPLAY_DURATION_MS)
      return () => clearTimeout(timeout)
    }, [openJob])
  )

  return (
    <Screen
      footer={
        <ActionFooter
          secondary={{ label: t("sent.viewJob"), onPress: openJob }}
        />
      }
    >
      <SuccessView
        illustration="sent"
        title={t("sent.title")}
        message={
          dispatchOutlook ??
          t(role === "coordinator" ? "sent.coordinatorMessage" : "sent.message")
        }
      />
    </Screen>
  )
}
