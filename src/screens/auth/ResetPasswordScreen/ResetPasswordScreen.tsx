import { zodResolver } from "@hookform/resolvers/zod"
import CodeField, { codeSchema } from "components/CodeField/CodeField"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import TextButton from "components/TextButton/TextButton"
import { useIsOnline } from "hooks/useIsOnline"
import type { ScreenProps } from "navigation/types"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSessionWriteOptions } from "services/api/auth"
import { applyFieldErrors } from "services/api/errors"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import { getNextFieldProps } from "utils/formFocus"
import { newPasswordSchema } from "utils/passwordSchema"
import { z } from "zod/v3"
import AuthFormScreen from "../components/AuthFormScreen/AuthFormScreen"

const schema = z.object({ code: codeSchema, password: newPasswordSchema })

export default function ResetPasswordScreen({
  route,
}: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation("auth")
  const { email } = route.params
  const isOnline = useIsOnline()
  const resetPassword = useApiWrite(
    "POST /auth/password-reset",
    useSessionWriteOptions()
  )
  const requestCode = useApiWrite("POST /auth/reset-code")
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: "", password: "" },
  })

  const handleSubmit = form.handleSubmit((values) =>
    resetPassword.mutate(
      { email, ...values },
      { onError: (error) => applyFieldErrors(error, form.setError) }
    )
  )

  function handleResend() {
    requestCode.mutate(
      { email },
      {
        onSuccess: () =>
          showToast({ message: t("resetPassword.resent"), tone: "success" }),
      }
    )
  }

  return (
    <AuthFormScreen
      illustration="sent"
      title={t("resetPassword.title")}
      message={t("resetPassword.message", { email })}
      submitButton={{
        label: t("resetPassword.submit"),
        onPress: handleSubmit,
        isLoading: resetPassword.isPending,
      }}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t("resetPassword.code")}
        {...getNextFieldProps(form, "password")}
      />
      <FormPasswordField
        isNew
        control={form.control}
        name="password"
        label={t("fields.newPassword")}
      />
      <TextButton
        label={t("resetPassword.resend")}
        isDisabled={!isOnline || requestCode.isPending}
        onPress={handleResend}
      />
    </AuthFormScreen>
  )
}
