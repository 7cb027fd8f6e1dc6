import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import FormTextField from "components/FormTextField/FormTextField"
import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { PaymentNoticeValues } from "./usePaymentNoticeForm"

type Props = {
  control: Control<PaymentNoticeValues>
  /** The vendor's `paymentInstructions`. */
  instructions: string | undefined
}

export default function PaymentNoticeFields({ control, instructions }: Props) {
  const { t } = useTranslation("paymentNotices")
  return (
    <>
      <Card>
        <AppText variant="label">{t("form.instructions")}</AppText>
        <AppText selectable>{instructions || t("form.noInstructions")}</AppText>
      </Card>
      <FormTextField
        control={control}
        name="reference"
        label={t("form.reference")}
        placeholder={t("form.placeholder")}
        hint={t("form.hint")}
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  )
}
