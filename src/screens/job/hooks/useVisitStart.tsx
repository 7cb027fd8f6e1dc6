import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { isFuture } from "date-fns/isFuture"
import { useDisclosure } from "hooks/useDisclosure"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStartVisit } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import { formatWindow } from "utils/dateFormat"

type VisitStart = {
  /** Starts the visit, after a confirmation if it is early or was not booked. */
  requestStart: () => void
  isPending: boolean
  sheet: ReactNode
}

export function useVisitStart(job: JobDetail): VisitStart {
  const { t } = useTranslation("vendor")
  const confirmation = useDisclosure()
  const [message, setMessage] = useState("")
  const mutation = useStartVisit(job.id, {
    showsErrorInline: confirmation.isOpen,
  })

  function startVisit() {
    mutation.mutate(undefined, {
      onSuccess() {
        confirmation.close()
        showToast({ message: t("start.done"), tone: "success" })
      },
    })
  }

  function requestStart() {
    const visit = job.appointments.find(({ stage }) => stage === "booked")
    if (visit && !isFuture(visit.earlyUntil)) return startVisit()

    setMessage(
      visit
        ? t("start.earlyMessage", {
            time: formatWindow(visit, job.location.timezone),
          })
        : t("start.unbookedMessage")
    )
    mutation.reset()
    confirmation.open()
  }

  const sheet = (
    <ConfirmSheet
      isOnlineOnly
      isOpen={confirmation.isOpen}
      onClose={confirmation.close}
      title={t("start.title")}
      message={message}
      confirmLabel={t("start.confirm")}
      onConfirm={startVisit}
      isLoading={mutation.isPending}
      error={mutation.error}
    />
  )
  return { requestStart, isPending: mutation.isPending, sheet }
}
