import AmountCard from "components/AmountCard/AmountCard"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"

type Props = { amount: string; instructions: string | undefined }

export default function ManualPaymentInstructions({
  amount,
  instructions,
}: Props) {
  const { t } = useTranslation("payments")
  return (
    <>
      <Notice title={t("noGateway.title")} message={t("noGateway.message")} />
      <AmountCard
        tone="neutral"
        label={t("noGateway.amount")}
        amount={amount}
      />
      <Card>
        <AppText variant="label">{t("noGateway.instructions")}</AppText>
        <AppText selectable>
          {instructions || t("noGateway.noInstructions")}
        </AppText>
      </Card>
    </>
  )
}
