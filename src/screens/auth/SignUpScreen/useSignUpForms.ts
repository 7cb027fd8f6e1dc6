import { zodResolver } from "@hookform/resolvers/zod"
import {
  type LocationForm,
  useLocationForm,
} from "components/AddressFields/useLocationForm"
import { approvalLimitSchema } from "components/ApprovalLimitField/schema"
import { useForm, type UseFormReturn } from "react-hook-form"
import { getCountry, getTimeZone } from "react-native-localize"
import type { Regions } from "services/api/auth"
import type { Schemas } from "services/api/types"
import { findCountry, findCountryByTimeZone } from "utils/regions"
import { createChoiceSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"
import { newAccountSchema } from "../components/NewAccountFields/NewAccountFields"

const organisationSchema = z.object({
  name: createTextSchema({ max: 120 }),
  country: createChoiceSchema(),
  currency: createChoiceSchema(),
})

const approvalSchema = z.object({ approvalLimit: approvalLimitSchema })

/** One form for each step, so that a step validates only its own fields. */
export type SignUpForms = {
  organisation: UseFormReturn<z.input<typeof organisationSchema>>
  location: LocationForm
  approval: UseFormReturn<z.input<typeof approvalSchema>>
  account: UseFormReturn<z.input<typeof newAccountSchema>>
}

export function useSignUpForms(regions: Regions): SignUpForms {
  // The time zone reflects the device's location. Its region setting may not.
  const country =
    findCountryByTimeZone(regions, getTimeZone()) ??
    findCountry(regions, getCountry())
  return {
    organisation: useForm({
      resolver: zodResolver(organisationSchema),
      defaultValues: {
        name: "",
        country: country?.code ?? "",
        currency: country?.currency ?? "",
      },
    }),
    location: useLocationForm(),
    approval: useForm({
      resolver: zodResolver(approvalSchema),
      defaultValues: { approvalLimit: "" },
    }),
    account: useForm({
      resolver: zodResolver(newAccountSchema),
      defaultValues: { name: "", email: "", password: "" },
    }),
  }
}

/** Every form in `forms` must already be valid. */
export function buildSignUpBody(
  forms: SignUpForms
): Schemas["SignUpInputRequest"] {
  return {
    ...forms.account.getValues(),
    organisation: {
      ...forms.organisation.getValues(),
      ...approvalSchema.parse(forms.approval.getValues()),
    },
    location: forms.location.getValues(),
  }
}
