import { type CategoryGroup, useCategories } from "services/api/categories"

type GroupNames = {
  /** Returns an empty string until the catalog has loaded. */
  getGroupName: (group: CategoryGroup | null) => string
  formatGroups: (groups: readonly CategoryGroup[]) => string
}

export function useGroupNames(): GroupNames {
  const categories = useCategories().data

  function getGroupName(group: CategoryGroup | null): string {
    const category = categories?.find((candidate) => candidate.group === group)
    return category?.groupName ?? ""
  }

  return {
    getGroupName,
    formatGroups: (groups) =>
      groups.map(getGroupName).filter(Boolean).join(", "),
  }
}
