import ChipGroup from "components/ChipGroup/ChipGroup"
import SearchField from "components/SearchField/SearchField"
import Section from "components/Section/Section"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { filterByWords, MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"

type Props = {
  /** A location's ID, or null for all locations. */
  value: string | null
  onChange: (locationId: string | null) => void
}

/** Renders nothing for one location, and only the first matches for many. */
export default function LocationChips({ value, onChange }: Props) {
  const { t } = useTranslation("myVendors")
  const locations = useLocations().data ?? []
  const [searchText, setSearchText] = useState("")
  const matches = filterByWords(locations, searchText, ({ name }) => [
    name,
  ]).slice(0, MAX_ITEMS_WITHOUT_SEARCH)
  const options = locations
    .filter((location) => location.id === value || matches.includes(location))
    .map(({ id, name }) => ({ value: id, label: name }))

  if (locations.length <= 1) return null
  return (
    <Section title={t("prefer.location")} gap="xs">
      {locations.length > MAX_ITEMS_WITHOUT_SEARCH && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("prefer.searchLocations", { total: locations.length })}
        />
      )}
      <ChipGroup<string | null>
        label={t("prefer.location")}
        options={[{ value: null, label: t("allLocations") }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Section>
  )
}
