import en from "locales/en/request.json"
import es from "locales/es/request.json"
import { createRequestValues, requestSchema } from "../../requestForm"
import { triageRequest } from "../triage"

const WALK_IN = {
  slug: "walk-in-cooler-repair",
  group: "refrigeration",
  isRepair: true,
}
const REACH_IN = { ...WALK_IN, slug: "reach-in-fridge-repair" }
const RANGE = { slug: "range-repair", group: "cooking", isRepair: true }
const GAS_LINE = { slug: "gas-line-repair", group: "plumbing", isRepair: true }
const HOOD_CLEANING = {
  slug: "hood-cleaning",
  group: "hoods_and_grease",
  isRepair: false,
}

function triageValues(category, values = {}) {
  return triageRequest(category, createRequestValues(values))
}

test("a warm walk-in is an emergency", () => {
  expect(triageValues(WALK_IN, { symptom: "notCold" }).urgency).toBe(
    "emergency"
  )
})

test("a warm reach-in can wait 48 hours", () => {
  expect(triageValues(REACH_IN, { symptom: "notCold" }).urgency).toBe(
    "within_48h"
  )
})

test("the user's urgency overrides the symptom's", () => {
  const values = { symptom: "notCold", chosenUrgency: "flexible" }

  expect(triageValues(WALK_IN, values).urgency).toBe("flexible")
})

test("a non-repair category stays flexible when the description mentions fire", () => {
  const values = { description: "Grease build-up is a fire risk." }

  expect(triageValues(HOOD_CLEANING, values).urgency).toBe("flexible")
})

test.each([
  ["a chip", RANGE, { symptom: "gasSmell" }],
  ["the service", GAS_LINE, {}],
  [
    "typed text",
    RANGE,
    { symptom: "notHeating", description: "Smells of gas" },
  ],
])("a gas hazard from %s is an emergency", (_source, category, values) => {
  expect(triageValues(category, values)).toEqual({
    hazard: "gas",
    urgency: "emergency",
  })
})

test("every chip's sentence is a valid description in both languages", () => {
  const invalidSymptoms = [en, es]
    .flatMap(({ symptoms }) => Object.values(symptoms))
    .filter(
      ({ sentence }) =>
        !requestSchema.shape.description.safeParse(sentence).success
    )

  expect(invalidSymptoms).toEqual([])
})
