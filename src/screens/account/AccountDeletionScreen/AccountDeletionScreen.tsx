import { zodResolver } from "@hookform/resolvers/zod"
import ActionFooter from "components/ActionFooter/ActionFooter"
import Column from "components/Column/Column"
import FormPasswordField from "components/FormPasswordField/FormPasswordField"
import Header from "components/Header/Header"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { usePermission } from "hooks/usePermission"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Store from "lucide-react-native/icons/store"
import UserRoundX from "lucide-react-native/icons/user-round-x"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { applyFieldErrors } from "services/api/errors"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { currentPasswordSchema } from "utils/passwordSchema"
import { z } from "zod/v3"
import UnsentItemsNotice from "../components/UnsentItemsNotice/UnsentItemsNotice"
import UnpaidInvoicesNotice from "./components/UnpaidInvoicesNotice/UnpaidInvoicesNotice"
import { useAccountDeletion } from "./useAccountDeletion"

const schema = z.object({ password: currentPasswordSchema })

export default function AccountDeletionScreen() {
  const { t } = useTranslation("account")
  const { currency } = useCurrentUser()
  const canCloseOrganisation = usePermission("manage_organisation")
  const preview = useApiQuery("/me/deletion", {
    enabled: canCloseOrganisation,
    staleTime: 0,
  })
  const deleteAccount = useAccountDeletion()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: "" },
  })

  const handleDelete = form.handleSubmit((values) =>
    deleteAccount.mutate(values, {
      onError: (error) => applyFieldErrors(error, form.setError),
    })
  )

  return (
    <Screen
      header={<Header title={t("deletion.title")} />}
      footer={
        <ActionFooter
          isOnlineOnly
          note={t("deletion.warning")}
          primary={{
            label: t("deletion.submit"),
            isIrreversible: true,
            onPress: handleDelete,
            isLoading: deleteAccount.isPending,
            isDisabled: canCloseOrganisation && !preview.data,
          }}
        />
      }
    >
      {canCloseOrganisation && currency !== null && (
        <QueryView
          isCompact
          query={preview}
          skeleton={<SkeletonCards count={1} />}
        >
          {(data) => (
            <UnpaidInvoicesNotice preview={data} currency={currency} />
          )}
        </QueryView>
      )}
      <Column>
        <ListRow
          leading={<IconTile icon={UserRoundX} tone="accent" />}
          title={t("deletion.erasedTitle")}
          subtitle={t("deletion.erasedMessage")}
        />
        <ListRow
          leading={<IconTile icon={ClipboardList} />}
          title={t("deletion.keptTitle")}
          subtitle={t("deletion.keptMessage")}
        />
        {canCloseOrganisation && (
          <ListRow
            leading={<IconTile icon={Store} tone="warning" />}
            title={t("deletion.lastMemberTitle")}
            subtitle={t("deletion.lastMemberMessage")}
          />
        )}
      </Column>
      <UnsentItemsNotice />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("deletion.password")}
      />
    </Screen>
  )
}
