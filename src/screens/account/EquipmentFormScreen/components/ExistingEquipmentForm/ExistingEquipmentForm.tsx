import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import { useEdit } from "hooks/useEdit"
import { useTranslation } from "react-i18next"
import { useEquipment, useUpdateEquipment } from "services/api/equipment"
import { formatDate } from "utils/dateFormat"
import { getEquipmentValues, useEquipmentForm } from "../../useEquipmentForm"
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
  const photo = equipment.data?.dataPlatePhoto
  const saveEdit = useEdit({
    form,
    record: equipment.data && {
      ...equipment.data,
      dataPlatePhotos: photo ? [photo] : [],
    },
    getValues: getEquipmentValues,
    getValueLabels: ({ categoryName, installedOn, warrantyEndsOn }) => ({
      categoryId: categoryName,
      installedOn: installedOn && formatDate(installedOn),
      warrantyEndsOn: warrantyEndsOn && formatDate(warrantyEndsOn),
    }),
    mutation: updateEquipment,
  })

  if (!equipment.data) {
    return <FormFallbackScreen title={t("equipment.edit")} query={equipment} />
  }
  return (
    <FormScreen
      title={t("equipment.edit")}
      subtitle={locationName}
      form={form}
      onSave={saveEdit}
      isSaving={updateEquipment.isPending}
      successMessage={t("equipment.saved")}
    >
      <EquipmentFields form={form} />
    </FormScreen>
  )
}
