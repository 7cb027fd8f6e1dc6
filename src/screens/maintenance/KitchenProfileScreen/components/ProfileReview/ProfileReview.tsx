import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { KitchenAnswers } from "services/api/tailoring"
import { type ProfileQuestion, QUESTIONS } from "../../questions"

type Props = {
  answers: Partial<KitchenAnswers>
  onRevisit: (questionIndex: number) => void
}

export default function ProfileReview({ answers, onRevisit }: Props) {
  const { t } = useTranslation("maintenance")

  function renderAnswer({ field, options }: ProfileQuestion, index: number) {
    const option = options.find(({ value }) => value === answers[field])
    return (
      option && (
        <ListRow
          key={field}
          title={t(`profile.options.${option.textKey}.title`)}
          subtitle={t(`profile.questions.${field}.title`)}
          leading={<IconTile icon={option.icon} tone="accent" />}
          onPress={() => onRevisit(index)}
        />
      )
    )
  }

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="question">
          {t("profile.reviewTitle")}
        </AppText>
        <AppText color="secondary">{t("profile.reviewHint")}</AppText>
      </Column>
      <View>{QUESTIONS.map(renderAnswer)}</View>
    </>
  )
}
