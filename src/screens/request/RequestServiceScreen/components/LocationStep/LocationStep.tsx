import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import NoMatches from "components/NoMatches/NoMatches"
import SearchField from "components/SearchField/SearchField"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import StepScreen from "components/StepScreen/StepScreen"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useAppSelector } from "store/store"
import { joinDetails } from "utils/text"
import { filterByWords, MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"

/** The rows are not virtualized, and a group can have hundreds. */
const COLLAPSED_ROW_COUNT = 30

type Props = {
  direction?: SlideDirection
  locations: Location[]
  introduction: ReactNode
  onSelect: (locationId: string) => void
}

function moveRecentFirst(
  locations: Location[],
  recentIds: string[] = []
): Location[] {
  const recentLocations = recentIds.flatMap(
    (recentId) => locations.find(({ id }) => id === recentId) ?? []
  )
  return [...new Set([...recentLocations, ...locations])]
}

export default function LocationStep({
  direction,
  locations,
  introduction,
  onSelect,
}: Props) {
  const { t } = useTranslation(["request", "common"])
  const recentIds = useAppSelector((state) => state.workspace.recentLocationIds)
  const [searchText, setSearchText] = useState("")
  const fullList = useDisclosure()
  const isSearchable = locations.length > MAX_ITEMS_WITHOUT_SEARCH
  const matches = isSearchable
    ? filterByWords(
        moveRecentFirst(locations, recentIds),
        searchText,
        ({ name, street, city }) => [name, street, city]
      )
    : locations
  const visibleLocations = fullList.isOpen
    ? matches
    : matches.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <StepScreen
      stepNumber={1}
      stepCount={2}
      title={t("title")}
      direction={direction}
    >
      {introduction}
      <AppText role="heading" variant="question">
        {t("location.question")}
      </AppText>
      {isSearchable && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("common:actions.search")}
        />
      )}
      <Column>
        {visibleLocations.map(({ id, name, street, city }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails([street, city])}
            leading={<IconTile icon={MapPin} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </Column>
      {visibleLocations.length < matches.length && (
        <TextButton
          label={t("location.showAll", { total: matches.length })}
          trailingIcon={ChevronDown}
          onPress={fullList.open}
        />
      )}
      {isSearchable && matches.length === 0 && <NoMatches />}
      {locations.length === 0 && (
        <EmptyState
          illustration="kitchen"
          title={t("location.emptyTitle")}
          message={t("location.emptyMessage")}
        />
      )}
    </StepScreen>
  )
}
