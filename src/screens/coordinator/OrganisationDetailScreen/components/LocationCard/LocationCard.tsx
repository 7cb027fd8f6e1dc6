import Card from "components/Card/Card"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useDisclosure } from "hooks/useDisclosure"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import MapPin from "lucide-react-native/icons/map-pin"
import Percent from "lucide-react-native/icons/percent"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import TaxSheet from "screens/coordinator/components/TaxSheet/TaxSheet"
import type { Location } from "services/api/locations"
import { formatAddress } from "utils/formatAddress"
import { formatTaxRate } from "utils/numberFormat"
import styles from "./styles"

export default function LocationCard({ location }: { location: Location }) {
  const { t } = useTranslation(["coordinator", "maintenance"])
  const navigation = useRootNavigation()
  const taxSheet = useDisclosure()
  const { id: locationId, isTaxRateSet } = location

  return (
    <Card style={styles.card}>
      <ListRow
        title={location.name}
        subtitle={formatAddress(location)}
        leading={<IconTile icon={MapPin} />}
        onPress={() => navigation.navigate("LocationDetail", { locationId })}
      />
      <ListRow
        title={t("maintenance:title")}
        subtitle={t("maintenance:review.locationHint")}
        leading={<IconTile icon={CalendarCheck} tone="info" />}
        onPress={() =>
          navigation.navigate("LocationMaintenance", { locationId })
        }
      />
      <ListRow
        title={t("tax.title")}
        status={
          isTaxRateSet ? formatTaxRate(location.taxRate) : t("tax.neverSet")
        }
        statusColor={isTaxRateSet ? "secondary" : "warning"}
        leading={
          <IconTile
            icon={Percent}
            tone={isTaxRateSet ? "neutral" : "warning"}
          />
        }
        hasDivider={false}
        onPress={taxSheet.open}
      />
      <TaxSheet
        location={location}
        isOpen={taxSheet.isOpen}
        onClose={taxSheet.close}
      />
    </Card>
  )
}
