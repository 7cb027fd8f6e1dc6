import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import NoMatches from "components/NoMatches/NoMatches"
import OptionRow from "components/OptionRow/OptionRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useDisclosure } from "hooks/useDisclosure"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Location, useLocations } from "services/api/locations"
import { useOrganisationSummary } from "services/api/organisationSummaries"
import { joinDetails } from "utils/text"
import { filterByWords, MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"
import { describeTaxRate } from "../taxRates"
import BulkTaxSheet from "./components/BulkTaxSheet/BulkTaxSheet"
import styles from "./styles"

function describeLocation(location: Location): string {
  const { city, postcode } = location
  return joinDetails([describeTaxRate(location), `${city} ${postcode}`])
}

export default function TaxRatesScreen({ route }: ScreenProps<"TaxRates">) {
  const { t } = useTranslation(["coordinator", "common"])
  const { orgId } = route.params
  const organisation = useOrganisationSummary(orgId).data
  const query = useLocations({ orgId })
  const sheet = useDisclosure()
  const [searchText, setSearchText] = useState("")
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const locations = query.data ?? []
  const matches = filterByWords(locations, searchText, (location) => [
    location.name,
    describeLocation(location),
  ])
  const isSelected = ({ id }: Location) => selectedIds.includes(id)
  const selectedLocations = locations.filter(isSelected)
  const selectedCount = selectedLocations.length

  /** Selects all of `group`, or none if all were selected. */
  function toggleLocations(group: Location[]) {
    const groupIds = group.map(({ id }) => id)
    const otherIds = selectedIds.filter((id) => !groupIds.includes(id))
    setSelectedIds(
      group.every(isSelected) ? otherIds : [...otherIds, ...groupIds]
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("tax.title")} subtitle={organisation?.name} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label:
              selectedCount > 0
                ? t("tax.setFor", { count: selectedCount })
                : t("tax.set"),
            isDisabled: selectedCount === 0,
            onPress: sheet.open,
          }}
        />
      }
    >
      <View style={styles.controls}>
        {locations.length > MAX_ITEMS_WITHOUT_SEARCH && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("tax.search")}
          />
        )}
        {matches.length > 0 && (
          <SectionHeader
            title={t("tax.locations", { count: matches.length })}
            action={{
              label: t(
                matches.every(isSelected)
                  ? "common:actions.clear"
                  : "tax.selectAll"
              ),
              onPress: () => toggleLocations(matches),
            }}
          />
        )}
      </View>
      <PagedList
        query={query}
        items={matches}
        extraData={selectedIds}
        keyExtractor={(location) => location.id}
        renderItem={({ item: location }) => (
          <OptionRow
            kind="checkbox"
            label={location.name}
            subtitle={describeLocation(location)}
            isSelected={isSelected(location)}
            onPress={() => toggleLocations([location])}
          />
        )}
        empty={<NoMatches />}
      />
      <BulkTaxSheet
        orgId={orgId}
        locations={selectedLocations}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSaved={() => setSelectedIds([])}
      />
    </Screen>
  )
}
