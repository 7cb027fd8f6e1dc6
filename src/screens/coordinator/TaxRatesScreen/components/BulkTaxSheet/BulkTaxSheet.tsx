import { zodResolver } from "@hookform/resolvers/zod"
import FormChipField from "components/FormChipField/FormChipField"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Sheet from "components/Sheet/Sheet"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { describeTaxRate, taxRateSchema } from "screens/coordinator/taxRates"
import type { Location } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import { joinDetails } from "utils/text"
import { z } from "zod/v3"

const LABOUR_CHOICES = ["unchanged", "taxed", "untaxed"] as const

const taxSchema = taxRateSchema.extend({ labour: z.enum(LABOUR_CHOICES) })

type Props = {
  orgId: string
  locations: Location[]
  isOpen: boolean
  onClose: () => void
  /** Called once the sheet has closed after a save. */
  onSaved: () => void
}

export default function BulkTaxSheet({
  orgId,
  locations,
  isOpen,
  onClose,
  onSaved,
}: Props) {
  const { t } = useTranslation(["coordinator", "pricing"])
  const save = useApiWrite("POST /organisations/{orgId}/tax-rate", {
    params: { path: { orgId } },
    showsErrorInline: true,
  })
  const form = useForm({
    resolver: zodResolver(taxSchema),
    defaultValues: { taxRate: "", labour: "unchanged" as const },
  })
  const seenRates = locations.map(
    ({ id, taxRate, isTaxRateSet, isLabourTaxed }) => ({
      id,
      taxRate,
      isTaxRateSet,
      isLabourTaxed,
    })
  )

  function handleSuccess() {
    onClose()
    showToast({ message: t("tax.saved"), tone: "success" })
  }

  function handleDismissed() {
    if (save.isSuccess) {
      form.reset()
      onSaved()
    }
    save.reset()
  }

  const handleSave = form.handleSubmit(({ taxRate, labour }) =>
    save.mutate(
      {
        taxRate,
        isLabourTaxed: labour === "unchanged" ? undefined : labour === "taxed",
        locationIds: locations.map(({ id }) => id),
        expectedValues: { locations: seenRates },
      },
      { onSuccess: handleSuccess }
    )
  )

  return (
    <Sheet
      isOnlineOnly
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("tax.title")}
      subtitle={t("tax.locations", { count: locations.length })}
      error={save.error}
      primary={{
        label: t("tax.save"),
        onPress: handleSave,
        isLoading: save.isPending,
      }}
    >
      <KeyValueRow
        label={t("tax.current")}
        value={joinDetails([...new Set(locations.map(describeTaxRate))])}
      />
      <FormDecimalField
        control={form.control}
        name="taxRate"
        label={t("tax.field")}
        hint={t("tax.hint")}
        suffix="%"
      />
      <FormChipField
        control={form.control}
        name="labour"
        label={t("pricing:tax.labour")}
        options={LABOUR_CHOICES.map((choice) => ({
          value: choice,
          label: t(`pricing:tax.labourChoices.${choice}`),
        }))}
      />
    </Sheet>
  )
}
