import AppText from "components/AppText/AppText"
import ChipRow from "components/ChipRow/ChipRow"
import FilterChip from "components/FilterChip/FilterChip"
import SearchField from "components/SearchField/SearchField"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import StepScreen from "components/StepScreen/StepScreen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { HAZARDS, mentionsHazard } from "screens/request/guidance/hazards"
import type { Category, CategoryGroup } from "services/api/categories"
import type { Location } from "services/api/locations"
import { searchCategories } from "utils/categorySearch"
import { capitalizeFirstLetter } from "utils/text"
import EquipmentSection from "../EquipmentSection/EquipmentSection"
import SafetyNotice from "../SafetyNotice/SafetyNotice"
import SafetyQuestion from "../SafetyQuestion/SafetyQuestion"
import CategorySection from "../CategorySection/CategorySection"

/** A search text with at least this many words prefills the description. */
const MIN_DESCRIPTION_WORD_COUNT = 3

export type CategoryChoice = {
  categoryId: string
  equipmentId: string | null
  description: string
}

type Props = {
  direction?: SlideDirection
  location: Location
  categories: Category[]
  initialGroup?: CategoryGroup
  isSearchFocused?: boolean
  introduction: ReactNode
  isHazardReported: boolean
  onHazardAnswer: (isReported: boolean) => void
  onChangeLocation?: () => void
  onSelect: (choice: CategoryChoice) => void
}

export default function CategoryStep({
  direction,
  location,
  categories,
  initialGroup,
  isSearchFocused,
  introduction,
  isHazardReported,
  onHazardAnswer,
  onChangeLocation,
  onSelect,
}: Props) {
  const { t } = useTranslation("request")
  const coordinatorCaption = useCoordinatorCaption(location.id)
  const [searchText, setSearchText] = useState("")
  const [page, setPage] = useState({
    group: initialGroup,
    direction,
    isSearchFocused,
  })
  const query = searchText.trim()
  const isHazardSuspected = mentionsHazard(query)
  const matches = useMemo(
    () => (query ? searchCategories(categories, query) : []),
    [categories, query]
  )

  function handleSelectGroup(group?: CategoryGroup) {
    setPage({
      group,
      direction: group ? "forward" : "back",
      isSearchFocused: false,
    })
  }

  function handleSelect(categoryId: string, equipmentId: string | null) {
    const isDescription =
      isHazardSuspected ||
      query.split(/\s+/).length >= MIN_DESCRIPTION_WORD_COUNT
    onSelect({
      categoryId,
      equipmentId,
      description: isDescription ? capitalizeFirstLetter(query) : "",
    })
  }

  return (
    <StepScreen
      // Remounts for each group, which restarts the animation and resets the
      // scroll offset.
      key={page.group}
      stepNumber={1}
      stepCount={2}
      title={t("title")}
      subtitle={coordinatorCaption ?? location.name}
      direction={page.direction}
      onBack={
        page.group && page.group !== initialGroup
          ? () => handleSelectGroup()
          : undefined
      }
    >
      {introduction}
      {onChangeLocation && (
        <ChipRow>
          <FilterChip
            icon={MapPin}
            label={location.name}
            accessibilityLabel={t("location.change", { name: location.name })}
            onPress={onChangeLocation}
          />
        </ChipRow>
      )}
      <AppText role="heading" variant="question">
        {t("categoryStep.question")}
      </AppText>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("categoryStep.search")}
        autoFocus={page.isSearchFocused}
      />
      {isHazardReported ? (
        <SafetyNotice
          hazards={HAZARDS}
          onDismiss={() => onHazardAnswer(false)}
        />
      ) : (
        isHazardSuspected && (
          <SafetyQuestion isHighlighted onPress={() => onHazardAnswer(true)} />
        )
      )}
      <EquipmentSection
        location={location}
        categories={categories}
        query={query}
        group={page.group}
        suggestedCategoryId={matches[0]?.id}
        onSelect={(equipment) =>
          handleSelect(equipment.categoryId, equipment.id)
        }
      />
      <CategorySection
        categories={categories}
        query={query}
        matches={matches}
        group={page.group}
        onSelectGroup={handleSelectGroup}
        onSelect={(categoryId) => handleSelect(categoryId, null)}
      />
    </StepScreen>
  )
}
