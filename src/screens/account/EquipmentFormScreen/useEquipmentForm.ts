import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import type { Equipment } from "services/api/equipment"
import type { FormPhoto } from "services/api/uploads"
import { formatDecimalInput } from "utils/decimalInput"
import {
  createChoiceSchema,
  createOptionalDecimalSchema,
  createTextSchema,
  optionalDateSchema,
} from "utils/validation"
import { z } from "zod/v3"

const optionalTextSchema = createTextSchema({ min: 0, max: 120 })

const schema = z.object({
  label: createTextSchema({ max: 120 }),
  categoryId: createChoiceSchema(),
  area: optionalTextSchema,
  make: optionalTextSchema,
  model: optionalTextSchema,
  serial: optionalTextSchema,
  installedOn: optionalDateSchema,
  warrantyEndsOn: optionalDateSchema,
  replacementCost: createOptionalDecimalSchema(),
  dataPlatePhotos: z.custom<FormPhoto[]>(),
})

export type EquipmentForm = UseFormReturn<
  z.input<typeof schema>,
  unknown,
  z.output<typeof schema>
>

export function getEquipmentValues(
  equipment?: Equipment
): z.input<typeof schema> {
  return {
    label: equipment?.label ?? "",
    categoryId: equipment?.categoryId ?? "",
    area: equipment?.area ?? "",
    make: equipment?.make ?? "",
    model: equipment?.model ?? "",
    serial: equipment?.serial ?? "",
    installedOn: equipment?.installedOn ?? "",
    warrantyEndsOn: equipment?.warrantyEndsOn ?? "",
    replacementCost: formatDecimalInput(equipment?.replacementCost),
    dataPlatePhotos: equipment?.dataPlatePhoto
      ? [equipment.dataPlatePhoto]
      : [],
  }
}

export function useEquipmentForm(equipment?: Equipment): EquipmentForm {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: getEquipmentValues(equipment),
  })
}
