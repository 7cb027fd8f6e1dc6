import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import CodeField, { codeSchema } from "components/CodeField/CodeField"
import Column from "components/Column/Column"
import FormScreen from "components/FormScreen/FormScreen"
import TextButton from "components/TextButton/TextButton"
import { useIsOnline } from "hooks/useIsOnline"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { applyFieldErrors, showErrorToast } from "services/api/errors"
import { useApiWrite } from "services/api/useApiWrite"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { showToast } from "services/toast/toast"
import { z } from "zod/v3"

type Props = { email: string; onChangeAddress: () => void }

const schema = z.object({ code: codeSchema })

export default function EmailCodeForm({ email, onChangeAddress }: Props) {
  const { t } = useTranslation("account")
  const navigation = useRootNavigation()
  const { session } = useRuntime()
  const { isEmailVerified, pendingEmail } = useCurrentUser()
  const isOnline = useIsOnline()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: "" },
  })
  const verify = useApiWrite("POST /me/email/verification", {
    // A toast would repeat the field's error, and cover it at large text sizes.
    showsErrorInline: true,
    onSuccess: (user) => session.updateUser(user),
    onError(error) {
      if (!applyFieldErrors(error, form.setError)) showErrorToast(error)
    },
  })
  const resend = useApiWrite("POST /me/email/code", {
    onSuccess: () => showToast({ message: t("email.resent"), tone: "success" }),
  })
  const cancelChange = useApiWrite("DELETE /me/pending-email", {
    onSuccess: (user) => session.updateUser(user),
  })

  return (
    <FormScreen
      title={t("email.confirmTitle")}
      form={form}
      onSave={verify.mutate}
      isSaving={verify.isPending}
      saveLabel={t("email.confirm")}
      successMessage={t("email.confirmed")}
    >
      <Column gap="xs">
        <AppText color="secondary">{t("email.codeSent")}</AppText>
        <AppText variant="rowTitle">{email}</AppText>
      </Column>
      <CodeField
        control={form.control}
        name="code"
        label={t("email.code")}
        hint={t("email.codeHint")}
      />
      <Column>
        <TextButton
          label={t("email.resend")}
          isDisabled={!isOnline || resend.isPending}
          onPress={() => resend.mutate()}
        />
        <TextButton label={t("email.useAnother")} onPress={onChangeAddress} />
        {isEmailVerified && pendingEmail !== null && (
          <TextButton
            label={t("email.cancelChange")}
            isDisabled={!isOnline || cancelChange.isPending}
            onPress={() =>
              cancelChange.mutate(undefined, {
                onSuccess: () => navigation.goBack(),
              })
            }
          />
        )}
      </Column>
    </FormScreen>
  )
}
