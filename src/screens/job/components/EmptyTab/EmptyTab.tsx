import { useTranslation } from "react-i18next"
import EmptyState from "components/EmptyState/EmptyState"
import type { JobDetail } from "services/api/jobs"

const ILLUSTRATIONS = {
  quote: "receipt",
  schedule: "calendar",
  invoice: "receipt",
} as const

type Props = { job: JobDetail; tab: keyof typeof ILLUSTRATIONS }

export default function EmptyTab({ job, tab }: Props) {
  const { t } = useTranslation("job")
  const isClosed = job.nextStep === "none"
  return (
    <EmptyState
      isCompact
      illustration={ILLUSTRATIONS[tab]}
      title={t(isClosed ? `empty.${tab}.closedTitle` : `empty.${tab}.title`)}
      message={t(isClosed ? "empty.closedMessage" : `empty.${tab}.message`)}
    />
  )
}
