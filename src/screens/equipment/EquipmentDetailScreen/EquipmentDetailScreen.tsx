import Header from "components/Header/Header"
import QueryFallback from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useEquipment } from "services/api/equipment"
import UnitContent from "./components/UnitContent/UnitContent"

export default function EquipmentDetailScreen({
  route,
}: ScreenProps<"EquipmentDetail">) {
  const { t } = useTranslation("equipment")
  const unit = useEquipment(route.params.equipmentId)

  if (unit.data)
    return (
      <UnitContent
        key={unit.data.id}
        unit={unit.data}
        onRefresh={unit.refetch}
      />
    )
  return (
    <Screen header={<Header title={t("title")} />}>
      <QueryFallback query={unit} skeleton={<SkeletonCards />} />
    </Screen>
  )
}
