import i18n from "locales/i18n"
import type { VendorMatch } from "services/api/matches"
import { formatDuration } from "utils/durationFormat"
import { formatApplicableRate } from "utils/rates"
import { joinDetails } from "utils/text"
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

/** Describes what lowers the rank of `match`. Empty if nothing does. */
export function describeDrawbacks(match: VendorMatch): string {
  return joinDetails([
    match.returnReason &&
      i18n.t(`coordinator:match.returned.${match.returnReason}`),
    !match.hasUsers && i18n.t("coordinator:match.noUsers"),
    !match.isInArea && i18n.t("coordinator:match.outsideArea"),
  ])
}
