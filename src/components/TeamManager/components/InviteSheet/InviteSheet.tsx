import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormEmailField from "components/FormEmailField/FormEmailField"
import Sheet from "components/Sheet/Sheet"
import type { Disclosure } from "hooks/useDisclosure"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { SentInvite } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"

type Props = {
  sheet: Disclosure
  /** Without it, the invite is for a coordinator. */
  vendorId?: string
  /** Called after the sheet is dismissed. */
  onSent: (invite: SentInvite) => void
}

const schema = z.object({ email: createEmailSchema() })

export default function InviteSheet({ sheet, vendorId, onSent }: Props) {
  const { t } = useTranslation("account")
  const createInvite = useApiWrite("POST /invites", { showsErrorInline: true })
  const role = vendorId ? "vendor" : "coordinator"
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "" },
  })

  const handleSend = form.handleSubmit(({ email }) =>
    createInvite.mutate({ email, role, vendorId }, { onSuccess: sheet.close })
  )

  function handleDismissed() {
    if (createInvite.isSuccess) {
      form.reset()
      onSent(createInvite.data)
    }
    createInvite.reset()
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onDismissed={handleDismissed}
      title={t("team.invite")}
      error={createInvite.error}
      isOnlineOnly
      primary={{
        label: t("invite.send"),
        onPress: handleSend,
        isLoading: createInvite.isPending,
      }}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("invite.email")}
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
      />
      <AppText color="secondary">{t(`roleDescriptions.${role}`)}</AppText>
    </Sheet>
  )
}
