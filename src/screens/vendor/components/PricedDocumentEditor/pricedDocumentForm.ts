import Big from "big.js"
import i18n from "locales/i18n"
import type { UseFormReturn } from "react-hook-form"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import type { FormPdf, FormPhoto } from "services/api/uploads"
import { createUuid } from "utils/createUuid"
import { formatDecimalInput, parseDecimal } from "utils/decimalInput"
import { createDecimalSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const MAX_LINE_COUNT = 100
/** The API's "other" line with a negative price is a "discount" with a positive one. */
export const LINE_KINDS = [
  "labour",
  "parts",
  "trip",
  "other",
  "discount",
] as const

export const lineSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: createTextSchema({ max: 200 }),
  qty: createDecimalSchema({ min: 0.01, max: 9999.99 }),
  unitPrice: createDecimalSchema(),
  isAfterHours: z.boolean(),
})

const evidenceSchema = z.object({
  diagnosis: createTextSchema({ min: 0, max: 2000 }),
  photos: z.custom<FormPhoto[]>(),
  /** 0 for no guarantee. */
  guaranteeDays: z.number(),
})

const invoiceSchema = z.object({
  /** Null until it is typed or sent, so that a draft keeps no outdated suggestion. */
  number: createTextSchema({ min: 0, max: 21 }).nullable(),
  pdf: z.custom<FormPdf | null>(),
})

// `clientId` is stored in the draft, so that a resubmission is idempotent.
export const pricedDocumentSchema = z.object({
  clientId: z.string(),
  lines: z.array(lineSchema),
  /** Only a quote has it. */
  evidence: evidenceSchema.optional(),
  invoice: invoiceSchema.optional(),
})

export type EvidenceValues = z.infer<typeof evidenceSchema>
export type InvoiceValues = z.infer<typeof invoiceSchema>
export type LineValues = z.infer<typeof lineSchema>
export type PricedDocumentValues = z.infer<typeof pricedDocumentSchema>
export type PricedDocumentForm = UseFormReturn<PricedDocumentValues>
export type PricedDocumentSubmission = Schemas["InvoiceInputRequest"] & {
  evidence?: EvidenceValues
  invoice?: InvoiceValues
}

type RateCard = JobDetail["rateCard"]

export function convertToLineValues(line: Schemas["Line"]): LineValues {
  const unitPrice = Big(line.unitPrice)
  return {
    kind: unitPrice.lt(0) ? "discount" : line.kind,
    description: line.description,
    qty: formatDecimalInput(line.qty),
    unitPrice: formatDecimalInput(unitPrice.abs(), 2),
    isAfterHours: line.isAfterHours,
  }
}

/** `line` is the output of `lineSchema`. */
export function convertToApiLine(
  line: LineValues
): Schemas["LineInputRequest"] {
  const { kind, unitPrice } = line
  return kind === "discount"
    ? { ...line, kind: "other", unitPrice: Big(0).minus(unitPrice).toFixed(2) }
    : { ...line, kind }
}

export function createPricedDocumentValues(
  lines: readonly Schemas["Line"][],
  evidence?: EvidenceValues,
  invoice?: InvoiceValues
): PricedDocumentValues {
  return {
    clientId: createUuid(),
    lines: lines.map(convertToLineValues),
    evidence,
    invoice: invoice && { ...invoice, number: null },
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
  const hasDefaultDescription = agreedRate !== undefined || kind === "discount"
  return {
    kind,
    description: hasDefaultDescription
      ? i18n.t(`pricedDocument.kinds.${kind}`)
      : "",
    qty: "1",
    unitPrice: formatDecimalInput(agreedRate, 2),
    isAfterHours: false,
  }
}

export function isFlatDiscount({ kind, qty }: LineValues): boolean {
  return kind === "discount" && qty === "1"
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
