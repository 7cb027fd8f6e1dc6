import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import Tag from "components/Tag/Tag"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Recommendation } from "services/api/recommendations"
import { describeTerms, PRIORITY_TONES } from "utils/recommendationFormat"
import { joinDetails } from "utils/text"

type Props = { recommendations: readonly Recommendation[] }

/** Renders nothing if `recommendations` is empty. */
export default function NewRecommendations({ recommendations }: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const navigation = useRootNavigation()

  function showRecommendations() {
    navigation.navigate("Tabs", {
      screen: "Maintenance",
      params: { segment: "recommended" },
    })
  }

  if (recommendations.length === 0) return null
  return (
    <Section
      title={t("recommendation.homeTitle")}
      action={{
        label: t("common:actions.seeAll"),
        onPress: showRecommendations,
      }}
    >
      {recommendations.map((recommendation) => (
        <ListRow
          key={recommendation.id}
          title={recommendation.title}
          subtitle={joinDetails([
            describeTerms(recommendation),
            recommendation.locationName,
          ])}
          leading={<CategoryIcon categoryId={recommendation.categoryId} />}
          trailing={
            <Tag
              label={t(`priorities.${recommendation.priority}`)}
              tone={PRIORITY_TONES[recommendation.priority]}
            />
          }
          onPress={showRecommendations}
        />
      ))}
    </Section>
  )
}
