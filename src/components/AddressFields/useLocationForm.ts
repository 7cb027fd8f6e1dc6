import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { getTimeZone } from "react-native-localize"
import {
  createChoiceSchema,
  createTextSchema,
  phoneSchema,
} from "utils/validation"
import { z } from "zod/v3"

const locationSchema = z.object({
  name: createTextSchema({ max: 120 }),
  street: createTextSchema({ max: 200 }),
  city: createTextSchema({ max: 120 }),
  postcode: createTextSchema({ max: 12 }),
  timezone: createChoiceSchema(),
  phone: phoneSchema,
  accessNotes: createTextSchema({ min: 0, max: 1000 }),
})

type LocationValues = z.infer<typeof locationSchema>

export type LocationForm = UseFormReturn<LocationValues>

export function getLocationValues({
  name = "",
  street = "",
  city = "",
  postcode = "",
  timezone = getTimeZone(),
  phone = "",
  accessNotes = "",
}: Partial<LocationValues> = {}): LocationValues {
  return { name, street, city, postcode, timezone, phone, accessNotes }
}

export function useLocationForm(
  location?: Partial<LocationValues>
): LocationForm {
  return useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: getLocationValues(location),
  })
}
