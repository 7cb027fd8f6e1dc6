import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useApiQuery } from "services/api/useApiQuery"
import LedgerAccountsForm from "./components/LedgerAccountsForm/LedgerAccountsForm"

export default function LedgerAccountsScreen({
  route: { params },
}: ScreenProps<"LedgerAccounts">) {
  const { t } = useTranslation("invoiceExport")
  const accounts = useApiQuery("/organisation/ledger-accounts")
  const categories = useCategories()

  if (!accounts.data || !categories.data) {
    return (
      <FormFallbackScreen
        title={t(`accounts.title.${params.layout}`)}
        query={accounts.data ? categories : accounts}
      />
    )
  }
  return <LedgerAccountsForm {...params} accounts={accounts.data} />
}
