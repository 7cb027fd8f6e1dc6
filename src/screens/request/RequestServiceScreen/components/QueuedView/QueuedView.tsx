import ActionFooter from "components/ActionFooter/ActionFooter"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import SuccessView from "components/SuccessView/SuccessView"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import Siren from "lucide-react-native/icons/siren"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useQueuedRequests } from "services/outbox/useOutboxItems"
import { useCurrentUser } from "services/session/useCurrentUser"

type Props = { clientId: string }

/** Shows the delivery state of the outbox item `clientId`. */
export default function QueuedView({ clientId }: Props) {
  const { t } = useTranslation(["request", "common", "messaging"])
  const navigation = useRootNavigation()
  const { supportPhone, role } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const item = useQueuedRequests().find(
    (request) => request.clientId === clientId
  )
  const doneButton = {
    label: t("common:actions.done"),
    onPress: navigation.goBack,
  }

  if (!item) {
    return (
      <Screen footer={<ActionFooter primary={doneButton} />}>
        <SuccessView
          illustration="sent"
          title={t("sent.title")}
          message={t("sent.message")}
        />
      </Screen>
    )
  }

  if (item.refusalReason) {
    const editButton = {
      label: t("edit.title"),
      onPress: () =>
        navigation.replace("RequestService", { queuedClientId: clientId }),
    }
    return (
      <Screen
        footer={<ActionFooter primary={editButton} secondary={doneButton} />}
      >
        <SuccessView
          illustration="failed"
          title={t("queued.rejectedTitle")}
          message={item.refusalReason}
        />
      </Screen>
    )
  }

  const offersCall =
    item.body.urgency === "emergency" &&
    supportPhone !== "" &&
    role !== "coordinator"
  const callButton = {
    label: t("queued.call"),
    icon: Phone,
    onPress: () => callPhone(supportPhone),
  }
  return (
    <Screen
      footer={
        offersCall ? (
          <ActionFooter primary={callButton} secondary={doneButton} />
        ) : (
          <ActionFooter primary={doneButton} />
        )
      }
    >
      <SuccessView
        illustration="offline"
        title={t("queued.title")}
        message={
          item.delayReason
            ? t("messaging:outbox.requestPostponed", {
                reason: item.delayReason,
              })
            : t("queued.message")
        }
      >
        {offersCall && (
          <Notice
            tone="accent"
            icon={Siren}
            title={t("queued.emergencyTitle")}
            message={t("queued.emergencyMessage", { phone: supportPhone })}
          />
        )}
      </SuccessView>
    </Screen>
  )
}
