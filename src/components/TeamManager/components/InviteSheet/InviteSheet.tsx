import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormEmailField from "components/FormEmailField/FormEmailField"
import Sheet from "components/Sheet/Sheet"
import type { Disclosure } from "hooks/useDisclosure"
import { Controller, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { SentInvite, TeamFilters } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"
import VendorLevelField, {
  VENDOR_LEVELS,
} from "../VendorLevelField/VendorLevelField"

type Props = {
  sheet: Disclosure
  /** The team to join. An office user's own vendor needs no `vendorId`. */
  filters: TeamFilters
  /** Called after the sheet is dismissed. */
  onSent: (invite: SentInvite) => void
}

const schema = z.object({
  email: createEmailSchema(),
  vendorLevel: z.enum(VENDOR_LEVELS),
})

export default function InviteSheet({ sheet, filters, onSent }: Props) {
  const { t } = useTranslation("account")
  const createInvite = useApiWrite("POST /invites", { showsErrorInline: true })
  const { role = "vendor", vendorId } = filters
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    // A coordinator usually invites the office, which then invites its technicians.
    defaultValues: {
      email: "",
      vendorLevel: vendorId ? "office" : "technician",
    },
  })

  const handleSend = form.handleSubmit(({ email, vendorLevel }) => {
    const accessLevel = role === "vendor" ? vendorLevel : undefined
    createInvite.mutate(
      { email, role, accessLevel, vendorId },
      { onSuccess: sheet.close }
    )
  })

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
      {role === "vendor" ? (
        <Controller
          control={form.control}
          name="vendorLevel"
          render={({ field }) => (
            <VendorLevelField value={field.value} onChange={field.onChange} />
          )}
        />
      ) : (
        <AppText color="secondary">
          {t("positionDescriptions.coordinator")}
        </AppText>
      )}
    </Sheet>
  )
}
