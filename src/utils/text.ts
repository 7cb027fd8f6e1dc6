/** Joins the non-empty `details` with middle dots: "#1042 · Canal Street". */
export function joinDetails(
  details: readonly (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(" · ")
}

/** Apostrophes, quotation marks and primes, and the accents typed for them. */
const QUOTES = /['"`«»´\u02b9-\u02bd\u2018-\u201f\u2032\u2033]/g
const DASHES = /[-\u2010-\u2015\u2212]+/g
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g

/** Removes case, accents, quotes and outer spaces, for comparing text with a query. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(QUOTES, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-")
    .toLowerCase()
    .trim()
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** "Marcus" for "Marcus Bell". */
export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/s, "")
}
