import AppText from "components/AppText/AppText"
import Icon from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Schemas } from "services/api/types"
import { sizes } from "styles/theme"
import styles from "./styles"

type Props = { step: Schemas["SetupStep"]; locationId?: string }

export default function SetupStepRow({ step, locationId }: Props) {
  const { t } = useTranslation("setup")
  const { navigate } = useRootNavigation()
  const label = t(`steps.${step.name}`)
  const pressHandlers: Record<Schemas["SetupStepName"], () => void> = {
    confirm_email: () => navigate("EmailAddress"),
    add_phone: () => navigate("Profile", { isPhoneFocused: true }),
    set_emergency_limit: () => navigate("EmergencyLimit"),
    invite_member: () => navigate("Team"),
    add_equipment: () =>
      locationId
        ? navigate("EquipmentForm", { locationId })
        : navigate("Locations"),
    add_trusted_vendor: () => navigate("MyVendors"),
    add_vendor: () => navigate("NewVendor"),
    add_rates: () => navigate("Tabs", { screen: "Vendors" }),
    invite_vendor_user: () => navigate("Tabs", { screen: "Vendors" }),
    invite_coordinator: () => navigate("Coordinators"),
  }

  if (step.isDone) {
    return (
      <View
        accessible
        role="group"
        aria-label={t("doneStep", { step: label })}
        style={styles.row}
      >
        <Icon icon={CircleCheck} size={sizes.iconLarge} color="success" />
        <AppText variant="label" color="secondary" style={styles.label}>
          {label}
        </AppText>
      </View>
    )
  }
  return (
    <Touchable onPress={pressHandlers[step.name]} style={styles.row}>
      <Icon icon={Circle} size={sizes.iconLarge} color="secondary" />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="secondary" />
    </Touchable>
  )
}
