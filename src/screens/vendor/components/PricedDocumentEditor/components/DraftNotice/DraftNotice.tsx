import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Notice from "components/Notice/Notice"
import { useConfirmation } from "hooks/useConfirmation"
import FileClock from "lucide-react-native/icons/file-clock"
import { useTranslation } from "react-i18next"

type Props = { onDiscard: () => void }

export default function DraftNotice({ onDiscard }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const confirmation = useConfirmation(onDiscard)

  return (
    <>
      <Notice
        tone="neutral"
        icon={FileClock}
        title={t("editor.draft.title")}
        action={{
          label: t("editor.draft.discard"),
          color: "accent",
          onPress: confirmation.open,
        }}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={t("editor.draft.discardTitle")}
        message={t("editor.draft.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        cancelLabel={t("common:discard.cancel")}
      />
    </>
  )
}
