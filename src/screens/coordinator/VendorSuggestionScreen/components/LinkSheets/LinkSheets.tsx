import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import PickerSheet from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useDisclosure } from "hooks/useDisclosure"
import { useSearchText } from "hooks/useSearchText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"
import { useApiWrite } from "services/api/useApiWrite"
import type { VendorSuggestion } from "services/api/vendorPreferences"
import type { Vendor } from "services/api/vendors"

type Props = SheetVisibilityProps & { suggestion: VendorSuggestion }

/** Selects the existing vendor that `suggestion` names, then confirms the link. */
export default function LinkSheets({ suggestion, ...pickerProps }: Props) {
  const { t } = useTranslation("myVendors")
  const { setText, search } = useSearchText()
  const [vendor, setVendor] = useState<Vendor>()
  const confirmation = useDisclosure()
  const vendors = usePagedQuery("/vendors", {
    params: { query: { active: true, search } },
    enabled: pickerProps.isOpen,
    keepsPreviousRows: true,
  })
  const linkSuggestion = useApiWrite(
    "POST /vendor-suggestions/{suggestionId}/link",
    {
      params: { path: { suggestionId: suggestion.id } },
      showsErrorInline: true,
      invalidatesOn: "settled",
      onSuccess: confirmation.close,
    }
  )

  function handleConfirmationDismissed() {
    setVendor(undefined)
    linkSuggestion.reset()
  }

  return (
    <>
      <PickerSheet
        {...pickerProps}
        title={t("review.link")}
        subtitle={suggestion.name}
        query={vendors}
        options={(vendors.data ?? []).map(({ id, name, phone }) => ({
          value: id,
          label: name,
          subtitle: phone,
        }))}
        onSearch={setText}
        onSelect={(vendorId) =>
          setVendor(vendors.data?.find(({ id }) => id === vendorId))
        }
        onDismissed={vendor && confirmation.open}
      />
      {vendor && (
        <ConfirmSheet
          isOnlineOnly
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
          onDismissed={handleConfirmationDismissed}
          title={t("review.linkTitle", { vendor: vendor.name })}
          message={t("review.linkMessage", {
            restaurant: suggestion.organisationName,
          })}
          confirmLabel={t("review.linkConfirm")}
          onConfirm={() => linkSuggestion.mutate({ vendorId: vendor.id })}
          isLoading={linkSuggestion.isPending}
          error={linkSuggestion.error}
        />
      )}
    </>
  )
}
