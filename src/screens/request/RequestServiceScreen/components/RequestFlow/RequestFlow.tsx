import { zodResolver } from "@hookform/resolvers/zod"
import Notice from "components/Notice/Notice"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useEffect, useRef, useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { useDispatch } from "react-redux"
import { getGuidance } from "screens/request/guidance/symptoms"
import { requestSchema } from "screens/request/requestForm"
import type { RequestServiceParams } from "screens/request/routes"
import type { Category } from "services/api/categories"
import type { Location } from "services/api/locations"
import { addRecentLocation } from "store/workspace"
import { useDraftAutosave } from "../../drafts"
import { getTypedText, setSymptom, setTypedText } from "../../symptomText"
import type { Prefill } from "../../usePrefill"
import { useSendRequest } from "../../useSendRequest"
import DetailsStep from "../DetailsStep/DetailsStep"
import DraftList from "../DraftList/DraftList"
import LocationStep from "../LocationStep/LocationStep"
import QueuedView from "../QueuedView/QueuedView"
import SentView from "../SentView/SentView"
import CategoryStep, { type CategoryChoice } from "../CategoryStep/CategoryStep"

type Props = {
  params: RequestServiceParams
  prefill: Prefill
  locations: Location[]
  categories: Category[]
}

type Step = {
  name: "location" | "category" | "details"
  direction?: SlideDirection
}

export default function RequestFlow({
  params,
  prefill,
  locations,
  categories,
}: Props) {
  const { t } = useTranslation("request")
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: prefill.values,
  })
  const [locationId, categoryId, isHazardReported] = useWatch({
    control: form.control,
    name: ["locationId", "categoryId", "isHazardReported"],
  })
  const location = locations.find(({ id }) => id === locationId)
  const category = categories.find(({ id }) => id === categoryId)
  const { equipmentFailure } = prefill
  // An earlier step is rendered instead while its value is missing.
  const [step, setStep] = useState<Step>({
    name: equipmentFailure ? "category" : "details",
  })

  const searchDescriptionRef = useRef("")

  const dispatch = useDispatch()
  useEffect(() => {
    if (locationId) dispatch(addRecentLocation(locationId))
  }, [dispatch, locationId])

  // A rejected request stays in the outbox while it is edited, so it has no draft.
  const isEditingQueuedItem = params.queuedClientId === prefill.values.clientId
  useDraftAutosave(form, !isEditingQueuedItem)
  const { sendRequest, outcome } = useSendRequest(form, isEditingQueuedItem)
  const { discardSheet } = useDiscardGuard(
    isEditingQueuedItem && form.formState.isDirty && !outcome
  )

  function goToStep(name: Step["name"], direction: SlideDirection) {
    Keyboard.dismiss()
    setStep({ name, direction })
  }

  function handleSelectLocation(selectedId: string) {
    if (selectedId !== locationId) form.setValue("equipmentId", null)
    form.setValue("locationId", selectedId, { shouldDirty: true })
    goToStep(step.name === "location" ? "category" : step.name, "forward")
  }

  function handleSelectCategory(choice: CategoryChoice) {
    const { symptom } = form.getValues()
    const chosenCategory = categories.find(({ id }) => id === choice.categoryId)
    if (
      symptom &&
      chosenCategory &&
      !getGuidance(chosenCategory).symptoms[symptom]
    ) {
      setSymptom(form, null)
    }
    // The text of an earlier search is replaced, unless the user has edited it.
    const isSameChoice = choice.categoryId === categoryId && !choice.description
    if (
      !isSameChoice &&
      ["", searchDescriptionRef.current].includes(getTypedText(form))
    ) {
      searchDescriptionRef.current = choice.description
      setTypedText(form, choice.description)
    }
    form.setValue("equipmentId", choice.equipmentId, { shouldDirty: true })
    form.setValue("categoryId", choice.categoryId, { shouldDirty: true })
    goToStep("details", "forward")
  }

  function handleHazardAnswer(isReported: boolean) {
    Keyboard.dismiss()
    form.setValue("isHazardReported", isReported, { shouldDirty: true })
  }

  function renderStep() {
    const introduction = (
      <>
        {equipmentFailure && !step.direction && (
          <Notice
            isAlert
            tone="warning"
            title={t(`equipmentFailures.${equipmentFailure}.title`)}
            message={t(`equipmentFailures.${equipmentFailure}.message`)}
          />
        )}
        <DraftList
          locations={locations}
          currentClientId={prefill.values.clientId}
        />
      </>
    )
    if (!location || step.name === "location") {
      return (
        <LocationStep
          direction={step.direction}
          locations={locations}
          introduction={introduction}
          onSelect={handleSelectLocation}
        />
      )
    }
    if (!category || step.name === "category") {
      return (
        <CategoryStep
          direction={step.direction}
          location={location}
          categories={categories}
          initialGroup={params.categoryGroup}
          isSearchFocused={params.isSearchFocused && step.direction !== "back"}
          introduction={introduction}
          isHazardReported={isHazardReported}
          onHazardAnswer={handleHazardAnswer}
          onChangeLocation={
            locations.length > 1
              ? () => goToStep("location", "back")
              : undefined
          }
          onSelect={handleSelectCategory}
        />
      )
    }
    return (
      <DetailsStep
        direction={step.direction}
        form={form}
        location={location}
        category={category}
        isEditingQueuedItem={isEditingQueuedItem}
        onHazardAnswer={handleHazardAnswer}
        onBack={() => goToStep("category", "back")}
        onSend={sendRequest}
      />
    )
  }

  if (outcome?.status === "sent") return <SentView job={outcome.job} />
  if (outcome) return <QueuedView clientId={prefill.values.clientId} />
  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  )
}
