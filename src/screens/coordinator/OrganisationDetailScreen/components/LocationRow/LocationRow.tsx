import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useExternalLinks } from "hooks/useExternalLinks"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import MapPin from "lucide-react-native/icons/map-pin"
import Percent from "lucide-react-native/icons/percent"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import TaxSheet from "screens/coordinator/components/TaxSheet/TaxSheet"
import { describeTaxRate } from "screens/coordinator/taxRates"
import type { Location } from "services/api/locations"
import { formatAddress } from "utils/formatAddress"

export default function LocationRow({ location }: { location: Location }) {
  const { t } = useTranslation(["coordinator", "maintenance"])
  const navigation = useRootNavigation()
  const { callPhone } = useExternalLinks()
  const menu = useDisclosure()
  const taxSheet = useDisclosure()
  const { id: locationId, name, phone, isTaxRateSet } = location
  const address = formatAddress(location)

  const menuItems: MenuItem[] = [
    {
      label: t("organisation.locationDetails"),
      icon: MapPin,
      onPress: () => navigation.navigate("LocationDetail", { locationId }),
    },
    {
      label: t("maintenance:title"),
      subtitle: t("maintenance:review.locationHint"),
      icon: CalendarCheck,
      onPress: () => navigation.navigate("LocationMaintenance", { locationId }),
    },
    {
      label: t("tax.title"),
      subtitle: describeTaxRate(location),
      icon: Percent,
      onPress: taxSheet.open,
    },
  ]
  if (phone) {
    menuItems.push({
      label: t("organisation.call", { name }),
      subtitle: phone,
      icon: Phone,
      onPress: () => callPhone(phone),
    })
  }

  return (
    <View>
      <ListRow
        title={name}
        status={isTaxRateSet ? undefined : t("organisation.noTaxRate")}
        statusColor="warning"
        subtitle={address}
        leading={<IconTile icon={MapPin} />}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        subtitle={address}
        items={menuItems}
      />
      <TaxSheet
        location={location}
        isOpen={taxSheet.isOpen}
        onClose={taxSheet.close}
      />
    </View>
  )
}
