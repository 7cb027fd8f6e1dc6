import AppText from "components/AppText/AppText"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import type { VendorSuggestion } from "services/api/vendorPreferences"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { suggestion: VendorSuggestion }

export default function SuggestionSheet({ suggestion, ...sheetProps }: Props) {
  const { t } = useTranslation("myVendors")
  const deleteSuggestion = useApiWrite(
    "DELETE /vendor-suggestions/{suggestionId}",
    {
      params: { path: { suggestionId: suggestion.id } },
      showsErrorInline: true,
      invalidatesOn: "settled",
      onSuccess: sheetProps.onClose,
    }
  )

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={suggestion.name}
      subtitle={joinDetails([suggestion.phone, suggestion.email])}
      error={deleteSuggestion.error}
      primary={{
        label: t("suggestion.remove"),
        variant: "secondary",
        isIrreversible: true,
        isLoading: deleteSuggestion.isPending,
        onPress: () => deleteSuggestion.mutate(),
      }}
    >
      {suggestion.status === "declined" ? (
        <Notice
          tone="warning"
          title={t("suggestion.declined")}
          message={suggestion.declineReason}
        />
      ) : (
        <Notice
          title={t("suggestion.pending")}
          message={t("suggestion.pendingMessage")}
        />
      )}
      {suggestion.note ? <AppText>{suggestion.note}</AppText> : null}
    </Sheet>
  )
}
