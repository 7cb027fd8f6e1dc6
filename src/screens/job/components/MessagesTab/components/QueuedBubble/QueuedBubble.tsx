import AppText from "components/AppText/AppText"
import IconText from "components/IconText/IconText"
import QueuedItemActions from "components/QueuedItemActions/QueuedItemActions"
import Row from "components/Row/Row"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import type { QueuedMessage } from "services/outbox/types"
import { useRuntime } from "services/runtime/useRuntime"
import { describeTransfer } from "services/transfers/describeTransfer"
import { useTransfer } from "services/transfers/useTransfer"
import { moveMessageToDraft } from "../../messageDraft"
import Bubble from "../Bubble/Bubble"

type Props = {
  message: QueuedMessage
  /** The job's current vendor. */
  vendor: JobDetail["vendor"]
}

export default function QueuedBubble({ message, vendor }: Props) {
  const { t } = useTranslation("messaging")
  const runtime = useRuntime()
  const { clientId, text, photos, refusalReason, delayReason } = message
  const transfer = useTransfer(clientId)
  const isRejected = refusalReason !== null
  const hasNewVendor = vendor && vendor.id !== message.expectedValues?.vendorId

  function handleRetry() {
    const expectedValues = { vendorId: vendor?.id ?? null }
    runtime.outbox.retryItem(clientId, { expectedValues })
  }

  function renderStatus() {
    if (isRejected || delayReason) {
      return (
        <AppText
          variant="captionStrong"
          color={isRejected ? "accent" : "warning"}
          align="right"
        >
          {isRejected
            ? t("notSent", { reason: refusalReason })
            : t("postponed")}
        </AppText>
      )
    }
    return (
      <Row isWrapping justify="flex-end">
        {transfer && (
          <AppText variant="captionStrong">
            {describeTransfer(transfer)}
          </AppText>
        )}
        <IconText icon={Clock} text={t("pending")} />
      </Row>
    )
  }

  return (
    <Bubble isOwn text={text} photo={photos[0] ?? null}>
      {renderStatus()}
      <QueuedItemActions
        item={message}
        justify="flex-end"
        onEdit={
          isRejected ? () => moveMessageToDraft(runtime, message) : undefined
        }
        retry={{
          label: hasNewVendor
            ? t("sendToVendor", { vendor: vendor.name })
            : undefined,
          onPress: handleRetry,
        }}
      />
    </Bubble>
  )
}
