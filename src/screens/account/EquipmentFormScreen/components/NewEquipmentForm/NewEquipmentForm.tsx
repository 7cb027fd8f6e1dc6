import FormScreen from "components/FormScreen/FormScreen"
import { useTranslation } from "react-i18next"
import { useCreateEquipment } from "services/api/equipment"
import { useEquipmentForm } from "../../useEquipmentForm"
import EquipmentFields from "../EquipmentFields/EquipmentFields"

type Props = { locationId: string; locationName?: string }

export default function NewEquipmentForm({ locationId, locationName }: Props) {
  const { t } = useTranslation("account")
  const createEquipment = useCreateEquipment()
  const form = useEquipmentForm()
  return (
    <FormScreen
      title={t("equipment.newTitle")}
      subtitle={locationName}
      form={form}
      onSave={(values, callbacks) =>
        createEquipment.mutate({ ...values, locationId }, callbacks)
      }
      isSaving={createEquipment.isPending}
      successMessage={t("equipment.added")}
    >
      <EquipmentFields form={form} />
    </FormScreen>
  )
}
