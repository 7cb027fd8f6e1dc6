import SuccessView from "components/SuccessView/SuccessView"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"

type Props = { job: JobDetail; amount: string }

export default function PaidView({ job, amount }: Props) {
  const { t } = useTranslation("payments")
  const values = { amount, vendor: job.vendor?.name, jobNumber: job.jobNumber }
  return (
    <SuccessView
      illustration="paid"
      title={t(job.isNoCharge ? "pay.waivedTitle" : "pay.paidTitle", values)}
      message={t("pay.closedMessage", values)}
    />
  )
}
