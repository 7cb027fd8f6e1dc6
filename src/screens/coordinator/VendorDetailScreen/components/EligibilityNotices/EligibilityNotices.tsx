import Notice from "components/Notice/Notice"
import CalendarOff from "lucide-react-native/icons/calendar-off"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Vendor } from "services/api/vendors"
import { describeAbsence, describeInsurance } from "utils/vendorAvailability"

export default function EligibilityNotices({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  const { navigate } = useRootNavigation()
  const absence = describeAbsence(vendor)
  const insurance = describeInsurance(vendor)

  return (
    <>
      {absence && <Notice icon={CalendarOff} title={absence} />}
      {insurance?.isWarning && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={insurance.text}
          message={t("vendor.insuranceMessage")}
          action={{
            label: t("vendor.updateInsurance"),
            onPress: () => navigate("EditVendor", { vendorId: vendor.id }),
          }}
        />
      )}
    </>
  )
}
