/** The columns, in the order by which the server ranks locations. */
export const FIGURE_NAMES = [
  "emergencies",
  "overdueInspections",
  "openJobs",
  "spending",
] as const

export type FigureName = (typeof FIGURE_NAMES)[number]
