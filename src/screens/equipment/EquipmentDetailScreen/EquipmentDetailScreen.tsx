import Header from "components/Header/Header"
import QueryFallback from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useEquipment } from "services/api/equipment"
import EquipmentContent from "./components/EquipmentContent/EquipmentContent"

export default function EquipmentDetailScreen({
  route,
}: ScreenProps<"EquipmentDetail">) {
  const { t } = useTranslation("equipment")
  const equipment = useEquipment(route.params.equipmentId)

  if (equipment.data)
    return (
      <EquipmentContent
        key={equipment.data.id}
        equipment={equipment.data}
        onRefresh={equipment.refetch}
      />
    )
  return (
    <Screen header={<Header title={t("title")} />}>
      <QueryFallback query={equipment} skeleton={<SkeletonCards />} />
    </Screen>
  )
}
