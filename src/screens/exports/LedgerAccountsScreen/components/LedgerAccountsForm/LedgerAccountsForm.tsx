import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import Section from "components/Section/Section"
import { useEdit } from "hooks/useEdit"
import { useGroupNames } from "hooks/useGroupNames"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { ProgramLayout } from "services/api/exports"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import {
  ACCOUNT_KEYS_BY_GROUP,
  GROUPS,
  ledgerAccountsSchema,
} from "../../ledgerAccountsForm"

type Props = {
  accounts: Schemas["LedgerAccounts"]
  layout: ProgramLayout
  defaultAccount: string
}

export default function LedgerAccountsForm({
  accounts,
  layout,
  defaultAccount,
}: Props) {
  const { t } = useTranslation("invoiceExport")
  const { getGroupName } = useGroupNames()
  const updateAccounts = useApiWrite("PATCH /organisation/ledger-accounts")
  const form = useForm({
    resolver: zodResolver(ledgerAccountsSchema),
    defaultValues: accounts,
  })
  const saveEdit = useEdit({
    form,
    record: accounts,
    getValues: (record) => record,
    mutation: updateAccounts,
  })
  const generalAccount = useWatch({ control: form.control, name: "general" })
  const fieldProps = { control: form.control, autoCorrect: false }

  return (
    <FormScreen
      title={t(`accounts.title.${layout}`)}
      form={form}
      onSave={saveEdit}
      isSaving={updateAccounts.isPending}
      successMessage={t("accounts.saved")}
    >
      <AppText color="secondary">
        {t(`accounts.introduction.${layout}`)}
      </AppText>
      <FormTextField
        {...fieldProps}
        name="general"
        label={t("accounts.general")}
        placeholder={defaultAccount}
      />
      <FormTextField
        {...fieldProps}
        name="tax"
        label={t("accounts.tax")}
        placeholder={t("accounts.taxPlaceholder")}
        hint={t("accounts.taxHint")}
      />
      <Section title={t("accounts.byService")} gap="md">
        {GROUPS.map((group) => (
          <FormTextField
            {...fieldProps}
            key={group}
            name={ACCOUNT_KEYS_BY_GROUP[group]}
            label={getGroupName(group)}
            placeholder={generalAccount?.trim() || defaultAccount}
          />
        ))}
      </Section>
    </FormScreen>
  )
}
