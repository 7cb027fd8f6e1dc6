import { zodResolver } from "@hookform/resolvers/zod"
import Big from "big.js"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormSwitchField from "components/FormSwitchField/FormSwitchField"
import Sheet from "components/Sheet/Sheet"
import { useEdit } from "hooks/useEdit"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDecimalInput } from "utils/decimalInput"
import { z } from "zod/v3"
import { taxRateSchema } from "../../taxRates"

const taxSchema = taxRateSchema.extend({ isLabourTaxed: z.boolean() })

type Props = {
  location: Pick<
    Location,
    "id" | "name" | "taxRate" | "isTaxRateSet" | "isLabourTaxed"
  >
  isOpen: boolean
  onClose: () => void
  onSaved?: () => void
}

function getValues({
  taxRate,
  isTaxRateSet,
  isLabourTaxed,
}: Props["location"]) {
  return {
    taxRate: isTaxRateSet ? formatDecimalInput(Big(taxRate).times(100)) : "",
    isLabourTaxed,
  }
}

export default function TaxSheet({
  location,
  isOpen,
  onClose,
  onSaved,
}: Props) {
  const { t } = useTranslation(["coordinator", "pricing"])
  const update = useApiWrite("PATCH /locations/{locationId}", {
    params: { path: { locationId: location.id } },
    showsErrorInline: true,
  })
  const form = useForm({
    resolver: zodResolver(taxSchema),
    defaultValues: getValues(location),
  })
  const saveEdit = useEdit({
    form,
    record: location,
    getValues,
    mutation: update,
  })

  function handleSaved() {
    onClose()
    onSaved?.()
  }

  const handleSave = form.handleSubmit((values) =>
    saveEdit(values, { onSuccess: handleSaved })
  )

  return (
    <Sheet
      isOnlineOnly
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={update.reset}
      title={t("tax.title")}
      subtitle={location.name}
      error={update.error}
      primary={{
        label: t("tax.save"),
        onPress: handleSave,
        isLoading: update.isPending,
      }}
    >
      <FormDecimalField
        control={form.control}
        name="taxRate"
        label={t("tax.field")}
        hint={t("tax.hint")}
        suffix="%"
      />
      <FormSwitchField
        control={form.control}
        name="isLabourTaxed"
        title={t("pricing:tax.labour")}
        subtitle={t("pricing:tax.labourHint")}
      />
    </Sheet>
  )
}
