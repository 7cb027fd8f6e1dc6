import ListRow from "components/ListRow/ListRow"
import { usePermission } from "hooks/usePermission"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { ProgramLayout } from "services/api/exports"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { joinDetails } from "utils/text"

type Props = { layout: ProgramLayout; program: Schemas["ProgramSummary"] }

function formatAccounts(
  { general, ...otherAccounts }: Schemas["LedgerAccounts"],
  defaultAccount: string
): string {
  const accounts = [general || defaultAccount, ...Object.values(otherAccounts)]
  return joinDetails([...new Set(accounts)])
}

export default function ProgramDetails({
  layout,
  program: { dateFormat, defaultAccount },
}: Props) {
  const { t } = useTranslation("invoiceExport")
  const navigation = useRootNavigation()
  const canEditAccounts = usePermission("manage_ledger_accounts")
  const accounts = useApiQuery("/organisation/ledger-accounts").data

  function openAccounts() {
    navigation.navigate("LedgerAccounts", { layout, defaultAccount })
  }

  return (
    <>
      <ListRow
        title={t("instructions.title")}
        subtitle={t(`instructions.${layout}`, { dateFormat })}
      />
      <ListRow
        title={t(`accounts.title.${layout}`)}
        subtitle={accounts && formatAccounts(accounts, defaultAccount)}
        onPress={canEditAccounts ? openAccounts : undefined}
      />
    </>
  )
}
