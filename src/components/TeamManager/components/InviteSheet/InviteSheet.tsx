import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormEmailField from "components/FormEmailField/FormEmailField"
import RadioCard from "components/RadioCard/RadioCard"
import Sheet from "components/Sheet/Sheet"
import type { Disclosure } from "hooks/useDisclosure"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { SentInvite } from "services/api/team"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"

/** The selectable roles. The first is the default. */
export type InviteRoles = readonly [Schemas["Role"], ...Schemas["Role"][]]

type Props = {
  sheet: Disclosure
  roles: InviteRoles
  vendorId?: string
  /** Called after the sheet is dismissed. */
  onSent: (invite: SentInvite) => void
}

const schema = z.object({ email: createEmailSchema() })

export default function InviteSheet({ sheet, roles, vendorId, onSent }: Props) {
  const { t } = useTranslation("account")
  const createInvite = useApiWrite("POST /invites", { showsErrorInline: true })
  const [selectedRole, setSelectedRole] = useState(roles[0])
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: "" },
  })

  const handleSend = form.handleSubmit(({ email }) =>
    createInvite.mutate(
      { email, role: selectedRole, vendorId },
      { onSuccess: sheet.close }
    )
  )

  function handleDismissed() {
    if (createInvite.isSuccess) {
      form.reset()
      setSelectedRole(roles[0])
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
      {roles.length === 1 ? (
        <AppText color="secondary">
          {t(`roleDescriptions.${selectedRole}`)}
        </AppText>
      ) : (
        roles.map((role) => (
          <RadioCard
            key={role}
            title={t(`roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))
      )}
    </Sheet>
  )
}
