import Column from "components/Column/Column"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormTextField from "components/FormTextField/FormTextField"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useRegions } from "services/api/auth"
import { getNextFieldProps } from "utils/formFocus"
import { buildTimeZoneOptions } from "./timeZoneOptions"
import type { LocationForm } from "./useLocationForm"

type Props = { form: LocationForm }

export default function AddressFields({ form }: Props) {
  const { t } = useTranslation("account")
  const { control } = form
  const regions = useRegions()
  const timeZone = useWatch({ control, name: "timezone" })

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="name"
        label={t("location.name")}
        placeholder={t("location.namePlaceholder")}
        autoCapitalize="words"
        {...getNextFieldProps(form, "street")}
      />
      <FormTextField
        control={control}
        name="street"
        label={t("location.street")}
        autoCapitalize="words"
        autoComplete="street-address"
        {...getNextFieldProps(form, "city")}
      />
      <FormTextField
        control={control}
        name="city"
        label={t("location.city")}
        autoCapitalize="words"
        textContentType="addressCity"
        {...getNextFieldProps(form, "postcode")}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t("location.postcode")}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormPickerField
        control={control}
        name="timezone"
        label={t("location.timeZone")}
        hint={t("location.timeZoneHint")}
        options={buildTimeZoneOptions(regions.data, timeZone)}
      />
    </Column>
  )
}
