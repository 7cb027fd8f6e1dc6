import { zodResolver } from "@hookform/resolvers/zod"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import { useEdit } from "hooks/useEdit"
import type { ScreenProps } from "navigation/types"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { useRuntime } from "services/runtime/useRuntime"
import type { CurrentUser } from "services/session/Session"
import { useCurrentUser } from "services/session/useCurrentUser"
import { getNextFieldProps } from "utils/formFocus"
import { createTextSchema, phoneSchema } from "utils/validation"
import { z } from "zod/v3"

const schema = z.object({
  name: createTextSchema({ max: 120 }),
  phone: phoneSchema,
})

function getValues({ name, phone }: CurrentUser) {
  return { name, phone }
}

export default function ProfileScreen({ route }: ScreenProps<"Profile">) {
  const { t } = useTranslation("account")
  const user = useCurrentUser()
  const { session } = useRuntime()
  const updateProfile = useApiWrite("PATCH /me", {
    onSuccess: (updatedUser) => session.updateUser(updatedUser),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getValues(user),
  })
  const saveEdit = useEdit({
    form,
    record: user,
    getValues,
    mutation: updateProfile,
  })

  return (
    <FormScreen
      title={t("profile.title")}
      subtitle={user.email}
      form={form}
      onSave={saveEdit}
      isSaving={updateProfile.isPending}
      successMessage={t("profile.saved")}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("profile.name")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextFieldProps(form, "phone")}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t("profile.phone")}
        hint={t("profile.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
        autoFocus={route.params?.isPhoneFocused}
      />
    </FormScreen>
  )
}
