import i18n from "locales/i18n"
import {
  createInstant,
  getZonedDate,
  getZonedTime,
  type TimeWindow,
} from "utils/dates"
import { z } from "zod/v3"

const timeSchema = z.object({ hour: z.number(), minute: z.number() })

const valuesSchema = z.object({
  startDate: z.string(),
  startTime: timeSchema,
  endDate: z.string(),
  endTime: timeSchema,
})

export type TimeOfDay = z.infer<typeof timeSchema>

/** A start and an end in the location's time zone. */
export type PeriodValues = z.infer<typeof valuesSchema>

export function getPeriodValues(
  { start, end }: TimeWindow,
  timeZone: string
): PeriodValues {
  return {
    startDate: getZonedDate(start, timeZone),
    startTime: getZonedTime(start, timeZone),
    endDate: getZonedDate(end, timeZone),
    endTime: getZonedTime(end, timeZone),
  }
}

export function createPeriodSchema(
  timeZone: string
): z.ZodType<TimeWindow, z.ZodTypeDef, PeriodValues> {
  return valuesSchema
    .transform(({ startDate, startTime, endDate, endTime }) => ({
      start: createInstant({ date: startDate, ...startTime }, timeZone),
      end: createInstant({ date: endDate, ...endTime }, timeZone),
    }))
    .refine(
      ({ start, end }) => start < end,
      () => ({
        path: ["endTime"],
        message: i18n.t("vendor:period.endBeforeStart"),
      })
    )
}
