import i18n from "locales/i18n"
import { useLayoutEffect, useRef } from "react"
import {
  type FieldValues,
  type Path,
  type UseFormReturn,
  useFormState,
} from "react-hook-form"
import { isEditConflict } from "services/api/errors"
import { isSameValue, mergeLists } from "utils/fieldValues"

/** The changed fields, and the value that each had when the user changed it. */
export type Edit<Output, Saved> = Partial<Output> & {
  expectedValues: Partial<Saved>
}

type Callbacks = { onSuccess: () => void; onError?: (error: Error) => void }

type Options<Saved, Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>
  /** The live record, whose keys are the names of the form's fields. */
  record: Saved | undefined
  getValues: (record: NoInfer<Saved>) => NoInfer<Values>
  /** Returns the display text of each field whose value is an ID or a code. */
  getValueLabels?: (
    record: NoInfer<Saved>
  ) => Partial<Record<keyof NoInfer<Values>, string | null>>
  mutation: {
    mutate: (edit: NoInfer<Edit<Output, Saved>>, callbacks: Callbacks) => void
    error: Error | null
  }
}

const RESET_OPTIONS = {
  keepErrors: true,
  keepFieldsRef: true,
  keepIsSubmitted: true,
}

function getConflictMessage(value: unknown): string {
  if (Array.isArray(value)) return i18n.t("errors:conflict.merged")
  return value
    ? i18n.t("errors:conflict.changed", { value })
    : i18n.t("errors:conflict.cleared")
}

/**
 * Makes `form` an edit of `record`, and returns the function that saves it.
 *
 * An unedited field follows `record` and is not sent. After a conflict, an
 * edited field keeps its input and shows the record's value, which the next save
 * replaces. A list is merged instead.
 */
export function useEdit<
  Saved extends FieldValues,
  Values extends FieldValues,
  Output extends FieldValues,
>({
  form,
  record,
  getValues,
  getValueLabels,
  mutation: { mutate, error },
}: Options<Saved, Values, Output>): (
  output: Output,
  callbacks: Callbacks
) => void {
  // For each field, the version of `record` that it was last filled from.
  const baseRecords = useRef(new Map<string, Saved>()).current
  // The input of each field that was sent, until `record` has it.
  const sentValues = useRef(new Map<string, unknown>()).current
  const handledErrorRef = useRef(error)
  const { isSubmitting } = useFormState({ control: form.control })

  function isEdited(name: string, baseRecord: Saved): boolean {
    // After a lost response, even a return to the old value is a change.
    if (sentValues.has(name)) return true
    return !isSameValue(form.getValues()[name], getValues(baseRecord)[name])
  }

  useLayoutEffect(() => {
    // `form.reset` silently cancels a submission that is being validated.
    if (!record || isSubmitting) return
    const isNewConflict =
      isEditConflict(error) && error !== handledErrorRef.current
    handledErrorRef.current = error
    const latestValues = getValues(record)
    const updatedValues: FieldValues = {}

    for (const [name, latest] of Object.entries(latestValues)) {
      const baseRecord = baseRecords.get(name)
      const edited = form.getValues()[name]
      if (sentValues.has(name) && isSameValue(sentValues.get(name), latest)) {
        baseRecords.set(name, record)
        sentValues.delete(name)
      } else if (!baseRecord || !isEdited(name, baseRecord)) {
        baseRecords.set(name, record)
        if (!isSameValue(edited, latest)) updatedValues[name] = latest
      } else if (isNewConflict) {
        baseRecords.set(name, record)
        sentValues.delete(name)
        const base = getValues(baseRecord)[name]
        if (isSameValue(base, latest)) continue
        updatedValues[name] = Array.isArray(latest)
          ? mergeLists({ base, edited, latest })
          : edited
        const labels = { ...latestValues, ...getValueLabels?.(record) }
        form.setError(name as Path<Values>, {
          message: getConflictMessage(labels[name]),
        })
      }
    }

    if (Object.keys(updatedValues).length === 0) return
    const values = { ...form.getValues(), ...updatedValues }
    // The defaults decide whether leaving the form asks for confirmation.
    form.reset(latestValues, RESET_OPTIONS)
    form.reset(values, { ...RESET_OPTIONS, keepDefaultValues: true })
  })

  return function saveEdit(output, callbacks) {
    const changes: FieldValues = {}
    const expectedValues: FieldValues = {}
    for (const [name, baseRecord] of baseRecords) {
      // A schema can clear an unedited field that another field hides.
      const isCleared = output[name] === null && baseRecord[name] !== null
      if (name in baseRecord && (isCleared || isEdited(name, baseRecord))) {
        changes[name] = output[name]
        expectedValues[name] = baseRecord[name]
        sentValues.set(name, form.getValues()[name])
      }
    }
    if (Object.keys(changes).length === 0) callbacks.onSuccess()
    else
      mutate({ ...changes, expectedValues } as Edit<Output, Saved>, callbacks)
  }
}
