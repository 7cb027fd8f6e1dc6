import ListRow from "components/ListRow/ListRow"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatMoney, formatNumber } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import {
  getRateDifference,
  isFlatDiscount,
  lineSchema,
  type LineValues,
} from "../../pricedDocumentForm"
import { calculateLineAmount } from "../../pricedDocumentTotals"

type Props = {
  line: LineValues
  job: JobDetail
  hasDivider: boolean
  onPress: () => void
}

export default function LineRow({ line, job, ...rowProps }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const kindName = t(`common:pricedDocument.kinds.${line.kind}`)
  const title = line.description.trim() || kindName
  const { data: validLine } = lineSchema.safeParse(line)
  if (!validLine) {
    return (
      <ListRow
        {...rowProps}
        title={title}
        status={t("editor.incompleteLine")}
        statusColor="accent"
      />
    )
  }

  const rateDifference = getRateDifference(line, job.rateCard)
  const labourKey = line.isAfterHours ? "afterHoursAtRate" : "hoursAtRate"
  const quantityAtPrice = t(
    `common:pricedDocument.${line.kind === "labour" ? labourKey : "quantityAtPrice"}`,
    {
      quantity: formatNumber(validLine.qty),
      price: formatMoney(validLine.unitPrice, job.currency),
    }
  )
  return (
    <ListRow
      {...rowProps}
      title={title}
      status={
        rateDifference?.gt(0)
          ? t("editor.aboveRate", {
              amount: formatMoney(rateDifference, job.currency),
            })
          : undefined
      }
      statusColor="warning"
      subtitle={joinDetails([
        title !== kindName && kindName,
        !isFlatDiscount(line) && quantityAtPrice,
        rateDifference?.eq(0) && t("editor.agreedRate"),
      ])}
      value={formatMoney(calculateLineAmount(line), job.currency)}
    />
  )
}
