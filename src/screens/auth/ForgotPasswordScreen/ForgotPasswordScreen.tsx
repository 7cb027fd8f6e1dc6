import { zodResolver } from "@hookform/resolvers/zod"
import FormEmailField from "components/FormEmailField/FormEmailField"
import type { ScreenProps } from "navigation/types"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"
import AuthFormScreen from "../components/AuthFormScreen/AuthFormScreen"

const schema = z.object({ email: createEmailSchema() })

export default function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation("auth")
  const requestCode = useApiWrite("POST /auth/reset-code")
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params.email },
  })
  const handleSubmit = form.handleSubmit(({ email }) =>
    requestCode.mutate(
      { email },
      { onSuccess: () => navigation.navigate("ResetPassword", { email }) }
    )
  )

  return (
    <AuthFormScreen
      illustration="inbox"
      title={t("forgotPassword.title")}
      message={t("forgotPassword.message")}
      submitButton={{
        label: t("forgotPassword.submit"),
        onPress: handleSubmit,
        isLoading: requestCode.isPending,
      }}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("fields.email")}
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
    </AuthFormScreen>
  )
}
