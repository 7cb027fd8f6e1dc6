import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Column from "components/Column/Column"
import Row from "components/Row/Row"
import Tag from "components/Tag/Tag"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Recommendation } from "services/api/recommendations"
import { describeTerms, PRIORITY_TONES } from "utils/recommendationFormat"
import { joinDetails } from "utils/text"

type Props = {
  recommendation: Recommendation
  hidesLocation?: boolean
  children?: ReactNode
}

export default function RecommendationCard({
  recommendation,
  hidesLocation = false,
  children,
}: Props) {
  const { t } = useTranslation("maintenance")
  const isLargeText = useIsLargeText()
  const { priority, categoryName, locationName } = recommendation
  const priorityTag = (
    <Tag label={t(`priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />
  )

  return (
    <Card>
      <Row gap="md">
        <CategoryIcon categoryId={recommendation.categoryId} />
        <Column isFlexible>
          <Row align="flex-start">
            <Column isFlexible>
              <AppText role="heading" variant="rowTitle">
                {recommendation.title}
              </AppText>
            </Column>
            {!isLargeText && priorityTag}
          </Row>
          <AppText variant="caption" color="secondary">
            {joinDetails([categoryName, !hidesLocation && locationName])}
          </AppText>
        </Column>
      </Row>
      {isLargeText && <Row>{priorityTag}</Row>}
      <AppText>{recommendation.reason}</AppText>
      <AppText variant="label">{describeTerms(recommendation)}</AppText>
      {children}
    </Card>
  )
}
