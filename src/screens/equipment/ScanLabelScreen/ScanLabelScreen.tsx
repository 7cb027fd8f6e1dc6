import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import TextButton from "components/TextButton/TextButton"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useDevice } from "services/runtime/useRuntime"
import Viewfinder from "./components/Viewfinder/Viewfinder"
import { useCameraPermission } from "./useCameraPermission"

export default function ScanLabelScreen({
  navigation,
}: ScreenProps<"ScanLabel">) {
  const { t } = useTranslation(["equipment", "request"])
  const { permissions } = useDevice()
  const { status, requestPermission } = useCameraPermission()

  function handleLabelScan(equipmentId: string) {
    // The scanner keeps calling `onScan` during the screen's exit transition.
    if (navigation.isFocused())
      navigation.replace("RequestService", { equipmentId })
  }

  return (
    <Screen
      isScrollable={status === "denied"}
      header={<Header title={t("scan.title")} />}
      footer={
        <ActionFooter
          secondary={{
            label: t("scan.search"),
            onPress: () => navigation.replace("RequestService"),
          }}
        />
      }
    >
      {status === "denied" ? (
        <EmptyState
          illustration="search"
          title={t("scan.deniedTitle")}
          message={t("scan.deniedMessage")}
          action={{
            label: t("request:photos.openSettings"),
            onPress: permissions.openSettings,
          }}
        >
          <TextButton
            isCentered
            label={t("scan.retry")}
            onPress={requestPermission}
          />
        </EmptyState>
      ) : (
        <Viewfinder
          isActive={status === "granted"}
          onLabelScan={handleLabelScan}
        />
      )}
    </Screen>
  )
}
