import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import QueuedItemActions from "components/QueuedItemActions/QueuedItemActions"
import Row from "components/Row/Row"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useIsOnline } from "hooks/useIsOnline"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Clock from "lucide-react-native/icons/clock"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { QueuedRequest } from "services/outbox/types"
import { useCurrentUser } from "services/session/useCurrentUser"

type Props = { request: QueuedRequest }

export default function QueuedRequestCard({ request }: Props) {
  const { t } = useTranslation("messaging")
  const navigation = useRootNavigation()
  const { callPhone } = useExternalLinks()
  const { supportPhone } = useCurrentUser()
  const isOnline = useIsOnline()
  const { clientId, body, display, refusalReason, delayReason } = request
  const isRejected = refusalReason !== null
  const tone = isRejected ? "accent" : "warning"
  const pendingDetail = delayReason
    ? t("outbox.requestPostponed", { reason: delayReason })
    : t("outbox.requestQueuedDetail")
  // Online, a pending request could be sent while its form is open.
  const isEditable = isRejected || !isOnline

  function handleEdit() {
    navigation.navigate("RequestService", { queuedClientId: clientId })
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isRejected ? CircleAlert : Clock} tone={tone} />
        <Column isFlexible accessible>
          <AppText variant="rowTitle">{display.title}</AppText>
          <AppText variant="label" color={tone}>
            {t(isRejected ? "outbox.requestRejected" : "outbox.requestQueued")}
          </AppText>
          <AppText variant="caption" color="secondary">
            {display.locationName}
          </AppText>
        </Column>
      </Row>
      <AppText variant="bodySmall">{refusalReason ?? pendingDetail}</AppText>
      {body.urgency === "emergency" && supportPhone !== "" && (
        <Button
          isCompact
          icon={Phone}
          label={t("outbox.callCoordinators", { phone: supportPhone })}
          onPress={() => callPhone(supportPhone)}
        />
      )}
      <QueuedItemActions
        item={request}
        onEdit={isEditable ? handleEdit : undefined}
      />
    </Card>
  )
}
