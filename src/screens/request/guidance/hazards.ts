import { normalizeSearchText } from "utils/text"

export const HAZARDS = ["gas", "fire", "shock"] as const

export type Hazard = (typeof HAZARDS)[number]

// A match only highlights the safety question, so these ignore context and
// negation. Each covers English and Spanish, whatever the app's language is.
const HAZARD_WORDS = [
  /\b(ga[sz]+(y|es)?|propan[eo]|butan[eo]|lpg?|co2?|fumes?|tufo)\b/,
  /\b(monoxid|rotten egg|huevos? podrido|sul(f|ph)ur|azufre|hiss|silb|sise)/,
  /\b(dizz|light.?headed|headache|nause|faint|passed out|mare[ao]|desmay|dolor de cabeza)/,
  /\b(fire|fla[mr]|a?blaz|alight|glow|smok|smou?lder|scorch|singed|charred|melt|soot|explo|blew up|burn(s|t|ed|ing)?\b)/,
  /\b(fuego|lumbre|incendi|llamas?\b|llamarada|hum[oe]\b|humea|humare|quem|ard(e|io|iendo)\b|derr[ei]t|se prendio|trono|chamusc|estall)/,
  /\b(spark|arc(s|ed|ing)?\b|shock|zap|tingl|jolt|electrocut|short(ed|ing|.circuit)|flash\b)/,
  /\b(electric|wir(es?|ing)\b|cord\b|outlet|socket|enchufe|tomacorriente)/,
  /\b(chisp|toques?\b|descarga|calambr|corrientazo|d(a|io) (la )?corriente|corto|cables?\b)/,
]

export function mentionsHazard(text: string): boolean {
  const normalizedText = normalizeSearchText(text)
  return HAZARD_WORDS.some((pattern) => pattern.test(normalizedText))
}
