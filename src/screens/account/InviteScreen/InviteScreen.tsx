import { zodResolver } from "@hookform/resolvers/zod"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen, {
  type SaveCallbacks,
} from "components/FormScreen/FormScreen"
import InviteCodeSheet from "components/InviteCodeSheet/InviteCodeSheet"
import { useItemSheet } from "hooks/useItemSheet"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import type { SentInvite } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { useCurrentUser } from "services/session/useCurrentUser"
import { createEmailSchema } from "utils/validation"
import { z } from "zod/v3"
import AccessFields from "../components/AccessFields/AccessFields"
import {
  accessSchema,
  getAccessValues,
  getRoleAndLevel,
} from "../components/AccessFields/accessForm"

const schema = z.object({ email: createEmailSchema() }).and(accessSchema)

export default function InviteScreen() {
  const { t } = useTranslation("account")
  const { locationIds, companyName } = useCurrentUser()
  const locations = useLocations({ includeArchived: true })
  const createInvite = useApiWrite("POST /invites")
  const codeSheet = useItemSheet<{ invite: SentInvite; onDone: () => void }>()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      email: "",
      ...getAccessValues({
        position: "staff",
        // A manager of several locations picks one instead of clearing the others.
        locationIds: locationIds && locationIds.length > 1 ? [] : locationIds,
        spendingLimit: null,
      }),
    },
  })

  function handleSave(
    { position, ...fields }: z.output<typeof schema>,
    { onSuccess, onError }: SaveCallbacks
  ) {
    createInvite.mutate(
      { ...fields, ...getRoleAndLevel(position) },
      {
        onSuccess: (invite) => codeSheet.open({ invite, onDone: onSuccess }),
        onError,
      }
    )
  }

  if (!locations.data) {
    return <FormFallbackScreen title={t("team.invite")} query={locations} />
  }
  return (
    <FormScreen
      title={t("team.invite")}
      subtitle={companyName ?? undefined}
      form={form}
      onSave={handleSave}
      isSaving={createInvite.isPending}
      isSaveDisabled={createInvite.isSuccess}
      saveLabel={t("invite.send")}
      successMessage={t("invite.sentTitle")}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("invite.email")}
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <AccessFields locations={locations.data} />
      </FormProvider>
      {codeSheet.item && (
        <InviteCodeSheet
          {...codeSheet.sheetProps}
          invite={codeSheet.item.invite}
          onDismissed={codeSheet.item.onDone}
        />
      )}
    </FormScreen>
  )
}
