import i18n from "locales/i18n"
import type { UseFormReturn } from "react-hook-form"
import type { Symptom } from "../guidance/symptoms"
import type { RequestValues } from "../requestForm"

function getSentence(symptom: Symptom | null): string {
  return symptom ? i18n.t(`request:symptoms.${symptom}.sentence`) : ""
}

/**
 * Replaces the previous symptom's sentence with that of `symptom`, and keeps
 * typed text.
 */
export function setSymptom(
  form: UseFormReturn<RequestValues>,
  symptom: Symptom | null
): void {
  const values = form.getValues()
  const typedText = values.description
    .replace(getSentence(values.symptom), "")
    .trimStart()
  form.setValue("symptom", symptom)
  form.setValue(
    "description",
    `${getSentence(symptom)} ${typedText}`.trimStart(),
    { shouldDirty: true }
  )
  form.clearErrors("description")
}
