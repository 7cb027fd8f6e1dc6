import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import type { FormPhoto } from "services/api/uploads"
import { createUuid } from "utils/createUuid"
import type { TimeWindow } from "utils/dates"
import { createChoiceSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"
import type { Symptom } from "./guidance/symptoms"

export const MAX_DESCRIPTION_LENGTH = 1000

export function isUpcoming({ end }: TimeWindow): boolean {
  return Date.parse(end) > Date.now()
}

export const requestSchema = z.object({
  clientId: z.string(),
  locationId: createChoiceSchema(),
  categoryId: createChoiceSchema(),
  equipmentId: z.string().nullable(),
  /** Equipment that could not be looked up. The server attaches it if it is valid. */
  unverifiedEquipmentId: z.string().optional(),
  recommendationId: z.string().nullish(),
  symptom: z.custom<Symptom | null>(),
  /** Whether the user answered yes to the safety question. */
  isHazardReported: z.boolean(),
  description: createTextSchema({ min: 10, max: MAX_DESCRIPTION_LENGTH }),
  /** Null until the user overrides the default urgency. */
  chosenUrgency: z.custom<Schemas["Urgency"] | null>(),
  photos: z.custom<FormPhoto[]>(),
  preferredWindows: z.custom<TimeWindow[]>().refine(
    (windows) => windows.every(isUpcoming),
    () => ({ message: i18n.t("request:windows.past") })
  ),
})

export type RequestValues = z.infer<typeof requestSchema>

/** Creates the `clientId` with the form, so that a double submit reuses it. */
export function createRequestValues(
  values: Partial<RequestValues>
): RequestValues {
  return {
    clientId: values.clientId ?? createUuid(),
    locationId: values.locationId ?? "",
    categoryId: values.categoryId ?? "",
    equipmentId: values.equipmentId ?? null,
    unverifiedEquipmentId: values.unverifiedEquipmentId,
    recommendationId: values.recommendationId,
    symptom: values.symptom ?? null,
    isHazardReported: values.isHazardReported ?? false,
    description: values.description ?? "",
    chosenUrgency: values.chosenUrgency ?? null,
    photos: values.photos ?? [],
    preferredWindows: values.preferredWindows ?? [],
  }
}
