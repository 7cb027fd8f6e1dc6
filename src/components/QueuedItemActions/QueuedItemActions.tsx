import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useConfirmation } from "hooks/useConfirmation"
import Pencil from "lucide-react-native/icons/pencil"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import type { QueuedMessage, QueuedRequest } from "services/outbox/types"
import { useRuntime } from "services/runtime/useRuntime"
import styles from "./styles"

type Props = {
  item: QueuedRequest | QueuedMessage
  /** Adds an Edit button. */
  onEdit?: () => void
  /** Replaces the label and action of Retry. */
  retry?: { label?: string; onPress: () => void }
  justify?: "flex-start" | "flex-end"
}

export default function QueuedItemActions({
  item,
  onEdit,
  retry,
  justify,
}: Props) {
  const { t } = useTranslation(["messaging", "common"])
  const { outbox } = useRuntime()
  const confirmation = useConfirmation(() => outbox.deleteItem(item.clientId))

  return (
    <>
      <Row gap="lg" justify={justify} isWrapping style={styles.actions}>
        {onEdit && (
          <TextButton
            icon={Pencil}
            label={t("common:actions.edit")}
            color="primary"
            onPress={onEdit}
          />
        )}
        {item.refusalReason !== null && (
          <TextButton
            icon={RotateCw}
            label={retry?.label ?? t("common:actions.retry")}
            color="primary"
            onPress={retry?.onPress ?? (() => outbox.retryItem(item.clientId))}
          />
        )}
        <TextButton
          icon={Trash}
          label={t("common:actions.delete")}
          onPress={confirmation.open}
        />
      </Row>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={t(`outbox.deleteTitle.${item.kind}`)}
        message={t("outbox.deleteWarning")}
        confirmLabel={t(`outbox.deleteConfirm.${item.kind}`)}
      />
    </>
  )
}
