import type { Regions } from "services/api/auth"
import type { Schemas } from "services/api/types"

export function findCountry(
  regions: Regions,
  countryCode: string
): Schemas["Country"] | undefined {
  return regions.countries.find(({ code }) => code === countryCode)
}

export function findCountryByTimeZone(
  regions: Regions,
  timeZone: string
): Schemas["Country"] | undefined {
  return regions.countries.find(({ timezones }) =>
    timezones.some(({ code }) => code === timeZone)
  )
}

/** Returns the first of `preferredZones` in `country`, or else its default zone. */
export function chooseTimeZone(
  country: Schemas["Country"],
  preferredZones: readonly string[]
): string {
  const isInCountry = (zone: string) =>
    country.timezones.some(({ code }) => code === zone)
  return preferredZones.find(isInCountry) ?? country.defaultTimezone
}
