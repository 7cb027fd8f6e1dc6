import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import SuccessView from "components/SuccessView/SuccessView"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { joinDetails } from "utils/text"

type Props = { orgName?: string; report: Schemas["ImportReport"] }

export default function ImportedLocations({ orgName, report }: Props) {
  const { t } = useTranslation(["account", "common"])
  const navigation = useRootNavigation()
  const { createdCount, updatedCount } = report

  return (
    <Screen
      header={<Header title={t("locationImport.title")} subtitle={orgName} />}
      footer={
        <ActionFooter
          primary={{
            label: t("common:actions.done"),
            onPress: navigation.goBack,
          }}
        />
      }
    >
      <SuccessView
        illustration="kitchen"
        title={t("locationImport.doneTitle")}
        message={joinDetails([
          createdCount > 0 &&
            t("locationImport.added", { count: createdCount }),
          updatedCount > 0 &&
            t("locationImport.updated", { count: updatedCount }),
        ])}
      />
    </Screen>
  )
}
