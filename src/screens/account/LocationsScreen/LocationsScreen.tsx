import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import LocationOverviewLink from "components/LocationOverviewLink/LocationOverviewLink"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import Tag from "components/Tag/Tag"
import { usePermission } from "hooks/usePermission"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { moveArchivedLast } from "utils/moveArchivedLast"

export default function LocationsScreen({
  navigation,
}: ScreenProps<"Locations">) {
  const { t } = useTranslation("account")
  const canAdd = usePermission("manage_locations")
  const locations = useLocations({ includeArchived: true })

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("location.listTitle")} />}
      footer={
        canAdd && (
          <ActionFooter
            isOnlineOnly
            secondary={{
              label: t("locationImport.open"),
              onPress: () => navigation.navigate("LocationImport"),
            }}
            primary={{
              label: t("location.add"),
              onPress: () => navigation.navigate("LocationForm"),
            }}
          />
        )
      }
    >
      <PagedList
        query={locations}
        items={moveArchivedLast(locations.data)}
        header={<LocationOverviewLink />}
        keyExtractor={(location) => location.id}
        // The server keeps at least one location.
        empty={null}
        renderItem={({ item: location }) => (
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={location.name}
            subtitle={`${location.street}, ${location.city}`}
            trailing={
              location.isArchived ? <Tag label={t("archived")} /> : undefined
            }
            onPress={() =>
              navigation.navigate("LocationDetail", { locationId: location.id })
            }
          />
        )}
      />
    </Screen>
  )
}
