import Notice from "components/Notice/Notice"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useOwnVendor } from "screens/vendor/hooks/useOwnVendor"
import styles from "./styles"

export default function MissingAddressNotice() {
  const { t } = useTranslation("receivables")
  const { navigate } = useRootNavigation()
  const { data: vendor } = useOwnVendor()
  if (!vendor || vendor.billingAddress) return null

  return (
    <View style={styles.container}>
      <Notice
        message={t("missingAddress.message")}
        action={{
          label: t("missingAddress.action"),
          onPress: () => navigate("BusinessDetails"),
        }}
      />
    </View>
  )
}
