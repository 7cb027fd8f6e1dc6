import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { intervalSchema } from "screens/maintenance/intervalSchema"
import type { Recommendation } from "services/api/recommendations"
import { formatDecimalInput } from "utils/decimalInput"
import {
  createChoiceSchema,
  createDecimalSchema,
  createTextSchema,
} from "utils/validation"
import { z } from "zod/v3"

const commonFields = {
  categoryId: createChoiceSchema(),
  equipmentId: z.string().nullable(),
  title: createTextSchema({ max: 120 }),
  reason: createTextSchema({ max: 800 }),
  estCost: createDecimalSchema(),
  priority: z.custom<Recommendation["priority"]>(),
}

const recommendationSchema = z.discriminatedUnion("isRecurring", [
  z.object({
    ...commonFields,
    isRecurring: z.literal(true),
    everyDays: intervalSchema,
    vendorId: createChoiceSchema(),
  }),
  z.object({
    ...commonFields,
    isRecurring: z.literal(false),
    everyDays: z.string().transform(() => null),
    vendorId: z.string().transform(() => null),
  }),
])

type RecommendationValues = z.input<typeof recommendationSchema>
export type RecommendationFields = z.output<typeof recommendationSchema>

export function getRecommendationValues(
  recommendation?: Recommendation
): RecommendationValues {
  const estCost = recommendation?.estCost
  return {
    categoryId: recommendation?.categoryId ?? "",
    equipmentId: recommendation?.equipmentId ?? null,
    title: recommendation?.title ?? "",
    reason: recommendation?.reason ?? "",
    estCost: estCost ? formatDecimalInput(estCost) : "",
    priority: recommendation?.priority ?? "medium",
    isRecurring: Boolean(recommendation?.everyDays),
    everyDays: String(recommendation?.everyDays ?? ""),
    vendorId: recommendation?.vendorId ?? "",
  }
}

export function useRecommendationForm(
  recommendation?: Recommendation
): UseFormReturn<RecommendationValues, unknown, RecommendationFields> {
  return useForm<RecommendationValues, unknown, RecommendationFields>({
    resolver: zodResolver(recommendationSchema),
    defaultValues: getRecommendationValues(recommendation),
  })
}
