import { zodResolver } from "@hookform/resolvers/zod"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormScreen from "components/FormScreen/FormScreen"
import TextButton from "components/TextButton/TextButton"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useRegions } from "services/api/auth"
import { type RateCard, useDeleteRateCards } from "services/api/rateCards"
import type { Vendor } from "services/api/vendors"
import { formatStandardHours } from "utils/rates"
import { getInitialRates, RATE_NAMES, ratesSchema } from "./schema"
import { useSaveRates } from "./useSaveRates"

type Props = {
  title: string
  vendor: Vendor
  rateCards: RateCard[]
  editedIds: string[] | undefined
}

export default function RatesForm({
  title,
  vendor,
  rateCards,
  editedIds,
}: Props) {
  const { t } = useTranslation(["coordinator", "common"])
  const navigation = useRootNavigation()
  const regions = useRegions()
  const deleteCards = useDeleteRateCards(editedIds ?? [])
  const removal = useConfirmedMutation(deleteCards, navigation.goBack)
  const form = useForm({
    resolver: zodResolver(ratesSchema),
    defaultValues: getInitialRates(vendor, rateCards, editedIds),
  })
  const { saveRates, isSaving } = useSaveRates(form, vendor.id, rateCards)
  const currency = form.watch("currency")

  return (
    <FormScreen
      title={title}
      subtitle={vendor.name}
      form={form}
      onSave={saveRates}
      isSaving={isSaving}
      isGuarded={!deleteCards.isSuccess}
      saveLabel={t("rates.save")}
      successMessage={t("rates.saved")}
    >
      <CategoryPicker
        isMultiple
        control={form.control}
        name="categoryIds"
        label={t("vendorForm.categories")}
        hint={t("rates.categoriesHint")}
      />
      {RATE_NAMES.map((name) => (
        <FormDecimalField
          key={name}
          control={form.control}
          name={name}
          currency={currency}
          label={t(`rates.${name}`)}
          hint={t(`rates.${name}Hint`, formatStandardHours())}
        />
      ))}
      {editedIds ? (
        <TextButton
          isCentered
          label={t("rates.remove")}
          onPress={removal.open}
        />
      ) : (
        <FormPickerField
          control={form.control}
          name="currency"
          label={t("rates.currency")}
          hint={t("rates.currencyHint")}
          placeholder={currency}
          query={regions}
          options={(regions.data?.currencies ?? []).map(({ code, name }) => ({
            value: code,
            label: `${name} (${code})`,
          }))}
        />
      )}
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("rates.removeTitle")}
        message={t("rates.removeMessage", {
          vendor: vendor.name,
          count: editedIds?.length ?? 0,
        })}
        confirmLabel={t("common:actions.remove")}
      />
    </FormScreen>
  )
}
