import Button from "components/Button/Button"
import Notice from "components/Notice/Notice"
import BellRing from "lucide-react-native/icons/bell-ring"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useDevice } from "services/runtime/useRuntime"

type PushStatus = "loading" | "unavailable" | "unknown" | "granted" | "denied"

export default function PushPermission() {
  const { t } = useTranslation("notifications")
  const { push, permissions } = useDevice()
  const [status, setStatus] = useState<PushStatus>("loading")

  useEffect(() => {
    push
      .getToken()
      .then((token) => setStatus(token ? "unknown" : "unavailable"))
  }, [push])

  async function handleAllow() {
    const isGranted = await permissions.requestPermission("notifications")
    setStatus(isGranted ? "granted" : "denied")
  }

  switch (status) {
    case "loading":
      return null
    case "unavailable":
      return <Notice tone="neutral" message={t("push.unavailable")} />
    case "unknown":
      return (
        <Button
          variant="secondary"
          icon={BellRing}
          label={t("push.allow")}
          onPress={handleAllow}
        />
      )
    case "granted":
      return <Notice isAlert tone="success" message={t("push.granted")} />
    case "denied":
      return (
        <Notice
          isAlert
          tone="warning"
          title={t("push.deniedTitle")}
          message={t("push.deniedMessage")}
          action={{
            label: t("push.openSettings"),
            onPress: () => permissions.openSettings(),
          }}
        />
      )
  }
}
