import { zodResolver } from "@hookform/resolvers/zod"
import CodeField, { codeSchema } from "components/CodeField/CodeField"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import type { ScreenProps } from "navigation/types"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSessionWriteOptions } from "services/api/auth"
import { applyFieldErrors } from "services/api/errors"
import { useApiWrite } from "services/api/useApiWrite"
import { getNextFieldProps } from "utils/formFocus"
import AuthFormScreen from "../components/AuthFormScreen/AuthFormScreen"
import NewAccountFields, {
  newAccountSchema,
} from "../components/NewAccountFields/NewAccountFields"

const schema = newAccountSchema.extend({ code: codeSchema })

export default function JoinByInviteScreen({
  route,
}: ScreenProps<"JoinByInvite">) {
  const { t } = useTranslation("auth")
  const { code = "", email = "" } = route.params ?? {}
  const acceptInvite = useApiWrite(
    "POST /auth/invite",
    useSessionWriteOptions()
  )
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code, name: "", email, password: "" },
  })
  const { discardSheet } = useDiscardGuard(form.formState.isDirty)

  const handleSubmit = form.handleSubmit((values) =>
    acceptInvite.mutate(values, {
      onError: (error) => applyFieldErrors(error, form.setError),
    })
  )

  return (
    <AuthFormScreen
      title={t("join.title")}
      message={t("join.message")}
      submitButton={{
        label: t("join.submit"),
        onPress: handleSubmit,
        isLoading: acceptInvite.isPending,
      }}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t("join.code")}
        {...getNextFieldProps(form, "name")}
      />
      <FormProvider {...form}>
        <NewAccountFields />
      </FormProvider>
      {discardSheet}
    </AuthFormScreen>
  )
}
