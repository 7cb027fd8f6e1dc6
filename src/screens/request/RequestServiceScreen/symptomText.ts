import i18n from "locales/i18n"
import type { UseFormReturn } from "react-hook-form"
import type { Symptom } from "../guidance/symptoms"
import type { RequestValues } from "../requestForm"

function getSentence(symptom: Symptom | null): string {
  return symptom ? i18n.t(`request:symptoms.${symptom}.sentence`) : ""
}

/** Returns the description without its symptom's sentence. */
export function getTypedText(form: UseFormReturn<RequestValues>): string {
  const { description, symptom } = form.getValues()
  return description.replace(getSentence(symptom), "").trimStart()
}

export function setTypedText(
  form: UseFormReturn<RequestValues>,
  text: string
): void {
  const sentence = getSentence(form.getValues("symptom"))
  form.setValue("description", `${sentence} ${text}`.trimStart(), {
    shouldDirty: true,
  })
}

/**
 * Replaces the previous symptom's sentence with that of `symptom`, and keeps
 * typed text.
 */
export function setSymptom(
  form: UseFormReturn<RequestValues>,
  symptom: Symptom | null
): void {
  const typedText = getTypedText(form)
  form.setValue("symptom", symptom)
  setTypedText(form, typedText)
  form.clearErrors("description")
}
