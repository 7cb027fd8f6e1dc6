import AppText from "components/AppText/AppText"
import Header from "components/Header/Header"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SpendingPeriodChip from "components/SpendingPeriodChip/SpendingPeriodChip"
import { useIsLargeText } from "hooks/useIsLargeText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useApiQuery } from "services/api/useApiQuery"
import { getToday } from "utils/dates"
import { formatRoundedMoney } from "utils/numberFormat"
import { getPeriodRange, type SpendingPeriod } from "utils/spendingPeriods"
import { filterByWords, MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"
import FigureHeadings from "./components/FigureHeadings/FigureHeadings"
import LocationFigures from "./components/LocationFigures/LocationFigures"
import styles from "./styles"

export default function LocationOverviewScreen() {
  const { t } = useTranslation("restaurant")
  const isLargeText = useIsLargeText()
  const [period, setPeriod] = useState<SpendingPeriod>("last6Months")
  const [searchText, setSearchText] = useState("")
  const range = getPeriodRange(period, getToday())
  const query = useApiQuery("/reports/locations", {
    params: { query: { dateFrom: range.from, dateTo: range.to } },
  })
  const overview = query.data
  const locations = overview?.locations ?? []
  const rows = filterByWords(locations, searchText, (row) => [
    row.locationName,
    row.city,
  ])
  const subtitle =
    overview &&
    t("overview.summary", {
      count: locations.length,
      amount: formatRoundedMoney(overview.spending, overview.currency),
    })

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("overview.title")} subtitle={subtitle} />}
    >
      <View style={styles.controls}>
        {(locations.length > MAX_ITEMS_WITHOUT_SEARCH || searchText !== "") && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("overview.search")}
          />
        )}
        <Row isWrapping justify="space-between">
          <AppText variant="labelMedium" color="secondary">
            {t("overview.period")}
          </AppText>
          <SpendingPeriodChip period={period} onChange={setPeriod} />
        </Row>
        {rows.length > 0 && !isLargeText && <FigureHeadings />}
      </View>
      <PagedList
        query={query}
        items={rows}
        keyExtractor={(row) => row.locationId}
        renderItem={({ item }) =>
          overview ? (
            <LocationFigures
              row={item}
              currency={overview.currency}
              range={range}
            />
          ) : null
        }
        skeleton={<SkeletonCards count={5} height={80} />}
        empty={<NoMatches />}
      />
    </Screen>
  )
}
