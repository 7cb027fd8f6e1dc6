import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import EquipmentHeading from "components/EquipmentHeading/EquipmentHeading"
import EquipmentRow from "components/EquipmentRow/EquipmentRow"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import SearchField from "components/SearchField/SearchField"
import SelectedLocationChip from "components/SelectedLocationChip/SelectedLocationChip"
import { useSearchText } from "hooks/useSearchText"
import MapPin from "lucide-react-native/icons/map-pin"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useDispatch } from "react-redux"
import { MAX_MATCH_COUNT } from "services/api/equipment"
import { setSelectedLocation } from "store/workspace"
import NoEquipment from "./components/NoEquipment/NoEquipment"
import type { ListItem } from "./listItems"
import styles from "./styles"
import { useListContent } from "./useListContent"

/** An organisation's equipment, grouped by location, in its own scrollable list. */
export default function EquipmentList() {
  const { t } = useTranslation("equipment")
  const navigation = useRootNavigation()
  const dispatch = useDispatch()
  const { text, setText, search } = useSearchText()
  const { query, items, warnings, emptyLocation, isTruncated } = useListContent(
    text.trim(),
    search
  )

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
      case "location":
        return (
          <ListRow
            title={item.location.name}
            subtitle={t("list.count", {
              count: item.location.equipmentCount ?? 0,
            })}
            leading={<IconTile icon={MapPin} />}
            onPress={() => dispatch(setSelectedLocation(item.location.id))}
          />
        )
      case "equipment":
        return (
          <EquipmentRow
            equipment={item.equipment}
            warnings={warnings}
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
            value={text}
            onChangeText={setText}
            placeholder={t("list.search")}
          />
          <SelectedLocationChip />
        </Column>
      )}
      <PagedList
        query={query}
        items={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => renderItem(item)}
        footer={
          isTruncated ? (
            <AppText variant="caption" color="secondary" style={styles.footer}>
              {t("list.truncated", { total: MAX_MATCH_COUNT })}
            </AppText>
          ) : undefined
        }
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
