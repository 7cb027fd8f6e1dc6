import { zodResolver } from "@hookform/resolvers/zod"
import Big from "big.js"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import Sheet from "components/Sheet/Sheet"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDecimalInput } from "utils/decimalInput"
import { createDecimalSchema } from "utils/validation"
import { z } from "zod/v3"

const schema = z.object({
  percentage: createDecimalSchema({ maxDecimals: 3, max: 100 }),
})

type Props = {
  location: Pick<Location, "id" | "name" | "taxRate" | "isTaxRateSet">
  isOpen: boolean
  onClose: () => void
  onSaved?: () => void
}

export default function TaxSheet({
  location,
  isOpen,
  onClose,
  onSaved,
}: Props) {
  const { t } = useTranslation("coordinator")
  const update = useApiWrite("PATCH /locations/{locationId}", {
    params: { path: { locationId: location.id } },
    showsErrorInline: true,
  })
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    values: {
      percentage: location.isTaxRateSet
        ? formatDecimalInput(Big(location.taxRate).times(100))
        : "",
    },
  })

  function handleSaved() {
    onClose()
    onSaved?.()
  }

  const handleSave = handleSubmit(({ percentage }) =>
    update.mutate(
      { taxRate: Big(percentage).div(100).toFixed(5) },
      { onSuccess: handleSaved }
    )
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
        control={control}
        name="percentage"
        label={t("tax.field")}
        hint={t("tax.hint")}
        suffix="%"
      />
    </Sheet>
  )
}
