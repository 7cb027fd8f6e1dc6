import FormChipField from "components/FormChipField/FormChipField"
import FormTextField from "components/FormTextField/FormTextField"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import Section from "components/Section/Section"
import TextButton from "components/TextButton/TextButton"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { Controller, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { formatGuarantee } from "utils/quotes"
import type { PricedDocumentForm } from "../../pricedDocumentForm"

const GUARANTEE_DAYS = [0, 30, 60, 90, 180, 365, 730]

type Props = {
  control: PricedDocumentForm["control"]
  isInitiallyOpen: boolean
}

/** A quote's optional fields. They stay behind one button until one has a value. */
export default function EvidenceFields({ control, isInitiallyOpen }: Props) {
  const { t } = useTranslation("quotes")
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)
  const {
    diagnosis,
    photos = [],
    guaranteeDays = 0,
  } = useWatch({ control, name: "evidence" }) ?? {}
  if (!isOpen && (diagnosis || photos.length > 0 || guaranteeDays > 0))
    setIsOpen(true)

  if (!isOpen) {
    return (
      <TextButton
        icon={Plus}
        label={t("editor.addEvidence")}
        onPress={() => setIsOpen(true)}
      />
    )
  }
  return (
    <>
      <Section title={t("editor.findings")} gap="md">
        <FormTextField
          multiline
          control={control}
          name="evidence.diagnosis"
          label={t("editor.diagnosis")}
          placeholder={t("editor.diagnosisPlaceholder")}
        />
        <Controller
          control={control}
          name="evidence.photos"
          render={({ field }) => (
            <PhotoPicker photos={photos} onChange={field.onChange} />
          )}
        />
      </Section>
      <Section title={t("editor.guarantee")} gap="sm">
        <FormChipField
          control={control}
          name="evidence.guaranteeDays"
          label={t("editor.guarantee")}
          // A quote from another API client can have any number of days.
          options={[...new Set([...GUARANTEE_DAYS, guaranteeDays])].map(
            (days) => ({
              value: days,
              label: days > 0 ? formatGuarantee(days) : t("editor.noGuarantee"),
            })
          )}
        />
      </Section>
    </>
  )
}
