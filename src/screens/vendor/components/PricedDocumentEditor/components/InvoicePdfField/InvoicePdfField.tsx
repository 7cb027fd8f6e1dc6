import PdfPicker from "components/PdfPicker/PdfPicker"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { PricedDocumentForm } from "../../pricedDocumentForm"

type Props = { control: PricedDocumentForm["control"] }

export default function InvoicePdfField({ control }: Props) {
  const { t } = useTranslation("pricing")
  const { field } = useController({ control, name: "invoice.pdf" })

  return (
    <PdfPicker
      label={t("editor.attachPdf")}
      failureMessage={t("editor.pdfFailed")}
      pdf={field.value ?? null}
      onChange={field.onChange}
    />
  )
}
