import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import type { Vendor } from "services/api/vendors"

export default function ArchiveVendorButton({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  const sheet = useDisclosure()
  const update = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId: vendor.id } },
    showsErrorInline: true,
  })

  return (
    <>
      {vendor.active && (
        <TextButton
          isCentered
          label={t("vendor.archive")}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOnlineOnly
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDismissed={update.reset}
        title={t("vendor.archiveTitle", { vendor: vendor.name })}
        message={t("vendor.archiveMessage")}
        confirmLabel={t("vendor.archiveConfirm")}
        onConfirm={() =>
          update.mutate({ active: false }, { onSuccess: sheet.close })
        }
        isLoading={update.isPending}
        error={update.error}
      />
    </>
  )
}
