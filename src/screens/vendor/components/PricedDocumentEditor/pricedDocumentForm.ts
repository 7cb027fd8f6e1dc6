import type Big from "big.js"
import i18n from "locales/i18n"
import type { UseFormReturn } from "react-hook-form"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import type { FormPhoto } from "services/api/uploads"
import { createUuid } from "utils/createUuid"
import { formatDecimalInput, parseDecimal } from "utils/decimalInput"
import { createDecimalSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const MAX_LINE_COUNT = 100
export const LINE_KINDS = ["labour", "parts", "trip", "other"] as const

export const lineSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: createTextSchema({ max: 200 }),
  qty: createDecimalSchema({ min: 0.01, max: 9999.99 }),
  unitPrice: createDecimalSchema({ max: 999_999.99 }),
  isAfterHours: z.boolean(),
})

const evidenceSchema = z.object({
  diagnosis: createTextSchema({ min: 0, max: 2000 }),
  photos: z.custom<FormPhoto[]>(),
  /** 0 for no guarantee. */
  guaranteeDays: z.number(),
})

// `clientId` is stored in the draft, so that a resubmission is idempotent.
export const pricedDocumentSchema = z.object({
  clientId: z.string(),
  lines: z.array(lineSchema),
  /** Only a quote has it. */
  evidence: evidenceSchema.optional(),
})

export type EvidenceValues = z.infer<typeof evidenceSchema>
export type LineValues = z.infer<typeof lineSchema>
export type PricedDocumentValues = z.infer<typeof pricedDocumentSchema>
export type PricedDocumentForm = UseFormReturn<PricedDocumentValues>
export type PricedDocumentSubmission = Schemas["InvoiceInputRequest"] & {
  evidence?: EvidenceValues
}

type RateCard = JobDetail["rateCard"]

export function createPricedDocumentValues(
  lines: readonly Schemas["Line"][],
  evidence?: EvidenceValues
): PricedDocumentValues {
  return {
    clientId: createUuid(),
    lines: lines.map(({ kind, description, qty, unitPrice, isAfterHours }) => ({
      kind,
      description,
      qty: formatDecimalInput(qty),
      unitPrice: formatDecimalInput(unitPrice, 2),
      isAfterHours,
    })),
    evidence,
  }
}

/** Returns the `expectedValues` of a new quote or invoice. */
export function getDocumentIds({
  quotes,
  invoices,
}: JobDetail): Record<string, string | null> {
  const approvedQuote = quotes.find(({ status }) => status === "approved")
  return {
    latestQuoteId: quotes[0]?.id ?? null,
    approvedQuoteId: approvedQuote?.id ?? null,
    latestInvoiceId: invoices[0]?.id ?? null,
  }
}

export function createLine(
  kind: LineValues["kind"],
  rateCard: RateCard
): LineValues {
  const agreedRate = getAgreedRate({ kind, isAfterHours: false }, rateCard)
  return {
    kind,
    description: agreedRate ? i18n.t(`pricedDocument.kinds.${kind}`) : "",
    qty: "1",
    unitPrice: formatDecimalInput(agreedRate, 2),
    isAfterHours: false,
  }
}

export function getAgreedRate(
  { kind, isAfterHours }: Pick<LineValues, "kind" | "isAfterHours">,
  rateCard: RateCard
): string | undefined {
  if (kind === "trip") return rateCard?.tripFee
  if (kind !== "labour") return undefined
  return isAfterHours ? rateCard?.afterHoursRate : rateCard?.hourlyRate
}

/** Returns the price of `line` minus its rate in `rateCard`, if both exist. */
export function getRateDifference(
  line: LineValues,
  rateCard: RateCard
): Big | undefined {
  const agreedRate = getAgreedRate(line, rateCard)
  return agreedRate
    ? parseDecimal(line.unitPrice).value?.minus(agreedRate)
    : undefined
}
