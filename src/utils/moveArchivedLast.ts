export function moveArchivedLast<Row extends { isArchived: boolean }>(
  rows: Row[] = []
): Row[] {
  return [
    ...rows.filter((row) => !row.isArchived),
    ...rows.filter((row) => row.isArchived),
  ]
}
