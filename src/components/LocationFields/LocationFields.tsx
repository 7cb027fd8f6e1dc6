import AddressFields from "components/AddressFields/AddressFields"
import type { LocationForm } from "components/AddressFields/useLocationForm"
import FormTextField from "components/FormTextField/FormTextField"
import Section from "components/Section/Section"
import { useTranslation } from "react-i18next"

type Props = { form: LocationForm }

export default function LocationFields({ form }: Props) {
  const { t } = useTranslation("account")
  return (
    <>
      <AddressFields form={form} />
      <Section title={t("location.forVendors")} gap="md">
        <FormTextField
          control={form.control}
          name="phone"
          label={t("location.phone")}
          inputMode="tel"
        />
        <FormTextField
          multiline
          control={form.control}
          name="accessNotes"
          label={t("location.accessNotes")}
          placeholder={t("location.accessNotesPlaceholder")}
          hint={t("location.accessNotesHint")}
        />
      </Section>
    </>
  )
}
