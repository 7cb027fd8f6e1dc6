import Column from "components/Column/Column"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import FormTextField from "components/FormTextField/FormTextField"
import LegalLinks from "components/LegalLinks/LegalLinks"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { getNextFieldProps } from "utils/formFocus"
import { newPasswordSchema } from "utils/passwordSchema"
import { createEmailSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const newAccountSchema = z.object({
  name: createTextSchema({ max: 120 }),
  email: createEmailSchema(),
  password: newPasswordSchema,
})

/** Needs a FormProvider whose form includes `newAccountSchema`. */
export default function NewAccountFields() {
  const { t } = useTranslation("auth")
  const form = useFormContext<z.infer<typeof newAccountSchema>>()
  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="name"
        label={t("fields.name")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextFieldProps(form, "email")}
      />
      <FormEmailField
        control={form.control}
        name="email"
        label={t("fields.email")}
        {...getNextFieldProps(form, "password")}
      />
      <FormPasswordField
        isNew
        control={form.control}
        name="password"
        label={t("fields.password")}
      />
      <LegalLinks />
    </Column>
  )
}
