import i18n from "locales/i18n"
import type { JobDetail } from "services/api/jobs"
import type { VendorMatch } from "services/api/matches"
import { formatDuration } from "utils/durationFormat"
import { formatApplicableRate } from "utils/rates"
import { joinDetails } from "utils/text"
import { describeAbsence, describeInsurance } from "utils/vendorAvailability"
import { describeRating, formatAcceptanceRate } from "../vendorRecord"

/** "$110/h + $75 trip · Rated 4.8" */
export function describePriceAndRating(match: VendorMatch): string {
  return joinDetails([
    formatApplicableRate(match.applicableRate, match.tripFee, match.currency),
    describeRating(match),
  ])
}

/** "Accepts 96%, usually in 9 min" */
export function describeAcceptance(match: VendorMatch): string {
  const rate = formatAcceptanceRate(match)
  if (!rate) return i18n.t("coordinator:match.newVendor")
  if (match.meanAcceptanceSeconds === null)
    return i18n.t("coordinator:match.neverAccepted")
  const duration = formatDuration(Math.max(1, match.meanAcceptanceSeconds / 60))
  return i18n.t("coordinator:match.acceptance", { rate, duration })
}

/** Lists the reasons not to assign `job` to `match`. Empty if there is none. */
export function describeDrawbacks(match: VendorMatch, job: JobDetail): string {
  if (match.isBlocked) return i18n.t("coordinator:match.blocked")
  const insurance = describeInsurance(match, job.location.timezone)
  return joinDetails([
    match.returnReason &&
      i18n.t(`coordinator:match.returned.${match.returnReason}`),
    !match.hasUsers && i18n.t("coordinator:match.noUsers"),
    !match.isInArea && i18n.t("coordinator:match.outsideArea"),
    describeAbsence(match, job.location.timezone),
    job.urgency === "emergency" &&
      !match.acceptsEmergencies &&
      i18n.t("vendor:availability.noEmergencies"),
    insurance?.isWarning && insurance.text,
  ])
}

/** Lists what ranks `match` above a higher score. Empty if nothing does. */
export function describeAdvantages(match: VendorMatch): string {
  return joinDetails([
    match.isPreferred && i18n.t("coordinator:match.preferred"),
    match.isCallbackVendor && i18n.t("coordinator:match.didLastRepair"),
  ])
}
