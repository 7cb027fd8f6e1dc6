import { useMemo } from "react"
import type { Category } from "services/api/categories"
import type { Equipment } from "services/api/equipment"
import { createFuzzySearch, type Search } from "utils/fuzzySearch"

/**
 * Returns a search over the fields of `equipmentList` and their `categories`'
 * keywords.
 */
export function useEquipmentSearch(
  equipmentList: Equipment[] | undefined,
  categories: Category[] | undefined
): Search<Equipment> {
  return useMemo(
    () =>
      createFuzzySearch(
        equipmentList ?? [],
        ({ label, area, make, model, serial, categoryId }) => [
          label,
          area,
          make,
          model,
          serial,
          ...(categories?.find(({ id }) => id === categoryId)?.keywords ?? []),
        ]
      ),
    [equipmentList, categories]
  )
}
