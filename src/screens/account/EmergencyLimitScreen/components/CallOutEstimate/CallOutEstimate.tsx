import Big from "big.js"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import FadeInView from "components/FadeInView/FadeInView"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "services/api/useApiQuery"
import { formatShortMoney } from "utils/numberFormat"

type Props = {
  currency: string
  enteredLimit: string | null
  onSuggestionPress: (limit: string) => void
}

/** Shows the local price of a night call-out. Renders nothing without one. */
export default function CallOutEstimate({
  currency,
  enteredLimit,
  onSuggestionPress,
}: Props) {
  const { t } = useTranslation("account")
  const estimate = useApiQuery("/organisation/call-out-estimate").data
  if (!estimate?.lowestTotal || !estimate.highestTotal) return null

  const lowest = formatShortMoney(estimate.lowestTotal, currency)
  const highest = formatShortMoney(estimate.highestTotal, currency)
  // One significant digit gives a round amount in any currency: 261.30 becomes 300.
  const suggestedLimit = Big(estimate.highestTotal)
    .prec(1, Big.roundUp)
    .toFixed(2)
  const isSuggestionEntered =
    enteredLimit !== null && Big(enteredLimit).eq(suggestedLimit)

  return (
    <FadeInView>
      <Card>
        <Column gap="md">
          <Column gap="xxs">
            <AppText variant="label" color="secondary">
              {t("emergencyLimit.estimateTitle")}
            </AppText>
            <AppText variant="question">
              {lowest === highest
                ? lowest
                : t("emergencyLimit.estimateRange", { lowest, highest })}
            </AppText>
            <AppText variant="bodySmall" color="secondary">
              {t("emergencyLimit.estimateMessage")}
            </AppText>
          </Column>
          {!isSuggestionEntered && (
            <Button
              variant="secondary"
              label={t("emergencyLimit.suggestion", {
                amount: formatShortMoney(suggestedLimit, currency),
              })}
              onPress={() => onSuggestionPress(suggestedLimit)}
            />
          )}
        </Column>
      </Card>
    </FadeInView>
  )
}
