import FormPickerField from "components/FormPickerField/FormPickerField"
import type { FormFieldProps } from "components/FormTextField/types"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useAllPagesQuery } from "services/api/pagination"
import { formatRates } from "utils/rates"
import { joinDetails } from "utils/text"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> & {
  locationId: string
  /** Empty until a category is selected. */
  categoryId: string
}

export default function VendorField<Values extends FieldValues, Output>({
  locationId,
  categoryId,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation("maintenance")
  const vendors = useAllPagesQuery("/locations/{locationId}/plan-vendors", {
    params: { path: { locationId }, query: { categoryId } },
    enabled: categoryId !== "",
  })

  function getHint() {
    if (!categoryId) return t("fields.vendorNeedsCategory")
    return vendors.data?.length === 0 ? t("fields.noVendors") : undefined
  }

  return (
    <FormPickerField
      {...fieldProps}
      label={t("fields.vendor")}
      hint={getHint()}
      isDisabled={!categoryId}
      query={vendors}
      options={(vendors.data ?? []).map((vendor) => ({
        value: vendor.vendorId,
        label: vendor.name,
        subtitle: joinDetails([
          formatRates(vendor, "short"),
          !vendor.isInArea && t("fields.outsideArea"),
        ]),
      }))}
    />
  )
}
