import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import EquipmentHeading from "components/EquipmentHeading/EquipmentHeading"
import EquipmentRow from "components/EquipmentRow/EquipmentRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import SearchField from "components/SearchField/SearchField"
import SelectedLocationChip from "components/SelectedLocationChip/SelectedLocationChip"
import { useEquipmentSearch } from "hooks/useEquipmentSearch"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useEquipmentList } from "services/api/equipment"
import { useEquipmentWarnings } from "services/api/equipmentReports"
import { useLocations } from "services/api/locations"
import NoEquipment from "./components/NoEquipment/NoEquipment"
import { buildListItems, type ListItem } from "./listItems"
import styles from "./styles"

/** An organisation's equipment, grouped by location, in its own scrollable list. */
export default function EquipmentList() {
  const { t } = useTranslation("equipment")
  const navigation = useRootNavigation()
  const equipmentQuery = useEquipmentList()
  const warnings = useEquipmentWarnings()
  const locations = useLocations()
  const selectedLocation = useSelectedLocation()
  const searchEquipment = useEquipmentSearch(
    equipmentQuery.data,
    useCategories().data
  )
  const [searchText, setSearchText] = useState("")

  const shownLocations = selectedLocation
    ? [selectedLocation]
    : (locations.data ?? [])
  const emptyLocation =
    equipmentQuery.data?.length === 0 && locations.data?.length === 1
      ? locations.data[0]
      : undefined
  const query = {
    ...(locations.data ? equipmentQuery : locations),
    refetch: () =>
      Promise.all([
        equipmentQuery.refetch(),
        warnings.refetch(),
        locations.refetch(),
      ]),
  }

  function getItems(): ListItem[] {
    if (!equipmentQuery.data || emptyLocation) return []
    if (!searchText.trim())
      return buildListItems(shownLocations, equipmentQuery.data)
    const equipmentList = searchEquipment(searchText.trim())
    const matchedLocations = shownLocations.filter(({ id }) =>
      equipmentList.some((equipment) => equipment.locationId === id)
    )
    return buildListItems(matchedLocations, equipmentList)
  }

  function renderItem(item: ListItem) {
    switch (item.kind) {
      case "heading":
        return (
          <EquipmentHeading
            key={item.key}
            hasAddButton
            title={item.location.name}
            location={item.location}
          />
        )
      case "equipment":
        return (
          <EquipmentRow
            equipment={item.equipment}
            onPress={() =>
              navigation.navigate("EquipmentDetail", {
                equipmentId: item.equipment.id,
              })
            }
          />
        )
      case "placeholder":
        return (
          <AppText color="secondary" style={styles.placeholder}>
            {t("list.emptyLocation")}
          </AppText>
        )
    }
  }

  return (
    <>
      {!emptyLocation && (
        <Column gap="xs" style={styles.filters}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("list.search")}
          />
          <SelectedLocationChip />
        </Column>
      )}
      <PagedList
        query={query}
        items={getItems()}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => renderItem(item)}
        empty={
          emptyLocation ? (
            <NoEquipment locationId={emptyLocation.id} />
          ) : (
            <NoMatches />
          )
        }
      />
    </>
  )
}
