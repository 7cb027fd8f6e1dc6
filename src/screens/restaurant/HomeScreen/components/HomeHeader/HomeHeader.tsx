import AppText from "components/AppText/AppText"
import Icon from "components/Icon/Icon"
import IconButton from "components/IconButton/IconButton"
import LocationSheet from "components/LocationSheet/LocationSheet"
import Logo from "components/Logo/Logo"
import NotificationBell from "components/NotificationBell/NotificationBell"
import Touchable from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ScanQrCode from "lucide-react-native/icons/scan-qr-code"
import Search from "lucide-react-native/icons/search"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDispatch } from "react-redux"
import { useLocations } from "services/api/locations"
import { setSelectedLocation } from "store/workspace"
import { fontScaleLimits, sizes } from "styles/theme"
import styles from "./styles"

export default function HomeHeader() {
  const { t } = useTranslation(["restaurant", "equipment"])
  const navigation = useRootNavigation()
  const dispatch = useDispatch()
  const locationSheet = useDisclosure()
  const locations = useLocations().data
  const selectedLocation = useSelectedLocation()
  const shownLocation =
    locations?.length === 1 ? locations[0] : selectedLocation
  const locationLabel = shownLocation?.name ?? t("allLocations")

  return (
    <View>
      <View style={styles.titleRow}>
        <Logo />
        <Touchable
          aria-label={`${t("location")}: ${locationLabel}`}
          onPress={locationSheet.open}
          style={styles.locationButton}
        >
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.shrinkingText}
          >
            {locationLabel}
          </AppText>
          <Icon icon={ChevronDown} size={sizes.iconSmall} />
        </Touchable>
        <NotificationBell />
      </View>
      <View style={styles.searchRow}>
        <Touchable
          onPress={() =>
            navigation.navigate("RequestService", { isSearchFocused: true })
          }
          style={styles.searchPill}
        >
          <Icon icon={Search} color="accent" />
          <AppText
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.shrinkingText}
          >
            {t("home.search")}
          </AppText>
        </Touchable>
        <IconButton
          variant="tile"
          icon={ScanQrCode}
          label={t("equipment:scan.title")}
          onPress={() => navigation.navigate("ScanLabel")}
        />
      </View>
      <LocationSheet
        isOpen={locationSheet.isOpen}
        onClose={locationSheet.close}
        locationId={selectedLocation?.id ?? null}
        onSelect={(locationId) => dispatch(setSelectedLocation(locationId))}
      />
    </View>
  )
}
