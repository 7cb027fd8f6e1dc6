import i18n from "locales/i18n"
import type { Vendor } from "services/api/vendors"
import { formatDate } from "./dateFormat"
import { countDaysBetween, getToday } from "./dates"

const INSURANCE_WARNING_DAYS = 30

/** Returns `unavailableUntil`, or null once that day has passed in `timeZone`. */
export function getAbsenceEnd(
  { unavailableUntil }: Pick<Vendor, "unavailableUntil">,
  timeZone?: string
): string | null {
  const isAway = unavailableUntil && unavailableUntil >= getToday(timeZone)
  return isAway ? unavailableUntil : null
}

/** "Away until Jan 18", or undefined if `vendor` is not away. */
export function describeAbsence(
  vendor: Pick<Vendor, "unavailableUntil">,
  timeZone?: string
): string | undefined {
  const absenceEnd = getAbsenceEnd(vendor, timeZone)
  if (!absenceEnd) return undefined
  const date = formatDate(absenceEnd, "monthDay")
  return i18n.t("vendor:availability.away", { date })
}

/** Undefined for an unknown date. `isWarning` starts 30 days before the expiry. */
export function describeInsurance(
  { insuranceExpiresOn }: Pick<Vendor, "insuranceExpiresOn">,
  timeZone?: string
): { text: string; isWarning: boolean } | undefined {
  if (!insuranceExpiresOn) return undefined
  const date = formatDate(insuranceExpiresOn)
  const dayCount = countDaysBetween(getToday(timeZone), insuranceExpiresOn)
  if (dayCount > INSURANCE_WARNING_DAYS) {
    return {
      text: i18n.t("vendor:insurance.valid", { date }),
      isWarning: false,
    }
  }
  const status = dayCount < 0 ? "expired" : "expiring"
  return {
    text: i18n.t(`vendor:insurance.${status}`, { date }),
    isWarning: true,
  }
}
