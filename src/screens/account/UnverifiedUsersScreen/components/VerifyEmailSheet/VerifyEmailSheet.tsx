import { zodResolver } from "@hookform/resolvers/zod"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import FormEmailField from "components/FormEmailField/FormEmailField"
import type { Disclosure } from "hooks/useDisclosure"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"

type Props = { sheet: Disclosure; user: Schemas["UnverifiedUser"] }

const schema = z.object({ email: createEmailSchema() })

export default function VerifyEmailSheet({ sheet, user }: Props) {
  const { t } = useTranslation("account")
  const verify = useApiWrite("POST /unverified-users/{userId}/verification", {
    params: { path: { userId: user.id } },
    showsErrorInline: true,
    onSuccess() {
      sheet.close()
      showToast({ message: t("email.confirmed"), tone: "success" })
    },
  })
  const form = useForm({
    resolver: zodResolver(schema),
    values: { email: user.email },
  })

  return (
    <ConfirmSheet
      isOnlineOnly
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onDismissed={verify.reset}
      title={t("unverified.verifyTitle")}
      message={t("unverified.verifyMessage", { name: user.name })}
      confirmLabel={t("email.confirm")}
      onConfirm={form.handleSubmit((values) => verify.mutate(values))}
      isLoading={verify.isPending}
      error={verify.error}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("invite.email")}
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
      />
    </ConfirmSheet>
  )
}
