import { zodResolver } from "@hookform/resolvers/zod"
import ActionFooter from "components/ActionFooter/ActionFooter"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import Header from "components/Header/Header"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { applyFieldErrors } from "services/api/errors"
import { useApiWrite } from "services/api/useApiWrite"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { getNextFieldProps } from "utils/formFocus"
import { currentPasswordSchema } from "utils/passwordSchema"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"

type Props = { onCodeSent: (email: string) => void }

const schema = z.object({
  email: createEmailSchema(),
  password: currentPasswordSchema,
})

export default function EmailChangeForm({ onCodeSent }: Props) {
  const { t } = useTranslation("account")
  const { session } = useRuntime()
  const { email } = useCurrentUser()
  const requestChange = useApiWrite("POST /me/email", {
    onSuccess: (user) => session.updateUser(user),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "", password: "" },
  })
  const { discardSheet } = useDiscardGuard(form.formState.isDirty)

  const handleSubmit = form.handleSubmit((values) =>
    requestChange.mutate(values, {
      onSuccess: () => onCodeSent(values.email),
      onError: (error) => applyFieldErrors(error, form.setError),
    })
  )

  return (
    <Screen
      header={<Header title={t("email.changeTitle")} subtitle={email} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("email.sendCode"),
            onPress: handleSubmit,
            isLoading: requestChange.isPending,
          }}
        />
      }
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("email.new")}
        {...getNextFieldProps(form, "password")}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
      />
      <Notice message={t("email.changeNote")} />
      {discardSheet}
    </Screen>
  )
}
