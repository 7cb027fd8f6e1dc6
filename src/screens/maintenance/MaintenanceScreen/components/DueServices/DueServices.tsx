import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import type { InspectionSummary } from "services/api/inspections"
import type { Schemas } from "services/api/types"
import { formatDate } from "utils/dateFormat"
import { joinDetails } from "utils/text"

/** Enough for two locations. Each inspection record lists all of its own. */
const MAX_ROW_COUNT = 10
const STATUS_ORDER = ["overdue", "due_soon", "no_record"]

type DueService = Schemas["DueService"] &
  Pick<InspectionSummary, "locationId" | "locationName">

type Props = { summaries: readonly InspectionSummary[]; hidesLocation: boolean }

function listDueServices(
  summaries: readonly InspectionSummary[]
): DueService[] {
  return summaries
    .flatMap(({ dueServices, locationId, locationName }) =>
      dueServices.map((service) => ({ ...service, locationId, locationName }))
    )
    .sort(
      (a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status)
    )
    .slice(0, MAX_ROW_COUNT)
}

export default function DueServices({ summaries, hidesLocation }: Props) {
  const { t } = useTranslation(["maintenance", "jobStatus"])
  const navigation = useRootNavigation()
  const categories = useCategories().data

  function renderService({
    categorySlug,
    status,
    nextDueOn,
    locationId,
    locationName,
  }: DueService) {
    const category = categories?.find(({ slug }) => slug === categorySlug)
    if (!category) return null
    return (
      <ListRow
        key={`${locationId}:${categorySlug}`}
        title={category.name}
        status={nextDueOn ? t(`inspection.statuses.${status}`) : undefined}
        statusColor="warning"
        subtitle={joinDetails([
          !hidesLocation && locationName,
          nextDueOn
            ? t("jobStatus:dueOn", { date: formatDate(nextDueOn) })
            : t("recommendation.noVisit"),
        ])}
        leading={<CategoryIcon categoryId={category.id} />}
        onPress={() =>
          navigation.navigate("InspectionItem", {
            locationId,
            categoryId: category.id,
          })
        }
      />
    )
  }

  return (
    <Section title={t("recommendation.dueTitle")}>
      {listDueServices(summaries).map(renderService)}
    </Section>
  )
}
