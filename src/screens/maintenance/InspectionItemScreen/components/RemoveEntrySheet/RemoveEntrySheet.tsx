import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import type { ServiceEntry } from "services/api/inspections"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDate } from "utils/dateFormat"

type Props = SheetVisibilityProps & { entry: ServiceEntry }

export default function RemoveEntrySheet({ entry, ...sheetProps }: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const removeService = useApiWrite("DELETE /external-services/{serviceId}", {
    params: { path: { serviceId: entry.id } },
    showsErrorInline: true,
  })

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("externalService.removeTitle")}
      message={t("externalService.removeMessage", {
        provider: entry.providerName,
        date: formatDate(entry.doneOn, "long"),
      })}
      confirmLabel={t("common:actions.remove")}
      onConfirm={() =>
        removeService.mutate(undefined, { onSuccess: sheetProps.onClose })
      }
      isLoading={removeService.isPending}
      error={removeService.error}
    />
  )
}
