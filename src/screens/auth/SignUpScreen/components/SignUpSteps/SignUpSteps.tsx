import { usePreventRemove } from "@react-navigation/native"
import ActionFooter from "components/ActionFooter/ActionFooter"
import ApprovalLimitField from "components/ApprovalLimitField/ApprovalLimitField"
import Column from "components/Column/Column"
import Header from "components/Header/Header"
import LocationFields from "components/LocationFields/LocationFields"
import Screen from "components/Screen/Screen"
import SlideInView, {
  type SlideDirection,
} from "components/SlideInView/SlideInView"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useState } from "react"
import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import AuthHeading from "screens/auth/components/AuthHeading/AuthHeading"
import LanguageButton from "../../../components/LanguageButton/LanguageButton"
import NewAccountFields from "screens/auth/components/NewAccountFields/NewAccountFields"
import { type Regions, useSessionWriteOptions } from "services/api/auth"
import { applyFieldErrors } from "services/api/errors"
import { useApiWrite } from "services/api/useApiWrite"
import { buildSignUpBody, useSignUpForms } from "../../useSignUpForms"
import OrganisationFields from "../OrganisationFields/OrganisationFields"

// The account step is last, since only the server can reject its e-mail or password.
const STEPS = ["organisation", "location", "approval", "account"] as const

type Props = { regions: Regions }

export default function SignUpSteps({ regions }: Props) {
  const { t } = useTranslation(["auth", "common"])
  const forms = useSignUpForms(regions)
  const signUp = useApiWrite("POST /auth/signup", useSessionWriteOptions())
  const [step, setStep] = useState<(typeof STEPS)[number]>("organisation")
  const [direction, setDirection] = useState<SlideDirection>()
  const stepIndex = STEPS.indexOf(step)
  const isLastStep = step === "account"

  function moveByStep(offset: 1 | -1) {
    Keyboard.dismiss()
    setDirection(offset > 0 ? "forward" : "back")
    setStep(STEPS[stepIndex + offset] ?? step)
  }

  function handleRejection(error: Error) {
    if (applyFieldErrors(error, forms.location.setError, "location.")) {
      setDirection("back")
      setStep("location")
    } else {
      applyFieldErrors(error, forms.account.setError)
    }
  }

  function handleValidStep() {
    if (!isLastStep) return moveByStep(1)
    signUp.mutate(buildSignUpBody(forms), { onError: handleRejection })
  }

  usePreventRemove(stepIndex > 0, () => moveByStep(-1))
  const { discardSheet } = useDiscardGuard(
    forms.organisation.formState.isDirty && stepIndex === 0
  )

  return (
    <Screen
      header={
        <Header
          title={t("signUp.title")}
          step={{ current: stepIndex + 1, total: STEPS.length }}
          trailing={<LanguageButton />}
        />
      }
      footer={
        <ActionFooter
          isOnlineOnly={isLastStep}
          primary={{
            label: t(isLastStep ? "signUp.submit" : "common:actions.continue"),
            onPress: forms[step].handleSubmit(handleValidStep),
            isLoading: signUp.isPending,
          }}
        />
      }
    >
      <SlideInView key={step} direction={direction}>
        <Column gap="md">
          <AuthHeading
            title={t(`signUp.${step}.title`)}
            message={t(`signUp.${step}.message`)}
          />
          {step === "organisation" && (
            <OrganisationFields forms={forms} regions={regions} />
          )}
          {step === "location" && <LocationFields form={forms.location} />}
          {step === "approval" && (
            <ApprovalLimitField
              control={forms.approval.control}
              name="approvalLimit"
              currency={forms.organisation.getValues("currency")}
            />
          )}
          {step === "account" && (
            <FormProvider {...forms.account}>
              <NewAccountFields />
            </FormProvider>
          )}
        </Column>
      </SlideInView>
      {discardSheet}
    </Screen>
  )
}
