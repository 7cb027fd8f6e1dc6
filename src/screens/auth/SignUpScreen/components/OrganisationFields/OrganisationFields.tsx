import Column from "components/Column/Column"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormTextField from "components/FormTextField/FormTextField"
import { useTranslation } from "react-i18next"
import type { Regions } from "services/api/auth"
import { findCountry } from "utils/regions"
import type { SignUpForms } from "../../useSignUpForms"

type Props = { form: SignUpForms["organisation"]; regions: Regions }

export default function OrganisationFields({ form, regions }: Props) {
  const { t } = useTranslation("account")

  function handleCountrySelect(countryCode: string) {
    const currency = findCountry(regions, countryCode)?.currency ?? ""
    form.setValue("currency", currency, { shouldValidate: true })
  }

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="name"
        label={t("organisation.name")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormPickerField
        control={form.control}
        name="country"
        label={t("organisation.country")}
        options={regions.countries.map(({ code, name }) => ({
          value: code,
          label: name,
          keywords: code,
        }))}
        onSelect={handleCountrySelect}
      />
      <FormPickerField
        control={form.control}
        name="currency"
        label={t("organisation.currency")}
        hint={t("organisation.currencyHint")}
        options={regions.currencies.map(({ code, name }) => ({
          value: code,
          label: `${name} (${code})`,
        }))}
      />
    </Column>
  )
}
