import { zodResolver } from "@hookform/resolvers/zod"
import { getBusinessValues } from "components/BusinessFields/businessForm"
import { useForm, type UseFormReturn } from "react-hook-form"
import type { Vendor } from "services/api/vendors"
import type { z } from "zod/v3"
import { vendorSchema } from "./schema"

type VendorValues = z.input<typeof vendorSchema>

export function getVendorValues(vendor?: Vendor): VendorValues {
  return {
    ...getBusinessValues(vendor),
    name: vendor?.name ?? "",
    categoryIds: vendor?.categoryIds ?? [],
    serviceAreaPostcodes: vendor?.serviceAreaPostcodes.join(", ") ?? "",
    phone: vendor?.phone ?? "",
    dispatchEmail: vendor?.dispatchEmail ?? "",
    paymentInstructions: vendor?.paymentInstructions ?? "",
    acceptsEmergencies: vendor?.acceptsEmergencies ?? true,
    unavailableUntil: vendor?.unavailableUntil ?? "",
    insuranceExpiresOn: vendor?.insuranceExpiresOn ?? "",
  }
}

export function useVendorForm(
  vendor?: Vendor
): UseFormReturn<VendorValues, unknown, z.output<typeof vendorSchema>> {
  return useForm({
    resolver: zodResolver(vendorSchema),
    defaultValues: getVendorValues(vendor),
  })
}
