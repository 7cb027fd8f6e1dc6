import { getTimeZone } from "react-native-localize"
import { useRegions } from "services/api/auth"
import { useLocations } from "services/api/locations"
import { useApiQuery } from "services/api/useApiQuery"
import { chooseTimeZone, findCountry } from "utils/regions"

/** Returns a zone of the organisation's country, also while the device is abroad. */
export function useDefaultTimeZone(): string | undefined {
  const regions = useRegions().data
  const organisation = useApiQuery("/organisation").data
  const locations = useLocations().data ?? []
  const country =
    regions && organisation && findCountry(regions, organisation.country)
  const locationZones = locations.map(({ timezone }) => timezone)
  return country && chooseTimeZone(country, [getTimeZone(), ...locationZones])
}
