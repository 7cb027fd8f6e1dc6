import Notice from "components/Notice/Notice"
import QrCode from "lucide-react-native/icons/qr-code"
import Scan from "lucide-react-native/icons/scan"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDevice } from "services/runtime/useRuntime"
import { colors } from "styles/theme"
import { parseLabel } from "../../parseLabel"
import styles from "./styles"

const FRAME_SIZE = 320

type Props = { isActive: boolean; onLabelScan: (equipmentId: string) => void }

export default function Viewfinder({ isActive, onLabelScan }: Props) {
  const { t } = useTranslation("equipment")
  const { QrScanner } = useDevice()
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false)

  function handleScan(text: string) {
    const equipmentId = parseLabel(text)
    if (equipmentId) onLabelScan(equipmentId)
    else setHasScannedOtherCode(true)
  }

  return (
    <View style={styles.viewfinder}>
      {isActive && <QrScanner onScan={handleScan} />}
      <View style={styles.overlay}>
        {hasScannedOtherCode ? (
          <Notice
            isAlert
            tone="warning"
            title={t("scan.otherCodeTitle")}
            message={t("scan.otherCodeMessage")}
          />
        ) : (
          <Notice
            tone="neutral"
            icon={QrCode}
            message={t("scan.instruction")}
          />
        )}
        <View aria-hidden style={styles.frame}>
          <Scan
            size={FRAME_SIZE}
            strokeWidth={0.3}
            color={colors.textInverse}
          />
        </View>
      </View>
    </View>
  )
}
