import Column from "components/Column/Column"
import FormTextField from "components/FormTextField/FormTextField"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Section from "components/Section/Section"
import TaxIdField from "components/TaxIdField/TaxIdField"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { formatPaymentTerms } from "utils/formatPaymentTerms"
import type { BusinessValues } from "./businessForm"

const PRESET_TERMS_DAYS = [0, 15, 30, 60]

/** Requires a `FormProvider` whose form includes the fields of `businessSchema`. */
export default function BusinessFields() {
  const { t } = useTranslation("receivables")
  const { control } = useFormContext<BusinessValues>()
  const { field: terms } = useController({ control, name: "paymentTermsDays" })

  return (
    <Column gap="md">
      <FormTextField
        multiline
        control={control}
        name="billingAddress"
        label={t("business.billingAddress")}
        placeholder={t("business.billingAddressPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TaxIdField control={control} name="taxId" />
      <Section title={t("business.terms")} gap="sm">
        <ChipGroup
          label={t("business.terms")}
          options={PRESET_TERMS_DAYS.map((dayCount) => ({
            value: String(dayCount),
            label: formatPaymentTerms(dayCount),
          }))}
          value={terms.value}
          onChange={terms.onChange}
        />
        <FormTextField
          selectTextOnFocus
          control={control}
          name="paymentTermsDays"
          label={t("business.termsDays")}
          hint={t("business.termsHint")}
          inputMode="numeric"
        />
      </Section>
    </Column>
  )
}
