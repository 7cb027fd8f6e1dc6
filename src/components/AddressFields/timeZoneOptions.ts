import type { PickerOption } from "components/PickerSheet/PickerSheet"
import type { Regions } from "services/api/auth"
import type { Schemas } from "services/api/types"
import { formatTimeZone } from "utils/dateFormat"
import { findCountryByTimeZone } from "utils/regions"
import { joinDetails } from "utils/text"

function buildCountryOptions(
  country: Schemas["Country"]
): PickerOption<string>[] {
  return country.timezones.map(({ code, city, name, keywords }) => ({
    value: code,
    label: joinDetails([city, name]),
    subtitle: country.name,
    keywords,
  }))
}

/**
 * Lists every time zone, starting with the country of `selectedZone`. That zone
 * is always an option, also when it is an older alias or `regions` is missing.
 */
export function buildTimeZoneOptions(
  regions: Regions | undefined,
  selectedZone: string
): PickerOption<string>[] {
  const selectedCountry =
    regions && findCountryByTimeZone(regions, selectedZone)
  const otherCountries =
    regions?.countries.filter((country) => country !== selectedCountry) ?? []
  const firstOptions = selectedCountry
    ? buildCountryOptions(selectedCountry)
    : [{ value: selectedZone, label: formatTimeZone(selectedZone) }]
  return [...firstOptions, ...otherCountries.flatMap(buildCountryOptions)]
}
