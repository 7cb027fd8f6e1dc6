import AppText from "components/AppText/AppText"
import IconText from "components/IconText/IconText"
import QueuedItemActions from "components/QueuedItemActions/QueuedItemActions"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import type { QueuedMessage } from "services/outbox/types"
import { useRuntime } from "services/runtime/useRuntime"
import { moveMessageToDraft } from "../../messageDraft"
import Bubble from "../Bubble/Bubble"

type Props = { message: QueuedMessage }

export default function QueuedBubble({ message }: Props) {
  const { t } = useTranslation("messaging")
  const runtime = useRuntime()
  const { text, photos, refusalReason } = message

  return (
    <Bubble isOwn text={text} photo={photos[0] ?? null}>
      {refusalReason === null ? (
        <IconText icon={Clock} text={t("pending")} />
      ) : (
        <>
          <AppText variant="captionStrong" color="accent" align="right">
            {t("notSent", { reason: refusalReason })}
          </AppText>
          <QueuedItemActions
            item={message}
            onEdit={() => moveMessageToDraft(runtime, message)}
          />
        </>
      )}
    </Bubble>
  )
}
