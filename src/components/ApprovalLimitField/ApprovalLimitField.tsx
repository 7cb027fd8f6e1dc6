import Column from "components/Column/Column"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import type { FormFieldProps } from "components/FormTextField/types"
import Notice from "components/Notice/Notice"
import { type FieldValues, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { formatShortMoney } from "utils/numberFormat"
import { approvalLimitSchema } from "./schema"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> & { currency: string }

/** An amount field whose hint describes the effect of the entered limit. */
export default function ApprovalLimitField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
}: Props<Values, Output>) {
  const { t } = useTranslation("account")
  const limit = approvalLimitSchema.safeParse(useWatch({ control, name })).data

  return (
    <Column gap="md">
      <FormDecimalField
        control={control}
        name={name}
        currency={currency}
        label={t("approvalLimit.label")}
        placeholder="0"
      />
      {limit && Number(limit) > 0 ? (
        <Notice
          tone="success"
          title={t("approvalLimit.automaticTitle", {
            amount: formatShortMoney(limit, currency),
          })}
          message={t("approvalLimit.automaticMessage")}
        />
      ) : (
        <Notice
          title={t("approvalLimit.manualTitle")}
          message={t("approvalLimit.manualMessage")}
        />
      )}
    </Column>
  )
}
