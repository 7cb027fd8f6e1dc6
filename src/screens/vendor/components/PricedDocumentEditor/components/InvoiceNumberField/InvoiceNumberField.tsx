import TextField from "components/TextField/TextField"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import type { PricedDocumentForm } from "../../pricedDocumentForm"

type Props = {
  control: PricedDocumentForm["control"]
  job: JobDetail
  /** Shown until the user types. */
  suggestedNumber: string | null
}

export default function InvoiceNumberField({
  control,
  job,
  suggestedNumber,
}: Props) {
  const { t } = useTranslation("pricing")
  const { field, fieldState } = useController({
    control,
    name: "invoice.number",
  })
  const number = field.value ?? suggestedNumber ?? ""
  const defaultNumber = job.invoices[0]?.invoiceNumber ?? `PL-${job.jobNumber}`

  return (
    <TextField
      ref={field.ref}
      label={t("editor.number")}
      hint={
        number ? undefined : t("editor.numberHint", { number: defaultNumber })
      }
      autoCapitalize="characters"
      autoCorrect={false}
      value={number}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  )
}
