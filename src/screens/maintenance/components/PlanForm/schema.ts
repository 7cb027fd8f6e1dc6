import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { intervalSchema } from "screens/maintenance/intervalSchema"
import type { Plan } from "services/api/plans"
import {
  createChoiceSchema,
  createDateSchema,
  createTextSchema,
} from "utils/validation"
import { z } from "zod/v3"

const planSchema = z.object({
  categoryId: createChoiceSchema(),
  vendorId: createChoiceSchema(),
  everyDays: intervalSchema,
  nextVisitDue: createDateSchema(),
  equipmentId: z.string().nullable(),
  description: createTextSchema({ min: 0, max: 1000 }),
})

export type PlanFields = z.output<typeof planSchema>

export function getPlanValues(
  plan?: Partial<Plan>
): z.input<typeof planSchema> {
  return {
    categoryId: plan?.categoryId ?? "",
    vendorId: plan?.vendorId ?? "",
    everyDays: String(plan?.everyDays ?? ""),
    nextVisitDue: plan?.nextVisitDue ?? "",
    equipmentId: plan?.equipmentId ?? null,
    description: plan?.description ?? "",
  }
}

export function usePlanForm(
  plan?: Partial<Plan>
): UseFormReturn<z.input<typeof planSchema>, unknown, PlanFields> {
  return useForm({
    resolver: zodResolver(planSchema),
    defaultValues: getPlanValues(plan),
  })
}
