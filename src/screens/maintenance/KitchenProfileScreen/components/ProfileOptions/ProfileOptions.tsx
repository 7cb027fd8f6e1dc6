import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import RadioCard from "components/RadioCard/RadioCard"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useTranslation } from "react-i18next"
import type { KitchenAnswers } from "services/api/tailoring"
import type { AnswerValues, ProfileQuestion } from "../../questions"

type Props = {
  question: ProfileQuestion
  answers: AnswerValues
  onAnswer: (change: Partial<KitchenAnswers>) => void
}

export default function ProfileOptions({
  question: { field, options },
  answers,
  onAnswer,
}: Props) {
  const { t } = useTranslation("maintenance")
  const title = t(`profile.questions.${field}.title`)
  useAnnouncement(title)

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="question">
          {title}
        </AppText>
        <AppText color="secondary">
          {t(`profile.questions.${field}.hint`)}
        </AppText>
      </Column>
      <Column gap="md" role="radiogroup" aria-label={title}>
        {options.map(({ value, textKey, icon }) => (
          <RadioCard
            key={textKey}
            title={t(`profile.options.${textKey}.title`)}
            subtitle={t(`profile.options.${textKey}.hint`)}
            trailing={<IconTile icon={icon} tone="neutral" />}
            isSelected={answers[field] === value}
            onPress={() => onAnswer({ [field]: value })}
          />
        ))}
      </Column>
    </>
  )
}
