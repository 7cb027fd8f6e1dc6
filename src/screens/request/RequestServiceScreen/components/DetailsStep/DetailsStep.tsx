import ActionFooter from "components/ActionFooter/ActionFooter"
import AppText from "components/AppText/AppText"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Column from "components/Column/Column"
import EquipmentWarnings from "components/EquipmentWarnings/EquipmentWarnings"
import Notice from "components/Notice/Notice"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import Section from "components/Section/Section"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import StepScreen from "components/StepScreen/StepScreen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import Siren from "lucide-react-native/icons/siren"
import { useEffect, useRef } from "react"
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import DescriptionField from "screens/request/components/DescriptionField/DescriptionField"
import WindowsField from "screens/request/components/WindowsField/WindowsField"
import { getGuidance } from "screens/request/guidance/symptoms"
import { triageRequest } from "screens/request/guidance/triage"
import type { RequestValues } from "screens/request/requestForm"
import type { Category } from "services/api/categories"
import { useEquipment } from "services/api/equipment"
import {
  findWarningSet,
  useLocationWarnings,
} from "services/api/equipmentReports"
import type { Location } from "services/api/locations"
import { isStoredPhoto } from "services/api/uploads"
import type { RequestInput } from "services/outbox/types"
import { useQueuedRequests } from "services/outbox/useOutboxItems"
import { showToast } from "services/toast/toast"
import { URGENCIES } from "utils/jobStatus"
import { joinDetails } from "utils/text"
import { setSymptom } from "../../symptomText"
import { useSelfCheckFix } from "../../useSelfCheckFix"
import CoverageNotice from "../CoverageNotice/CoverageNotice"
import SafetyNotice from "../SafetyNotice/SafetyNotice"
import SafetyQuestion from "../SafetyQuestion/SafetyQuestion"
import SelfChecks from "../SelfChecks/SelfChecks"
import SymptomChips from "../SymptomChips/SymptomChips"

type Props = {
  direction?: SlideDirection
  form: UseFormReturn<RequestValues>
  location: Location
  category: Category
  isEditingQueuedItem: boolean
  onHazardAnswer: (isReported: boolean) => void
  onBack: () => void
  onSend: (request: RequestInput) => Promise<void>
}

export default function DetailsStep({
  direction,
  form,
  location,
  category,
  isEditingQueuedItem,
  onHazardAnswer,
  onBack,
  onSend,
}: Props) {
  const { t } = useTranslation(["request", "jobStatus"])
  const { control } = form
  const values = useWatch({ control, compute: (allValues) => allValues })
  const { isSubmitting } = useFormState({ control })
  const reportFix = useSelfCheckFix(values, () =>
    form.trigger("description", { shouldFocus: true })
  )
  const equipment = useEquipment(values.equipmentId ?? undefined).data
  const coordinatorCaption = useCoordinatorCaption(location.id)
  const warnings = findWarningSet(
    useLocationWarnings(location.id),
    values.equipmentId
  )
  const queuedItem = useQueuedRequests().find(
    ({ clientId }) => clientId === values.clientId
  )
  const { hazards, isHazardSuspected, urgency } = triageRequest(
    category,
    values
  )
  const hasHazard = hazards.length > 0
  // Resetting a breaker or a switch can ignite gas.
  const areSelfChecksSafe =
    !hasHazard && !(isHazardSuspected && urgency === "emergency")
  const { selfChecks } = getGuidance(category)
  const title = equipment?.label ?? category.name
  const question = t(
    category.isRepair ? "details.repairQuestion" : "details.routineQuestion"
  )

  // The safety advice is at the top, which may have been scrolled out of view.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  useEffect(() => {
    if (hazards.length > 0)
      scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [hazards.length])

  const handleSend = form.handleSubmit(
    ({
      photos,
      symptom: _symptom,
      isHazardReported: _isHazardReported,
      chosenUrgency: _chosenUrgency,
      ...fields
    }) =>
      onSend({
        body: { ...fields, urgency },
        photoNames: photos
          .filter(isStoredPhoto)
          .map(({ storedName }) => storedName),
        display: { title, locationName: location.name },
      }),
    // This field is the last one, and may be out of view.
    ({ preferredWindows }) => {
      if (preferredWindows)
        showToast({ message: t("windows.past"), tone: "error" })
    }
  )

  return (
    <StepScreen
      stepNumber={2}
      stepCount={2}
      title={title}
      subtitle={joinDetails([
        equipment && category.name,
        coordinatorCaption ?? location.name,
      ])}
      direction={direction}
      onBack={isSubmitting ? undefined : onBack}
      isDisabled={isSubmitting}
      scrollRef={scrollRef}
      footer={
        <ActionFooter
          primary={{
            label: t("details.send", {
              urgency: t(`jobStatus:urgency.${urgency}`),
            }),
            isIrreversible: true,
            onPress: handleSend,
            isLoading: isSubmitting,
          }}
        />
      }
    >
      {hasHazard && (
        <SafetyNotice
          hazards={hazards}
          onDismiss={
            values.isHazardReported ? () => onHazardAnswer(false) : undefined
          }
        />
      )}
      {queuedItem?.refusalReason ? (
        <Notice
          tone="accent"
          title={t("queued.rejectedTitle")}
          message={queuedItem.refusalReason}
        />
      ) : null}
      <CoverageNotice
        location={location}
        categoryId={category.id}
        isEmergency={urgency === "emergency"}
      />
      {warnings && <EquipmentWarnings warnings={warnings} task="request" />}
      <Column gap="sm">
        <AppText role="heading" variant="question">
          {question}
        </AppText>
        <SymptomChips
          category={category}
          label={question}
          value={values.symptom}
          onChange={(symptom) => setSymptom(form, symptom)}
        />
        {(category.isRepair || isHazardSuspected) &&
          !values.isHazardReported && (
            <SafetyQuestion
              isHighlighted={isHazardSuspected && !hasHazard}
              onPress={() => onHazardAnswer(true)}
            />
          )}
        <DescriptionField
          control={control}
          placeholder={t("details.descriptionPlaceholder")}
        />
      </Column>
      {selfChecks && areSelfChecksSafe && !isEditingQueuedItem && (
        <SelfChecks checks={selfChecks} onFixed={reportFix} />
      )}
      {(!hasHazard || values.photos.length > 0) && (
        <PhotoPicker
          photos={values.photos}
          onChange={(photos) =>
            form.setValue("photos", photos, { shouldDirty: true })
          }
        />
      )}
      <Section title={t("urgency.title")} gap="sm">
        <ChipGroup
          label={t("urgency.title")}
          options={URGENCIES.map((value) => ({
            value,
            label: t(`jobStatus:urgency.${value}`),
            icon: value === "emergency" ? Siren : undefined,
          }))}
          value={urgency}
          onChange={(value) =>
            form.setValue("chosenUrgency", value, { shouldDirty: true })
          }
        />
      </Section>
      {(urgency !== "emergency" || values.preferredWindows.length > 0) && (
        <WindowsField control={control} timeZone={location.timezone} />
      )}
    </StepScreen>
  )
}
