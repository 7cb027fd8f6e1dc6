import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import { useTranslation } from "react-i18next"
import { useEquipment, useUpdateEquipment } from "services/api/equipment"
import { useEquipmentForm } from "../../useEquipmentForm"
import EquipmentFields from "../EquipmentFields/EquipmentFields"

type Props = { equipmentId: string; locationName?: string }

export default function ExistingEquipmentForm({
  equipmentId,
  locationName,
}: Props) {
  const { t } = useTranslation("account")
  const equipment = useEquipment(equipmentId)
  const updateEquipment = useUpdateEquipment(equipmentId)
  const form = useEquipmentForm(equipment.data)

  if (!equipment.data) {
    return <FormFallbackScreen title={t("equipment.edit")} query={equipment} />
  }
  return (
    <FormScreen
      title={t("equipment.edit")}
      subtitle={locationName}
      form={form}
      onSave={updateEquipment.mutate}
      isSaving={updateEquipment.isPending}
      successMessage={t("equipment.saved")}
    >
      <EquipmentFields form={form} />
    </FormScreen>
  )
}
