import { createContext } from "react"
import type { DateRange } from "utils/dates"

export type CalendarOptions = {
  /** A single day has equal `from` and `to`. */
  selection: DateRange | null
  onSelect: (date: string) => void
  minDate?: string
  maxDate?: string
}

/** react-native-calendars passes no custom props to its `dayComponent`. */
export const CalendarContext = createContext<
  (CalendarOptions & { today: string }) | null
>(null)
