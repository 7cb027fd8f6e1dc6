import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import FieldMessage from "components/FieldMessage/FieldMessage"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import type { FieldErrors } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  type AnswerValues,
  type ProfileQuestion,
  QUESTIONS,
} from "../../questions"

type Props = {
  answers: AnswerValues
  errors: FieldErrors<AnswerValues>
  onRevisit: (questionIndex: number) => void
}

export default function ProfileReview({ answers, errors, onRevisit }: Props) {
  const { t } = useTranslation("maintenance")

  function renderAnswer({ field, options }: ProfileQuestion, index: number) {
    const option = options.find(({ value }) => value === answers[field])
    return (
      option && (
        <View key={field}>
          <ListRow
            title={t(`profile.options.${option.textKey}.title`)}
            subtitle={t(`profile.questions.${field}.title`)}
            leading={<IconTile icon={option.icon} />}
            onPress={() => onRevisit(index)}
          />
          <FieldMessage error={errors[field]?.message} />
        </View>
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
