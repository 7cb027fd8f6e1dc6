import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import SuccessView from "components/SuccessView/SuccessView"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useShareLocationLabels } from "services/api/equipmentLabels"
import type { Location } from "services/api/locations"
import type { Schemas } from "services/api/types"
import { joinDetails } from "utils/text"

type Props = { location: Location; report: Schemas["ImportReport"] }

export default function ImportedEquipment({ location, report }: Props) {
  const { t } = useTranslation(["equipment", "common"])
  const navigation = useRootNavigation()
  const shareLabels = useShareLocationLabels()
  const { createdCount, updatedCount } = report

  return (
    <Screen
      header={<Header title={t("import.title")} subtitle={location.name} />}
      footer={
        <ActionFooter
          isOnlineOnly
          note={t("labels.hint")}
          secondary={{
            label: t("common:actions.done"),
            onPress: navigation.goBack,
            isEnabledOffline: true,
          }}
          primary={{
            label: t("labels.printAll"),
            onPress: () => shareLabels.mutate(location),
            isLoading: shareLabels.isPending,
          }}
        />
      }
    >
      <SuccessView
        illustration="kitchen"
        title={t("import.doneTitle")}
        message={joinDetails([
          createdCount > 0 && t("import.added", { count: createdCount }),
          updatedCount > 0 && t("import.updated", { count: updatedCount }),
        ])}
      />
    </Screen>
  )
}
