import { zodResolver } from "@hookform/resolvers/zod"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import TextButton from "components/TextButton/TextButton"
import type { ScreenProps } from "navigation/types"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSessionWriteOptions } from "services/api/auth"
import { useApiWrite } from "services/api/useApiWrite"
import { getNextFieldProps } from "utils/formFocus"
import { currentPasswordSchema } from "utils/passwordSchema"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"
import AuthFormScreen from "../components/AuthFormScreen/AuthFormScreen"
import SavedReportsNotice from "../components/SavedReportsNotice/SavedReportsNotice"

const schema = z.object({
  email: createEmailSchema(),
  password: currentPasswordSchema,
})

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation("auth")
  const signIn = useApiWrite("POST /auth/signin", useSessionWriteOptions())
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "", password: "" },
  })
  const handleSubmit = form.handleSubmit((values) => signIn.mutate(values))

  return (
    <AuthFormScreen
      illustration="kitchen"
      title={t("signIn.title")}
      message={t("signIn.message")}
      submitButton={{
        label: t("signIn.submit"),
        onPress: handleSubmit,
        isLoading: signIn.isPending,
      }}
    >
      <SavedReportsNotice />
      <FormEmailField
        control={form.control}
        name="email"
        label={t("fields.email")}
        {...getNextFieldProps(form, "password")}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("fields.password")}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      <TextButton
        label={t("signIn.forgotPassword")}
        onPress={() =>
          navigation.navigate("ForgotPassword", {
            email: form.getValues("email"),
          })
        }
      />
    </AuthFormScreen>
  )
}
