import Button from "components/Button/Button"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import {
  useEquipment,
  useRemoveEquipment,
  useUpdateEquipment,
} from "services/api/equipment"
import { useEquipmentForm } from "../../useEquipmentForm"
import EquipmentFields from "../EquipmentFields/EquipmentFields"

type Props = { equipmentId: string; locationName?: string }

export default function ExistingEquipmentForm({
  equipmentId,
  locationName,
}: Props) {
  const { t } = useTranslation(["account", "common"])
  const navigation = useRootNavigation()
  const equipment = useEquipment(equipmentId)
  const updateEquipment = useUpdateEquipment(equipmentId)
  const removeEquipment = useRemoveEquipment(equipmentId)
  const removal = useConfirmedMutation(removeEquipment, handleRemoved)
  const form = useEquipmentForm(equipment.data)

  // The screen under this form may show the removed unit too.
  function handleRemoved() {
    const unitRoutes = navigation
      .getState()
      .routes.filter(
        ({ params }) =>
          params &&
          "equipmentId" in params &&
          params.equipmentId === equipmentId
      )
    navigation.pop(unitRoutes.length)
  }

  if (!equipment.data) {
    return <FormFallbackScreen title={t("equipment.edit")} query={equipment} />
  }
  const { label, isArchived } = equipment.data
  return (
    <FormScreen
      title={t("equipment.edit")}
      subtitle={locationName}
      form={form}
      onSave={(values, callbacks) =>
        updateEquipment.mutate({ ...values, isArchived: false }, callbacks)
      }
      isSaving={updateEquipment.isPending}
      saveLabel={isArchived ? t("equipment.restore") : undefined}
      successMessage={t("equipment.saved")}
      isGuarded={!removeEquipment.isSuccess}
    >
      {isArchived && (
        <Notice
          tone="warning"
          title={t("equipment.archivedTitle")}
          message={t("equipment.archivedMessage")}
        />
      )}
      <EquipmentFields form={form} />
      {!isArchived && (
        <Button
          variant="destructive"
          label={t("equipment.remove")}
          onPress={removal.open}
        />
      )}
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("equipment.removeTitle", { label })}
        message={t("equipment.removeMessage")}
        confirmLabel={t("common:actions.remove")}
      />
    </FormScreen>
  )
}
