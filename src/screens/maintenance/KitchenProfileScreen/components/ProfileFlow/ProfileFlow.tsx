import ActionFooter from "components/ActionFooter/ActionFooter"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import StepScreen from "components/StepScreen/StepScreen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useEdit } from "hooks/useEdit"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useLocation } from "services/api/locations"
import type { KitchenAnswers } from "services/api/tailoring"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import {
  type AnswerValues,
  getAnswerLabels,
  hasEveryAnswer,
  NO_ANSWERS,
  QUESTIONS,
} from "../../questions"
import ProfileOptions from "../ProfileOptions/ProfileOptions"
import ProfileReview from "../ProfileReview/ProfileReview"

const REVIEW_INDEX = QUESTIONS.length

type Props = { locationId: string; savedAnswers: KitchenAnswers | null }

export default function ProfileFlow({ locationId, savedAnswers }: Props) {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const location = useLocation(locationId).data
  const saveProfile = useApiWrite(
    "PUT /locations/{locationId}/kitchen-profile",
    { params: { path: { locationId } } }
  )
  const record: AnswerValues = savedAnswers ?? NO_ANSWERS
  const form = useForm<AnswerValues, unknown, KitchenAnswers>({
    defaultValues: record,
  })
  const saveEdit = useEdit({
    form,
    record,
    getValues: (values) => values,
    getValueLabels: getAnswerLabels,
    mutation: saveProfile,
  })
  const [step, setStep] = useState<{
    index: number
    direction?: SlideDirection
    isRevisit?: boolean
  }>({
    index: savedAnswers ? REVIEW_INDEX : 0,
  })
  const answers = form.watch()
  const { discardSheet, allowLeave } = useDiscardGuard(
    QUESTIONS.some(({ field }) => answers[field] !== record[field])
  )
  const question = QUESTIONS[step.index]

  function handleAnswer(change: Partial<KitchenAnswers>) {
    form.reset({ ...answers, ...change }, { keepErrors: true })
    setStep({
      index: step.isRevisit ? REVIEW_INDEX : step.index + 1,
      direction: "forward",
    })
  }

  function getBackHandler() {
    if (step.isRevisit)
      return () => setStep({ index: REVIEW_INDEX, direction: "back" })
    if (savedAnswers || step.index === 0) return undefined
    return () => setStep({ index: step.index - 1, direction: "back" })
  }

  function handleSaved() {
    showToast({ message: t("profile.saved"), tone: "success" })
    allowLeave()
    navigation.goBack()
  }

  return (
    <>
      <StepScreen
        key={step.index}
        stepNumber={step.index + 1}
        stepCount={REVIEW_INDEX + 1}
        title={t("profile.title")}
        subtitle={coordinatorCaption ?? location?.name}
        direction={step.direction}
        onBack={getBackHandler()}
        footer={
          !question &&
          hasEveryAnswer(answers) && (
            <ActionFooter
              isOnlineOnly
              primary={{
                label: t("profile.save"),
                isLoading: saveProfile.isPending,
                onPress: () => saveEdit(answers, { onSuccess: handleSaved }),
              }}
            />
          )
        }
      >
        {question ? (
          <ProfileOptions
            question={question}
            answers={answers}
            onAnswer={handleAnswer}
          />
        ) : (
          <ProfileReview
            errors={form.formState.errors}
            answers={answers}
            onRevisit={(index) =>
              setStep({ index, direction: "forward", isRevisit: true })
            }
          />
        )}
      </StepScreen>
      {discardSheet}
    </>
  )
}
