import en from "locales/en/request.json"
import es from "locales/es/request.json"
import { createRequestValues, requestSchema } from "../../requestForm"
import { getGuidance, GUIDANCE_BY_SLUG } from "../symptoms"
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

test("a hazard's chip shows its advice", () => {
  expect(triageValues(RANGE, { symptom: "gasSmell" })).toMatchObject({
    hazards: ["gas"],
    urgency: "emergency",
  })
})

test("a yes to the safety question shows all advice", () => {
  expect(triageValues(REACH_IN, { isHazardReported: true })).toMatchObject({
    hazards: ["gas", "fire", "shock"],
    urgency: "emergency",
  })
})

test("a gas line repair highlights the safety question", () => {
  expect(triageValues(GAS_LINE)).toEqual({
    hazards: [],
    isHazardSuspected: true,
    urgency: "emergency",
  })
})

test.each([
  "The gas wont stop leaking",
  "Flames are coming out of the back",
  "Carbon monoxide alarm is going off",
  "Se está saliendo el gas",
  "I smell gas by the range",
  "GAS LEAK",
  "strong odor of natural gas",
  "the gas line is leaking",
  "won't light and smells like gas",
  "rotten egg smell",
  "Huele mucho a gas",
  "no prende, hay una fuga de gas",
  "fryer caught fire",
  "outlet is sparking",
  "it won’t stop smoking",
  "smells like burning plastic",
  "no para de echar humo",
  "huele a quemado",
  "se prendió fuego",
  "it gave me a shock",
])(
  "%s highlights the safety question and suggests an emergency",
  (description) => {
    expect(triageValues(RANGE, { symptom: "notHeating", description })).toEqual(
      {
        hazards: [],
        isHazardSuspected: true,
        urgency: "emergency",
      }
    )
  }
)

test.each([
  "The gas fryer is leaking oil",
  "gas fryer won't heat",
  "the gasket is leaking",
  "no gas smell",
  "no smoke or sparks",
  "igniter is not sparking",
  "burner fails to fire",
  "fire extinguisher expired",
  "the grease is a fire risk",
  "smoke detector is chirping",
  "wood-fired oven has a cracked stone",
  "no huele a gas",
  "el detector de humo pita",
  "revisar el sistema contra incendios",
])("%s shows no advice and is no emergency", (description) => {
  expect(triageValues(RANGE, { description })).toMatchObject({
    hazards: [],
    urgency: "within_48h",
  })
})

test.each([
  ["walk-in is warm, food is spoiling", "emergency", WALK_IN],
  ["la cámara no enfría", "emergency", WALK_IN],
  ["the door handle is loose", "within_48h", WALK_IN],
  ["walk in stopped working overnight", "emergency", WALK_IN],
  ["light bulb is dead", "within_48h", WALK_IN],
  ["reach-in is warm", "within_48h", REACH_IN],
  ["the inspector is coming on Friday", "within_48h", HOOD_CLEANING],
])("%s suggests %s", (description, expected, category) => {
  expect(triageValues(category, { description }).urgency).toBe(expected)
})

test("an emergency chip's sentence is an emergency when typed, in both languages", () => {
  const categories = [
    ...Object.keys(GUIDANCE_BY_SLUG).map((slug) => ({ slug })),
    ...["plumbing", "electrical", "building"].map((group) => ({ group })),
  ].map((fields) => ({ ...fields, isRepair: true }))

  const missedSentences = categories.flatMap((category) =>
    Object.entries(getGuidance(category).symptoms)
      .filter(([, urgency]) => urgency === "emergency")
      .flatMap(([symptom]) =>
        [en, es].map(({ symptoms }) => symptoms[symptom].sentence)
      )
      .filter(
        (description) =>
          triageValues(category, { description }).urgency !== "emergency"
      )
  )

  expect(missedSentences).toEqual([])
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
