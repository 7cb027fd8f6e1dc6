import type { Category } from "services/api/categories"
import type { Schemas } from "services/api/types"
import { URGENCIES } from "utils/jobStatus"
import type { RequestValues } from "../requestForm"
import { type Hazard, HAZARDS, mentionsHazard } from "./hazards"
import { detectSymptoms } from "./symptomPhrases"
import { getGuidance, type Symptom } from "./symptoms"

type Urgency = Schemas["Urgency"]

const GAS_LINE_SLUG = "gas-line-repair"

const HAZARD_BY_SYMPTOM: Partial<Record<Symptom, Hazard>> = {
  gasSmell: "gas",
  sparks: "fire",
}

/** These are emergencies in any repair, even one that has no chip for them. */
const REPAIR_EMERGENCIES: Symptom[] = ["sparks", "unsafe", "sewage", "flooding"]

type Triage = {
  /** The hazards that the user reported with a tap. Their advice is shown. */
  hazards: readonly Hazard[]
  /** Highlights the safety question. */
  isHazardSuspected: boolean
  urgency: Urgency
}

function getTypedUrgency(
  category: Category,
  symptom: Symptom
): Urgency | undefined {
  // The description of preventive work often names what it prevents.
  const isEmergency =
    symptom === "gasSmell" ||
    (category.isRepair && REPAIR_EMERGENCIES.includes(symptom))
  return isEmergency ? "emergency" : getGuidance(category).symptoms[symptom]
}

function getCategoryUrgency({ slug, isRepair }: Category): Urgency {
  if (slug === GAS_LINE_SLUG) return "emergency"
  return isRepair ? "within_48h" : "flexible"
}

/** The `description` can only raise the urgency, since part of it may not be matched. */
function suggestUrgency(
  category: Category,
  { symptom, description, isHazardReported }: RequestValues
): Urgency {
  if (isHazardReported) return "emergency"
  const baseUrgency =
    (symptom && getGuidance(category).symptoms[symptom]) ??
    getCategoryUrgency(category)
  const urgencies = [
    baseUrgency,
    ...detectSymptoms(description).map((typedSymptom) =>
      getTypedUrgency(category, typedSymptom)
    ),
  ]
  return URGENCIES.find((urgency) => urgencies.includes(urgency)) ?? baseUrgency
}

/** Returns the hazards and the urgency of a request in `category`. */
export function triageRequest(
  category: Category,
  values: RequestValues
): Triage {
  const symptomHazard = values.symptom && HAZARD_BY_SYMPTOM[values.symptom]
  return {
    hazards: HAZARDS.filter(
      (hazard) => values.isHazardReported || hazard === symptomHazard
    ),
    isHazardSuspected:
      category.slug === GAS_LINE_SLUG || mentionsHazard(values.description),
    urgency: values.chosenUrgency ?? suggestUrgency(category, values),
  }
}
