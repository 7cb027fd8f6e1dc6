/** Joins the non-empty `details` with middle dots: "#1042 · Canal Street". */
export function joinDetails(
  details: readonly (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(" · ")
}

/** Removes case, accents and outer spaces, for comparing text with a query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim()
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
