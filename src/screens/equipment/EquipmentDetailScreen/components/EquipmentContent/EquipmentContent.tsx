import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import EquipmentFacts from "components/EquipmentFacts/EquipmentFacts"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { useIsOnline } from "hooks/useIsOnline"
import { usePermission } from "hooks/usePermission"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type Equipment, useUpdateEquipment } from "services/api/equipment"
import { useShareEquipmentLabel } from "services/api/equipmentLabels"
import { useLocation } from "services/api/locations"
import { useApiQuery } from "services/api/useApiQuery"
import { formatShortMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import HistoryList from "../HistoryList/HistoryList"
import EquipmentMenu from "../EquipmentMenu/EquipmentMenu"
import EquipmentNotice from "../EquipmentNotice/EquipmentNotice"
import EquipmentStats from "../EquipmentStats/EquipmentStats"

type Props = { equipment: Equipment; onRefresh: () => unknown }

export default function EquipmentContent({ equipment, onRefresh }: Props) {
  const { t } = useTranslation(["equipment", "restaurant"])
  const navigation = useRootNavigation()
  const canManage = usePermission("manage_equipment")
  const isOnline = useIsOnline()
  const coordinatorCaption = useCoordinatorCaption(equipment.locationId)
  const location = useLocation(equipment.locationId).data
  const history = useApiQuery("/equipment/{equipmentId}/history", {
    params: { path: { equipmentId: equipment.id } },
  })
  const updateEquipment = useUpdateEquipment(equipment.id)
  const shareLabel = useShareEquipmentLabel()
  const hasJobs = Boolean(history.data?.jobCount)

  const printAction = {
    label: t("labels.printOne"),
    isDisabled: !isOnline || shareLabel.isPending,
    onPress: () => shareLabel.mutate(equipment),
  }

  function renderFooter() {
    if (location?.isArchived) return null
    if (!equipment.isArchived) {
      return (
        <ActionFooter
          primary={{
            label: t("restaurant:requestService"),
            onPress: () =>
              navigation.navigate("RequestService", {
                equipmentId: equipment.id,
              }),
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
          title={equipment.label}
          subtitle={joinDetails([
            coordinatorCaption ?? location?.name,
            equipment.area,
          ])}
          trailing={
            canManage && (
              <EquipmentMenu equipment={equipment} hasJobs={hasJobs} />
            )
          }
        />
      }
      footer={renderFooter()}
      onRefresh={() => Promise.all([onRefresh(), history.refetch()])}
    >
      <EquipmentStats equipment={equipment} history={history.data} />
      <EquipmentNotice equipment={equipment} history={history.data} />
      <EquipmentFacts equipment={equipment} timeZone={location?.timezone}>
        {equipment.replacementCost && history.data && (
          <KeyValueRow
            label={t("facts.replacementCost")}
            value={formatShortMoney(
              equipment.replacementCost,
              history.data.currency
            )}
          />
        )}
      </EquipmentFacts>
      <Section
        title={t("history.title")}
        action={equipment.isArchived ? undefined : printAction}
      >
        <QueryView
          isCompact
          query={history}
          skeleton={<SkeletonRows count={3} />}
        >
          {(data) => <HistoryList equipment={equipment} history={data} />}
        </QueryView>
      </Section>
    </Screen>
  )
}
