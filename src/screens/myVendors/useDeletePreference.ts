import type { UseMutationResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { useCustomWrite } from "services/api/useApiWrite"
import type { VendorPreference } from "services/api/vendorPreferences"
import { showToast } from "services/toast/toast"

/** Deletes a block or a preference, then shows a toast that names `vendorName`. */
export function useDeletePreference(
  vendorName: string
): UseMutationResult<unknown, Error, VendorPreference> {
  const { t } = useTranslation("myVendors")
  return useCustomWrite("DELETE /vendor-preferences/{preferenceId}", {
    invalidatesOn: "settled",
    write: (send, { id }: VendorPreference) =>
      send({ params: { path: { preferenceId: id } } }),
    onSuccess: (_response, { kind }) =>
      showToast({
        message: t(`removed.${kind}`, { vendor: vendorName }),
        tone: "success",
      }),
  })
}
