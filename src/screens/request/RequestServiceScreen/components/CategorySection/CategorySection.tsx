import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import { useTranslation } from "react-i18next"
import type { Category, CategoryGroup } from "services/api/categories"
import { groupCategories, isGeneralCategory } from "utils/categorySearch"

const MAX_MATCH_COUNT = 12
const FALLBACK_SLUG = "something-else"

type Props = {
  categories: Category[]
  query: string
  matches: Category[]
  group?: CategoryGroup
  onSelectGroup: (group?: CategoryGroup) => void
  onSelect: (categoryId: string) => void
}

function isSpecific(category: Category): boolean {
  return category.slug !== FALLBACK_SLUG
}

/** Lists `matches`, the categories of `group` or all groups, then "Something else". */
export default function CategorySection({
  categories,
  query,
  matches,
  group,
  onSelectGroup,
  onSelect,
}: Props) {
  const { t } = useTranslation("request")
  const groups = groupCategories(categories.filter(isSpecific))
  const openGroup = query
    ? undefined
    : groups.find((other) => other.group === group)
  const generalCategory = openGroup?.categories.find(isGeneralCategory)
  const fallback =
    generalCategory ?? categories.find(({ slug }) => slug === FALLBACK_SLUG)
  const hasNoMatch = query !== "" && matches.length === 0

  function renderCategory({ id, name }: Category, subtitle?: string) {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={subtitle}
        leading={<CategoryIcon categoryId={id} tone="neutral" />}
        onPress={() => onSelect(id)}
      />
    )
  }

  function renderRows() {
    if (query) {
      return matches
        .filter(isSpecific)
        .slice(0, MAX_MATCH_COUNT)
        .map((category) =>
          renderCategory(
            category,
            category.name === category.groupName
              ? t("categories.general")
              : category.groupName
          )
        )
    }
    if (openGroup)
      return openGroup.categories
        .filter((category) => category !== generalCategory)
        .map((category) => renderCategory(category))
    return groups.map((listedGroup) => (
      <ListRow
        key={listedGroup.group}
        title={listedGroup.name}
        subtitle={t("categories.count", {
          count: listedGroup.categories.length,
        })}
        leading={<CategoryIcon group={listedGroup.group} />}
        onPress={() => onSelectGroup(listedGroup.group)}
      />
    ))
  }

  return (
    <Section
      title={openGroup?.name ?? t("categories.title")}
      action={
        openGroup && {
          label: t("categories.allGroups"),
          onPress: () => onSelectGroup(),
        }
      }
      gap={hasNoMatch ? "sm" : undefined}
    >
      {hasNoMatch && (
        <AppText variant="caption" color="secondary">
          {t("categories.noMatch", { query })}
        </AppText>
      )}
      {renderRows()}
      {fallback &&
        renderCategory(
          { ...fallback, name: t("categories.other") },
          t(generalCategory ? "categories.general" : "categories.fallbackHint")
        )}
    </Section>
  )
}
