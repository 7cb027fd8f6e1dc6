import { zodResolver } from "@hookform/resolvers/zod"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import Section from "components/Section/Section"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { RATE_NAMES } from "screens/coordinator/RatesFormScreen/components/RatesForm/schema"
import type { Category } from "services/api/categories"
import { useApiWrite } from "services/api/useApiWrite"
import type { VendorSuggestion } from "services/api/vendorPreferences"
import { formatStandardHours } from "utils/rates"
import { getInitialValues, suggestedVendorSchema } from "./schema"

type Props = { suggestion: VendorSuggestion; categories: Category[] }

export default function SuggestedVendorForm({ suggestion, categories }: Props) {
  const { t } = useTranslation(["coordinator", "myVendors"])
  const navigation = useRootNavigation()
  const createVendor = useApiWrite(
    "POST /vendor-suggestions/{suggestionId}/vendor",
    {
      params: { path: { suggestionId: suggestion.id } },
    }
  )
  const form = useForm({
    resolver: zodResolver(suggestedVendorSchema),
    defaultValues: getInitialValues(suggestion, categories),
  })
  const { control } = form

  return (
    <FormScreen
      title={t("myVendors:review.add")}
      subtitle={t("myVendors:review.suggestedBy", {
        name: suggestion.organisationName,
      })}
      form={form}
      saveLabel={t("vendorForm.create")}
      successMessage={t("myVendors:review.added")}
      isSaving={createVendor.isPending}
      onSave={(values, { onSuccess, onError }) =>
        createVendor.mutate(
          { ...values, country: suggestion.country },
          {
            onError,
            onSuccess({ vendorId }) {
              onSuccess()
              if (vendorId) navigation.navigate("VendorDetail", { vendorId })
            },
          }
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("vendorForm.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CategoryPicker
        isMultiple
        control={control}
        name="categoryIds"
        label={t("vendorForm.categories")}
      />
      <Section title={t("myVendors:review.rates")} gap="md">
        {RATE_NAMES.map((name) => (
          <FormDecimalField
            key={name}
            control={control}
            name={name}
            currency={suggestion.currency}
            label={t(`rates.${name}`)}
            hint={t(`rates.${name}Hint`, formatStandardHours())}
          />
        ))}
      </Section>
      <Section title={t("myVendors:review.areaAndContact")} gap="md">
        <FormTextField
          multiline
          control={control}
          name="serviceAreaPostcodes"
          label={t("vendorForm.postcodes")}
          hint={t("vendorForm.postcodesHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t("vendorForm.phone")}
          hint={t("vendorForm.phoneHint")}
          inputMode="tel"
        />
        <FormEmailField
          control={control}
          name="dispatchEmail"
          label={t("vendorForm.dispatchEmail")}
          hint={t("vendorForm.dispatchEmailHint")}
          autoComplete="off"
          textContentType="none"
        />
      </Section>
    </FormScreen>
  )
}
