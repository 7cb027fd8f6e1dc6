import i18n from "locales/i18n"
import { formatNearDate } from "./dateFormat"
import { countDaysBetween, getToday, getZonedDate } from "./dates"

type PaymentNotice = { reference: string; sentAt: string }

type UnpaidInvoice = { dueOn: string; paymentNotice?: PaymentNotice | null }

type DueStatus = { text: string; tone: "neutral" | "accent" | "info" }

/** A reference that doesn't name its method, such as "4512" or "#4512". */
const BARE_NUMBER = /^#?\d[\d -]*$/

/** "Check 4512 sent Jan 6" */
export function describePaymentNotice(
  { reference, sentAt }: PaymentNotice,
  timeZone: string
): string {
  const key = BARE_NUMBER.test(reference) ? "numberSent" : "sent"
  const date = formatNearDate(getZonedDate(sentAt, timeZone), timeZone)
  return i18n.t(`payments:due.${key}`, { reference, date })
}

/** "Due Feb 3", "4 days overdue" or the payment notice, in the location's `timeZone`. */
export function describeDueStatus(
  { dueOn, paymentNotice }: UnpaidInvoice,
  timeZone: string
): DueStatus {
  if (paymentNotice) {
    return {
      text: describePaymentNotice(paymentNotice, timeZone),
      tone: "info",
    }
  }
  const overdueDayCount = countDaysBetween(dueOn, getToday(timeZone))
  if (overdueDayCount > 0) {
    const text = i18n.t("payments:due.overdue", { count: overdueDayCount })
    return { text, tone: "accent" }
  }
  const text =
    overdueDayCount === 0
      ? i18n.t("payments:due.today")
      : i18n.t("payments:due.date", { date: formatNearDate(dueOn, timeZone) })
  return { text, tone: "neutral" }
}
