import Column from "components/Column/Column"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormTextField from "components/FormTextField/FormTextField"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { Regions } from "services/api/auth"
import { chooseTimeZone, findCountry } from "utils/regions"
import type { SignUpForms } from "../../useSignUpForms"

type Props = { forms: SignUpForms; regions: Regions }

export default function OrganisationFields({ forms, regions }: Props) {
  const { t } = useTranslation("account")
  const { organisation: form, location: locationForm } = forms

  function handleCountrySelect(countryCode: string) {
    const country = findCountry(regions, countryCode)
    if (!country) return
    form.setValue("currency", country.currency, { shouldValidate: true })
    const preferredZones = [locationForm.getValues("timezone"), getTimeZone()]
    locationForm.setValue("timezone", chooseTimeZone(country, preferredZones), {
      shouldDirty: true,
    })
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
