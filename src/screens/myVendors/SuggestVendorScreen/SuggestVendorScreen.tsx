import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormEmailField from "components/FormEmailField/FormEmailField"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import GroupsField from "./components/GroupsField/GroupsField"
import { suggestionSchema } from "./schema"

export default function SuggestVendorScreen() {
  const { t } = useTranslation("myVendors")
  const createSuggestion = useApiWrite("POST /vendor-suggestions")
  const form = useForm({
    resolver: zodResolver(suggestionSchema),
    defaultValues: {
      name: "",
      categoryGroups: [],
      phone: "",
      email: "",
      note: "",
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t("suggest.title")}
      form={form}
      onSave={createSuggestion.mutate}
      isSaving={createSuggestion.isPending}
      saveLabel={t("suggest.save")}
      successMessage={t("suggest.saved")}
    >
      <AppText color="secondary">{t("suggest.introduction")}</AppText>
      <FormTextField
        control={control}
        name="name"
        label={t("suggest.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GroupsField control={control} name="categoryGroups" />
      <FormTextField
        control={control}
        name="phone"
        label={t("suggest.phone")}
        hint={t("suggest.phoneHint")}
        inputMode="tel"
      />
      <FormEmailField
        control={control}
        name="email"
        label={t("suggest.email")}
        autoComplete="off"
        textContentType="none"
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t("suggest.note")}
        placeholder={t("suggest.notePlaceholder")}
      />
    </FormScreen>
  )
}
