import type { Category } from "services/api/categories"
import type { Schemas } from "services/api/types"
import type { RequestValues } from "../requestForm"
import { detectHazard, type Hazard } from "./hazards"
import { getGuidance, type Symptom } from "./symptoms"

const HAZARD_BY_SYMPTOM: Partial<Record<Symptom, Hazard>> = {
  gasSmell: "gas",
  sparks: "fire",
}

type Triage = {
  hazard: Hazard | null
  urgency: Schemas["Urgency"]
}

/** Returns the hazard and the urgency of a request in `category`. */
export function triageRequest(
  category: Category,
  { symptom, description, chosenUrgency }: RequestValues
): Triage {
  const reportedHazard =
    detectHazard(description) ?? (symptom && HAZARD_BY_SYMPTOM[symptom])
  const hazard =
    reportedHazard ?? (category.slug === "gas-line-repair" ? "gas" : null)

  function getDefaultUrgency(): Schemas["Urgency"] {
    const symptomUrgency = symptom && getGuidance(category).symptoms[symptom]
    if (symptomUrgency && !reportedHazard) return symptomUrgency
    // The description of preventive work often mentions fire without reporting one.
    if (!category.isRepair && hazard !== "gas") return "flexible"
    return hazard ? "emergency" : "within_48h"
  }

  return { hazard, urgency: chosenUrgency ?? getDefaultUrgency() }
}
