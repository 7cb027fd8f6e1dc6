import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import IconButton from "components/IconButton/IconButton"
import { useDisclosure } from "hooks/useDisclosure"
import Archive from "lucide-react-native/icons/archive"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"

type Props = { location: Location }

export default function ArchiveButton({ location }: Props) {
  const { t } = useTranslation("account")
  const sheet = useDisclosure()
  const updateLocation = useApiWrite("PATCH /locations/{locationId}", {
    params: { path: { locationId: location.id } },
    showsErrorInline: true,
  })

  return (
    <>
      {!location.isArchived && (
        <IconButton
          icon={Archive}
          label={t("location.archive")}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDismissed={updateLocation.reset}
        isOnlineOnly
        title={t("location.archiveTitle", { name: location.name })}
        message={t("location.archiveMessage")}
        confirmLabel={t("location.archiveConfirm")}
        onConfirm={() =>
          updateLocation.mutate(
            { isArchived: true },
            { onSuccess: sheet.close }
          )
        }
        isLoading={updateLocation.isPending}
        error={updateLocation.error}
      />
    </>
  )
}
