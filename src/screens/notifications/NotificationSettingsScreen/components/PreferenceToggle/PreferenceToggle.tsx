import Toggle from "components/Toggle/Toggle"
import { useTranslation } from "react-i18next"
import type { NotificationPreference } from "services/api/notifications"
import { useApiWrite } from "services/api/useApiWrite"

type Props = { preference: NotificationPreference; isDisabled: boolean }

export default function PreferenceToggle({ preference, isDisabled }: Props) {
  const { t } = useTranslation("notifications")
  const { mutate, isPending, variables } = useApiWrite(
    "POST /me/notification-settings"
  )
  const topicName = t(`settings.topics.${preference.topic}.title`)
  const channelName = t(`settings.channels.${preference.channel}`)

  return (
    <Toggle
      accessibilityLabel={`${topicName}: ${channelName}`}
      value={(isPending ? variables : preference).isEnabled}
      isDisabled={isDisabled || isPending}
      onChange={(isEnabled) => mutate({ ...preference, isEnabled })}
    />
  )
}
