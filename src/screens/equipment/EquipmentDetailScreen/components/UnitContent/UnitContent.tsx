import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import UnitFacts from "components/UnitFacts/UnitFacts"
import { useCanManageLocation } from "hooks/useCanManageLocation"
import { useIsOnline } from "hooks/useIsOnline"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type Equipment, useUpdateEquipment } from "services/api/equipment"
import { useShareUnitLabel } from "services/api/equipmentFiles"
import { useEquipmentHistory } from "services/api/equipmentReports"
import { useLocation } from "services/api/locations"
import { formatShortMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import HistoryList from "../HistoryList/HistoryList"
import UnitMenu from "../UnitMenu/UnitMenu"
import UnitNotice from "../UnitNotice/UnitNotice"
import UnitStats from "../UnitStats/UnitStats"

type Props = { unit: Equipment; onRefresh: () => unknown }

export default function UnitContent({ unit, onRefresh }: Props) {
  const { t } = useTranslation(["equipment", "restaurant"])
  const navigation = useRootNavigation()
  const canManage = useCanManageLocation()
  const isOnline = useIsOnline()
  const location = useLocation(unit.locationId).data
  const history = useEquipmentHistory(unit.id)
  const updateEquipment = useUpdateEquipment(unit.id)
  const shareLabel = useShareUnitLabel()

  const printAction = {
    label: t("labels.printOne"),
    isDisabled: !isOnline || shareLabel.isPending,
    onPress: () => shareLabel.mutate(unit),
  }

  function renderFooter() {
    if (!unit.isArchived) {
      return (
        <ActionFooter
          primary={{
            label: t("restaurant:requestService"),
            onPress: () =>
              navigation.navigate("RequestService", { equipmentId: unit.id }),
          }}
        />
      )
    }
    return (
      canManage && (
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("detail.restore"),
            isLoading: updateEquipment.isPending,
            onPress: () => updateEquipment.mutate({ isArchived: false }),
          }}
        />
      )
    )
  }

  return (
    <Screen
      header={
        <Header
          title={unit.label}
          subtitle={joinDetails([location?.name, unit.area])}
          trailing={canManage && <UnitMenu unit={unit} />}
        />
      }
      footer={renderFooter()}
      onRefresh={() => Promise.all([onRefresh(), history.refetch()])}
    >
      <UnitStats unit={unit} history={history.data} />
      <UnitNotice unit={unit} history={history.data} />
      <UnitFacts unit={unit} timeZone={location?.timezone}>
        {unit.replacementCost && history.data && (
          <KeyValueRow
            label={t("facts.replacementCost")}
            value={formatShortMoney(
              unit.replacementCost,
              history.data.currency
            )}
          />
        )}
      </UnitFacts>
      <Section
        title={t("history.title")}
        action={unit.isArchived ? undefined : printAction}
      >
        <QueryView
          isCompact
          query={history}
          skeleton={<SkeletonRows count={3} />}
        >
          {(data) => <HistoryList unit={unit} history={data} />}
        </QueryView>
      </Section>
    </Screen>
  )
}
