import AppText from "components/AppText/AppText"
import Row from "components/Row/Row"
import TabHeader from "components/TabHeader/TabHeader"
import { useIsLargeText } from "hooks/useIsLargeText"
import { usePermission } from "hooks/usePermission"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import EmergencyToggle from "screens/vendor/components/EmergencyToggle/EmergencyToggle"
import { useOwnVendor } from "screens/vendor/hooks/useOwnVendor"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

type Props = { children?: ReactNode }

export default function ScheduleHeader({ children }: Props) {
  const { t } = useTranslation(["schedule", "vendor"])
  const canSetAvailability = usePermission("set_availability")
  const { data: vendor } = useOwnVendor()
  const isLargeText = useIsLargeText()

  return (
    <TabHeader
      title={t("vendor:schedule.title")}
      trailing={
        canSetAvailability &&
        vendor && (
          <Row style={styles.toggle}>
            <AppText
              aria-hidden
              variant={isLargeText ? "footnote" : "label"}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {t("emergencies")}
            </AppText>
            <EmergencyToggle vendor={vendor} />
          </Row>
        )
      }
    >
      {children}
    </TabHeader>
  )
}
