import { zodResolver } from "@hookform/resolvers/zod"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { getNextFieldProps } from "utils/formFocus"
import { currentPasswordSchema, newPasswordSchema } from "utils/passwordSchema"
import { z } from "zod/v3"

const schema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
})

export default function PasswordScreen() {
  const { t } = useTranslation("account")
  const changePassword = useApiWrite("POST /me/password")
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: "", newPassword: "" },
  })

  return (
    <FormScreen
      title={t("password.title")}
      form={form}
      onSave={changePassword.mutate}
      isSaving={changePassword.isPending}
      successMessage={t("password.saved")}
    >
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t("password.current")}
        {...getNextFieldProps(form, "newPassword")}
      />
      <FormPasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t("password.new")}
      />
      <Notice message={t("password.otherDevices")} />
    </FormScreen>
  )
}
