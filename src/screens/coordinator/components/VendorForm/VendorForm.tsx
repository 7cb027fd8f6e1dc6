import BusinessFields from "components/BusinessFields/BusinessFields"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import FormDateField from "components/FormDateField/FormDateField"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormScreen from "components/FormScreen/FormScreen"
import FormSwitchField from "components/FormSwitchField/FormSwitchField"
import FormTextField from "components/FormTextField/FormTextField"
import Section from "components/Section/Section"
import type { ComponentProps } from "react"
import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Vendor } from "services/api/vendors"
import { getToday } from "utils/dates"
import type { z } from "zod/v3"
import type { vendorSchema } from "./schema"

type FormScreenProps = ComponentProps<
  typeof FormScreen<z.input<typeof vendorSchema>, z.output<typeof vendorSchema>>
>

type Props = Omit<FormScreenProps, "children"> & { vendor?: Vendor }

export default function VendorForm({ vendor, ...screenProps }: Props) {
  const { t } = useTranslation(["coordinator", "receivables"])
  const { control } = screenProps.form

  return (
    <FormScreen {...screenProps}>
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
        hint={vendor && t("vendorForm.categoriesHint")}
      />
      <FormTextField
        multiline
        control={control}
        name="serviceAreaPostcodes"
        label={t("vendorForm.postcodes")}
        hint={t("vendorForm.postcodesHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Section title={t("vendorForm.contact")} gap="md">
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
      <Section title={t("receivables:business.headerTitle")} gap="md">
        <FormProvider {...screenProps.form}>
          <BusinessFields />
        </FormProvider>
        <FormTextField
          multiline
          control={control}
          name="paymentInstructions"
          label={t("vendorForm.paymentInstructions")}
          hint={t("vendorForm.paymentInstructionsHint")}
        />
      </Section>
      <Section title={t("vendorForm.availability")} gap="md">
        <FormSwitchField
          control={control}
          name="acceptsEmergencies"
          title={t("vendor.acceptsEmergencies")}
        />
        <FormDateField
          isClearable
          control={control}
          name="unavailableUntil"
          label={t("vendorForm.unavailableUntil")}
          minDate={getToday()}
        />
        <FormDateField
          isClearable
          control={control}
          name="insuranceExpiresOn"
          label={t("vendorForm.insuranceExpiresOn")}
          hint={t("vendorForm.insuranceHint")}
        />
      </Section>
    </FormScreen>
  )
}
