import { normalizeSearchText } from "utils/text"

export type Hazard = "gas" | "fire"

// Every pattern covers English and Spanish, whatever the app's language is.

/** A negation with its object, as in "no smoke or sparks" and "no huele a gas". */
const NEGATED_PHRASE =
  /\b(no|not|without|dont|doesnt|isnt|wont|stopped|sin|ni)( any| see| hay| hace| sale| echa)? \w+( (or|o) \w+)?/g

const FALSE_POSITIVE_PHRASE =
  /\b(fire[ -](alarm|door|exit|extinguisher|inspect|marshal|pit|sprinkler|suppression|system|up)|(wood|to).fire|smoke (alarm|detector)|(alarma|detector)\w* de (humo|incendio)|contra incendio)/g

const GAS_PATTERNS = [
  /\b(smell\w*|odou?r|leak\w*|huele|huelo|olor|fuga|escape)( \w+){0,3} (gas|propane|propano)\b/,
  /\b(gas|propane)( \w+){0,2} (smell|odou?r|leak)/,
  /\b(rotten egg|huevos? podrido)/,
]

const FIRE_PATTERNS = [
  /\b(fire|smoke|smoking|spark(s|ed|ing)|arcing|in flames)\b/,
  /\b(burn(ing|t)( \w+)? smell|smell\w*( \w+){0,2} burn)/,
  /\b(incendi\w+|(hay|prendio|agarro) fuego|en llamas|humo|humea\w*|chisp(as|azo|ea)\w*|a quemado)\b|^fuego\W*$/,
]

export function detectHazard(text: string): Hazard | null {
  const filteredText = normalizeSearchText(text)
    .replace(/['’]/g, "")
    .replace(/ +/g, " ")
    .replace(NEGATED_PHRASE, ".")
    .replace(FALSE_POSITIVE_PHRASE, ".")
  if (GAS_PATTERNS.some((pattern) => pattern.test(filteredText))) return "gas"
  if (FIRE_PATTERNS.some((pattern) => pattern.test(filteredText))) return "fire"
  return null
}
