import Avatar from "components/Avatar/Avatar"
import EmptyState from "components/EmptyState/EmptyState"
import ListRow from "components/ListRow/ListRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import TabHeader from "components/TabHeader/TabHeader"
import { useSearchText } from "hooks/useSearchText"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import { type Restaurant, useRestaurants } from "services/api/restaurants"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"
import DraftQueueLink from "./components/DraftQueueLink/DraftQueueLink"
import ExportInvoicesButton from "./components/ExportInvoicesButton/ExportInvoicesButton"

export default function RestaurantsScreen() {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const { text, setText, search } = useSearchText()
  const restaurants = useRestaurants(search)

  function renderRow({ id, name, locationCount, createdAt }: Restaurant) {
    return (
      <ListRow
        title={name}
        subtitle={joinDetails([
          t("restaurants.locationCount", { count: locationCount }),
          t("restaurants.joined", {
            date: formatDate(
              getZonedDate(createdAt, getTimeZone()),
              "monthYear"
            ),
          }),
        ])}
        leading={<Avatar name={name} />}
        onPress={() => navigation.navigate("RestaurantDetail", { orgId: id })}
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("restaurants.title")}
          trailing={<ExportInvoicesButton />}
        >
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("restaurants.searchPlaceholder")}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={restaurants}
        items={restaurants.data}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={({ item }) => renderRow(item)}
        header={search ? undefined : <DraftQueueLink />}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              illustration="kitchen"
              title={t("restaurants.emptyTitle")}
              message={t("restaurants.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  )
}
