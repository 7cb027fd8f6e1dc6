import Notice from "components/Notice/Notice"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useOwnVendor } from "screens/vendor/hooks/useOwnVendor"
import { joinDetails } from "utils/text"
import { describeAbsence, describeInsurance } from "utils/vendorAvailability"
import styles from "./styles"

/** Shows why the vendor gets fewer new jobs, if it does. */
export default function AvailabilityNotice() {
  const { t } = useTranslation("vendor")
  const { navigate } = useRootNavigation()
  const { data: vendor } = useOwnVendor()
  if (!vendor) return null

  const insurance = describeInsurance(vendor)
  const title = joinDetails([
    describeAbsence(vendor),
    !vendor.acceptsEmergencies && t("availability.noEmergencies"),
    insurance?.isWarning && insurance.text,
  ])
  if (!title) return null
  return (
    <View style={styles.container}>
      <Notice
        title={title}
        action={{
          label: t("availability.review"),
          onPress: () => navigate("Availability"),
        }}
      />
    </View>
  )
}
