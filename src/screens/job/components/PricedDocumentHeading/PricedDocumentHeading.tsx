import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Row from "components/Row/Row"
import Tag from "components/Tag/Tag"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import type { TextColor } from "styles/theme"
import { formatMoney } from "utils/numberFormat"

type Props = {
  pricedDocument: Schemas["Quote"] | Schemas["Invoice"]
  currency: string
  status: string
  statusColor: TextColor
}

/** Shows the total of `pricedDocument`, and whether it keeps to the rate card. */
export default function PricedDocumentHeading({
  pricedDocument: { total, lines },
  currency,
  status,
  statusColor,
}: Props) {
  const { t } = useTranslation("job")
  const hasAgreedRates = lines.some((line) => line.agreedRate)
  const isAboveRateCard = lines.some((line) => line.isAboveRateCard)

  return (
    <Column accessible>
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(total, currency)}
        </AppText>
        {hasAgreedRates && (
          <Tag
            tone={isAboveRateCard ? "warning" : "success"}
            label={t(
              isAboveRateCard
                ? "pricedDocument.aboveAgreedRates"
                : "pricedDocument.atAgreedRates"
            )}
          />
        )}
      </Row>
      <AppText variant="caption" color={statusColor}>
        {status}
      </AppText>
    </Column>
  )
}
