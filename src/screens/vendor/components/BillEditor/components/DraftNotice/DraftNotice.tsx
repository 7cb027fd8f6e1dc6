import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import Notice from "components/Notice/Notice"
import { useDisclosure } from "hooks/useDisclosure"
import FileClock from "lucide-react-native/icons/file-clock"
import { useState } from "react"
import { useTranslation } from "react-i18next"

type Props = { onDiscard: () => void }

export default function DraftNotice({ onDiscard }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const sheet = useDisclosure()
  const [isConfirmed, setIsConfirmed] = useState(false)

  return (
    <>
      <Notice
        tone="neutral"
        icon={FileClock}
        title={t("editor.draft.title")}
        action={{
          label: t("editor.draft.discard"),
          color: "accent",
          onPress: sheet.open,
        }}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen && !isConfirmed}
        onClose={sheet.close}
        onDismissed={isConfirmed ? onDiscard : undefined}
        title={t("editor.draft.discardTitle")}
        message={t("editor.draft.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        cancelLabel={t("common:discard.cancel")}
        onConfirm={() => setIsConfirmed(true)}
      />
    </>
  )
}
