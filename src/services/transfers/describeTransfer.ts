import i18n from "locales/i18n"
import { joinDetails } from "utils/text"
import type { Transfer } from "./Transfers"

/** Returns a status such as "Uploading 2 of 4 · 35%". */
export function describeTransfer({
  direction,
  position,
  fraction,
}: Transfer): string {
  const action =
    position && position.total > 1
      ? i18n.t("messaging:transfer.uploadPosition", position)
      : i18n.t(`messaging:transfer.${direction}`)
  if (fraction === null) return action
  return joinDetails([action, `${Math.floor(fraction * 100)}%`])
}
