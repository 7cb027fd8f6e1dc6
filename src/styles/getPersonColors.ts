import { type ColorPair, personColors } from "./theme"

/** Derives the colors from the random end of the UUID, so every phone shows the same. */
export function getPersonColors(userId: string): ColorPair {
  const index = Number.parseInt(userId.slice(-4), 16) % personColors.length
  return personColors[index] ?? personColors[0]
}
