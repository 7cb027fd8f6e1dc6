import AppText from "components/AppText/AppText"
import type { FormFieldProps } from "components/FormTextField/types"
import PdfPicker from "components/PdfPicker/PdfPicker"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import Section from "components/Section/Section"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { FormCertificates } from "services/api/uploads"

/** The server accepts three files, and one is reserved for the PDF. */
const MAX_PHOTO_COUNT = 2

/** The value of the field `name` is a `FormCertificates`. */
export default function CertificatePicker<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation("maintenance")
  const { field } = useController({ control, name })
  const certificates: FormCertificates = field.value

  return (
    <Section title={t("certificates.title")} gap="sm">
      <AppText variant="caption" color="secondary">
        {t("certificates.hint")}
      </AppText>
      <PhotoPicker
        photos={certificates.photos}
        onChange={(photos) => field.onChange({ ...certificates, photos })}
        maxCount={MAX_PHOTO_COUNT}
      />
      <PdfPicker
        label={t("certificates.attachPdf")}
        failureMessage={t("certificates.pdfFailed")}
        pdf={certificates.pdf}
        onChange={(pdf) => field.onChange({ ...certificates, pdf })}
      />
    </Section>
  )
}
