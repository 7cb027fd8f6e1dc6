import type requestText from "locales/en/request.json"
import type { Category, CategoryGroup } from "services/api/categories"
import type { Schemas } from "services/api/types"

export type Symptom = keyof typeof requestText.symptoms
export type SelfCheck = Schemas["SelfCheck"]

type Guidance = {
  /** Each symptom chip, in order, with the urgency that it sets by default. */
  symptoms: Partial<Record<Symptom, Schemas["Urgency"]>>
  /** None may need tools, or involve panels, roofs, gas lines or refrigerant. */
  selfChecks?: SelfCheck[]
}

const FRIDGE: Guidance = {
  symptoms: {
    notCold: "within_48h",
    leaking: "within_48h",
    icedUp: "within_48h",
    noisy: "flexible",
  },
  selfChecks: ["power", "setPoint", "defrost", "doorSeal", "fanClear"],
}

const WALK_IN: Guidance = {
  ...FRIDGE,
  symptoms: { ...FRIDGE.symptoms, notCold: "emergency" },
}

const ICE_MACHINE: Guidance = {
  symptoms: {
    noIce: "within_48h",
    poorIce: "within_48h",
    leaking: "within_48h",
    noisy: "flexible",
  },
  selfChecks: ["power", "iceSwitch", "binSensor", "ventsClear"],
}

const COOKING: Guidance = {
  symptoms: {
    notHeating: "within_48h",
    wrongTemperature: "within_48h",
    gasSmell: "emergency",
    sparks: "emergency",
  },
}

const FRYER: Guidance = {
  symptoms: {
    wontLight: "within_48h",
    leakingOil: "within_48h",
    ...COOKING.symptoms,
  },
  selfChecks: ["power", "oilLevel", "setPoint"],
}

const DISHWASHER: Guidance = {
  symptoms: {
    wontStart: "within_48h",
    notCleaning: "within_48h",
    notDraining: "within_48h",
    leaking: "within_48h",
  },
  selfChecks: ["power", "chemicals", "sprayArms", "hotWater"],
}

const HVAC: Guidance = {
  symptoms: {
    noCooling: "within_48h",
    noHeat: "within_48h",
    leaking: "within_48h",
    noisy: "flexible",
    gasSmell: "emergency",
  },
  selfChecks: ["thermostat", "ventsClear", "thaw"],
}

const DRAIN: Guidance = {
  symptoms: {
    slowDrain: "flexible",
    blocked: "within_48h",
    badSmell: "flexible",
    sewage: "emergency",
  },
  selfChecks: ["plunge"],
}

const PLUMBING: Guidance = {
  symptoms: {
    leaking: "within_48h",
    blocked: "within_48h",
    noHotWater: "emergency",
    flooding: "emergency",
  },
}

const GAS_LINE: Guidance = {
  symptoms: { gasSmell: "emergency", noGas: "emergency", worn: "within_48h" },
}

const ELECTRICAL: Guidance = {
  symptoms: {
    notWorking: "within_48h",
    breakerTrips: "within_48h",
    noPower: "emergency",
    sparks: "emergency",
  },
}

const EXHAUST_FAN: Guidance = {
  symptoms: {
    notExtracting: "emergency",
    noisy: "within_48h",
    sparks: "emergency",
  },
}

const PESTS: Guidance = {
  symptoms: {
    pestsSeen: "within_48h",
    inspectionSoon: "within_48h",
    due: "flexible",
  },
}

const MACHINE: Guidance = {
  symptoms: {
    wontStart: "within_48h",
    worksPoorly: "within_48h",
    broken: "within_48h",
    sparks: "emergency",
  },
}

const OTHER_REPAIR: Guidance = {
  symptoms: {
    notWorking: "within_48h",
    broken: "within_48h",
    worn: "flexible",
    unsafe: "emergency",
  },
}

const ROUTINE_GUIDANCE: Guidance = {
  symptoms: {
    due: "flexible",
    inspectionSoon: "within_48h",
    needsPrice: "flexible",
  },
}

export const GUIDANCE_BY_SLUG: Partial<Record<string, Guidance>> = {
  "walk-in-cooler-repair": WALK_IN,
  "walk-in-freezer-repair": WALK_IN,
  "ice-machine-repair": ICE_MACHINE,
  "door-gasket-replacement": OTHER_REPAIR,
  "fryer-repair": FRYER,
  "dishwasher-repair": DISHWASHER,
  "glasswasher-repair": DISHWASHER,
  "stainless-welding": OTHER_REPAIR,
  "drain-clearing": DRAIN,
  "sewer-line-repair": { symptoms: DRAIN.symptoms },
  "gas-line-repair": GAS_LINE,
  "exhaust-fan-repair": EXHAUST_FAN,
  "air-curtain-repair": MACHINE,
  "pest-control": PESTS,
  "rodent-control": PESTS,
  "fly-control": PESTS,
}

const REPAIR_GUIDANCE_BY_GROUP: Partial<Record<CategoryGroup, Guidance>> = {
  refrigeration: FRIDGE,
  cooking: COOKING,
  kitchen_equipment: MACHINE,
  beverage: MACHINE,
  plumbing: PLUMBING,
  hvac: HVAC,
  electrical: ELECTRICAL,
  technology: MACHINE,
}

export function getGuidance({ slug, group, isRepair }: Category): Guidance {
  const generalGuidance = isRepair
    ? (REPAIR_GUIDANCE_BY_GROUP[group] ?? OTHER_REPAIR)
    : ROUTINE_GUIDANCE
  return GUIDANCE_BY_SLUG[slug] ?? generalGuidance
}
