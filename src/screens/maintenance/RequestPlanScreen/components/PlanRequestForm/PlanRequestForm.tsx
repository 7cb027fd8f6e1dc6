import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import FormChipField from "components/FormChipField/FormChipField"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import type { PickerOption } from "components/PickerSheet/PickerSheet"
import Section from "components/Section/Section"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type Category, useCategories } from "services/api/categories"
import type { Location } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { createChoiceSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

const INTERVAL_DAYS = [7, 30, 90, 180, 365] as const

const planRequestSchema = z.object({
  locationId: createChoiceSchema(),
  categoryId: createChoiceSchema(),
  everyDays: z.number().nullable(),
  note: createTextSchema({ min: 0, max: 1000 }),
})

/** Lists routine categories before repairs, which a tune-up plan also uses. */
function listCategoryOptions(categories: Category[]): PickerOption<string>[] {
  return [...categories]
    .sort((a, b) => Number(a.isRepair) - Number(b.isRepair))
    .map(({ id, name, groupName, keywords }) => ({
      value: id,
      label: name,
      subtitle: groupName,
      keywords: keywords.join(" "),
      leading: <CategoryIcon categoryId={id} tone="neutral" />,
    }))
}

export default function PlanRequestForm({
  locations,
}: {
  locations: Location[]
}) {
  const { t } = useTranslation("planRequests")
  const categories = useCategories()
  const selectedLocation = useSelectedLocation()
  const onlyLocation = locations.length === 1 ? locations[0] : undefined
  const createRequest = useApiWrite("POST /plan-requests")
  const form = useForm({
    resolver: zodResolver(planRequestSchema),
    defaultValues: {
      locationId: (onlyLocation ?? selectedLocation)?.id ?? "",
      categoryId: "",
      everyDays: null,
      note: "",
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t("form.title")}
      form={form}
      onSave={createRequest.mutate}
      isSaving={createRequest.isPending}
      saveLabel={t("form.save")}
      successMessage={t("form.saved")}
    >
      <AppText color="secondary">{t("form.introduction")}</AppText>
      <FormPickerField
        control={control}
        name="categoryId"
        label={t("form.category")}
        query={categories}
        options={listCategoryOptions(categories.data ?? [])}
      />
      {!onlyLocation && (
        <FormPickerField
          control={control}
          name="locationId"
          label={t("form.location")}
          options={locations.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
      <Section title={t("form.interval")} gap="xs">
        <FormChipField
          control={control}
          name="everyDays"
          label={t("form.interval")}
          options={[null, ...INTERVAL_DAYS].map((days) => ({
            value: days,
            label: t(`form.intervals.${days ?? "unknown"}`),
          }))}
        />
      </Section>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t("form.note")}
        placeholder={t("form.notePlaceholder")}
      />
    </FormScreen>
  )
}
