import AppText from "components/AppText/AppText"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import FieldMessage from "components/FieldMessage/FieldMessage"
import FormDateField from "components/FormDateField/FormDateField"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormTextField from "components/FormTextField/FormTextField"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import Section from "components/Section/Section"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import { getToday } from "utils/dates"
import { getNextFieldProps } from "utils/formFocus"
import type { EquipmentForm } from "../../useEquipmentForm"

type Props = { form: EquipmentForm }

export default function EquipmentFields({ form }: Props) {
  const { t } = useTranslation("account")
  const { currency } = useCurrentUser()
  const { control } = form
  const { field: photos, fieldState: photosState } = useController({
    control,
    name: "dataPlatePhotos",
  })

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t("equipment.label")}
        placeholder={t("equipment.labelPlaceholder")}
      />
      <CategoryPicker
        control={control}
        name="categoryId"
        label={t("equipment.category")}
        getSuggestionText={() => form.getValues("label")}
      />
      <FormTextField
        control={control}
        name="area"
        label={t("equipment.area")}
        placeholder={t("equipment.areaPlaceholder")}
      />
      <Section title={t("equipment.dataPlate")} gap="md">
        <AppText variant="caption" color="secondary">
          {t("equipment.dataPlateHint")}
        </AppText>
        <PhotoPicker
          photos={photos.value}
          onChange={photos.onChange}
          maxCount={1}
        />
        <FieldMessage error={photosState.error?.message} />
        <FormTextField
          control={control}
          name="make"
          label={t("equipment.make")}
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextFieldProps(form, "model")}
        />
        <FormTextField
          control={control}
          name="model"
          label={t("equipment.model")}
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextFieldProps(form, "serial")}
        />
        <FormTextField
          control={control}
          name="serial"
          label={t("equipment.serial")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
      <Section title={t("equipment.ageAndWarranty")} gap="md">
        <FormDateField
          isClearable
          control={control}
          name="installedOn"
          label={t("equipment.installedOn")}
          maxDate={getToday()}
        />
        <FormDateField
          isClearable
          control={control}
          name="warrantyEndsOn"
          label={t("equipment.warrantyEndsOn")}
          hint={t("equipment.warrantyHint")}
        />
        <FormDecimalField
          control={control}
          name="replacementCost"
          currency={currency ?? undefined}
          label={t("equipment.replacementCost")}
          hint={t("equipment.replacementCostHint")}
        />
      </Section>
    </>
  )
}
