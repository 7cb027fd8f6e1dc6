import ActionFooter from "components/ActionFooter/ActionFooter"
import Column from "components/Column/Column"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import SuccessView from "components/SuccessView/SuccessView"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import { joinDetails } from "utils/text"

export default function ImportedVendors({
  report,
}: {
  report: Schemas["VendorImportReport"]
}) {
  const { t } = useTranslation(["coordinator", "common"])
  const navigation = useRootNavigation()
  const invite = useApiWrite("POST /vendors/invites")
  const { createdCount, updatedCount, invitableVendorIds: vendorIds } = report
  const skippedVendors = invite.data?.skippedVendors ?? []

  function handleInvite() {
    invite.mutate(
      { vendorIds },
      {
        onSuccess(result) {
          if (result.invitedCount > 0) {
            showToast({
              message: t("vendorImport.invited", {
                count: result.invitedCount,
              }),
              tone: "success",
            })
          }
          if (result.skippedVendors.length === 0) navigation.goBack()
        },
      }
    )
  }

  const footer =
    vendorIds.length > 0 && skippedVendors.length === 0 ? (
      <ActionFooter
        isOnlineOnly
        note={t("vendorImport.inviteNote")}
        secondary={{
          label: t("vendorImport.skip"),
          onPress: navigation.goBack,
          isEnabledOffline: true,
        }}
        primary={{
          label: t("vendorImport.invite", { count: vendorIds.length }),
          isIrreversible: true,
          onPress: handleInvite,
          isLoading: invite.isPending,
        }}
      />
    ) : (
      <ActionFooter
        primary={{
          label: t("common:actions.done"),
          onPress: navigation.goBack,
        }}
      />
    )

  return (
    <Screen header={<Header title={t("vendors.import")} />} footer={footer}>
      {skippedVendors.length > 0 ? (
        <Column>
          <Notice
            isAlert
            tone="warning"
            title={t("vendorImport.skippedTitle", {
              count: skippedVendors.length,
            })}
            message={t("vendorImport.skippedMessage")}
          />
          {skippedVendors.map(({ id, name, dispatchEmail }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={dispatchEmail}
              onPress={() =>
                navigation.navigate("VendorDetail", { vendorId: id })
              }
            />
          ))}
        </Column>
      ) : (
        <SuccessView
          illustration="team"
          title={t("vendorImport.doneTitle")}
          message={joinDetails([
            createdCount > 0 &&
              t("vendorImport.added", { count: createdCount }),
            updatedCount > 0 &&
              t("vendorImport.updated", { count: updatedCount }),
          ])}
        />
      )}
    </Screen>
  )
}
