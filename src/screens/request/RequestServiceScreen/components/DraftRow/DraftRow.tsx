import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useConfirmation } from "hooks/useConfirmation"
import { useLocationEquipment } from "hooks/useLocationEquipment"
import PencilLine from "lucide-react-native/icons/pencil-line"
import Trash from "lucide-react-native/icons/trash"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { RequestValues } from "screens/request/requestForm"
import { useCategory } from "services/api/categories"
import type { Location } from "services/api/locations"
import { sizes } from "styles/theme"
import { useRequestDraft } from "../../drafts"

type Props = { draft: RequestValues; location: Location }

export default function DraftRow({ draft, location }: Props) {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const { clearDraft } = useRequestDraft(draft.clientId)
  const category = useCategory(draft.categoryId)
  const equipment = useLocationEquipment(location.id).data?.find(
    ({ id }) => id === draft.equipmentId
  )
  const deletion = useConfirmation(clearDraft)
  const title = equipment?.label ?? category?.name ?? t("title")

  return (
    <>
      <ListRow
        title={title}
        status={t("drafts.status")}
        statusColor="warning"
        subtitle={location.name}
        leading={<IconTile icon={PencilLine} tone="warning" />}
        action={
          <IconButton
            icon={Trash}
            size={sizes.icon}
            color="secondary"
            label={t("drafts.deleteNamed", { title })}
            onPress={deletion.open}
          />
        }
        onPress={() =>
          navigation.replace("RequestService", {
            draftId: draft.clientId,
            orgId: location.orgId,
          })
        }
      />
      <ConfirmSheet
        {...deletion.sheetProps}
        title={t("drafts.deleteQuestion")}
        message={t("drafts.deleteMessage")}
        confirmLabel={t("drafts.delete")}
      />
    </>
  )
}
