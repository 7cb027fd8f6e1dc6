import { useTranslation } from "react-i18next"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatDateTime } from "utils/dateFormat"
import { formatMoney } from "utils/numberFormat"
import Bill from "../Bill/Bill"

type Props = {
  job: JobDetail
  bill: Schemas["Quote"] | Schemas["Invoice"]
}

/** A quote or invoice that no longer applies, which opens to its lines. */
export default function PastBill({ job, bill }: Props) {
  const { t } = useTranslation(["job", "common"])
  const [kind, objection] =
    "declineReason" in bill
      ? (["quote", bill.declineReason] as const)
      : (["invoice", bill.disputeNote] as const)
  const title = t(objection ? `${kind}.refusedTitle` : `${kind}.replacedTitle`)
  const sheet = useDisclosure()
  const sentAt = formatDateTime(bill.createdAt, job.location.timezone)

  return (
    <>
      <ListRow
        title={title}
        status={objection}
        subtitle={sentAt}
        value={formatMoney(bill.total, job.currency)}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        subtitle={sentAt}
      >
        {objection ? (
          <Notice
            tone="neutral"
            title={t("common:fields.reason")}
            message={objection}
          />
        ) : null}
        <Bill bill={bill} currency={job.currency} />
      </Sheet>
    </>
  )
}
