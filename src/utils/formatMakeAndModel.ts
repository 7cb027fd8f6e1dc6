import type { Equipment } from "services/api/equipment"

export function formatMakeAndModel({
  make,
  model,
}: Pick<Equipment, "make" | "model">): string {
  return `${make} ${model}`.trim()
}
