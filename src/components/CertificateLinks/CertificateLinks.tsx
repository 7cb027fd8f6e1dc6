import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import PhotoViewer from "components/PhotoViewer/PhotoViewer"
import { useExternalLinks } from "hooks/useExternalLinks"
import FileCheck from "lucide-react-native/icons/file-check"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = { certificates: readonly Schemas["Attachment"][] }

/** Opens a photo in `PhotoViewer`, and a PDF in the system's PDF viewer. */
export default function CertificateLinks({ certificates }: Props) {
  const { t } = useTranslation("job")
  const { openUrl } = useExternalLinks()
  const [photoUrl, setPhotoUrl] = useState<string>()

  if (certificates.length === 0) return null
  return (
    <ChipRow>
      {certificates.map(({ id, kind, url }, index) => (
        <Chip
          key={id}
          icon={FileCheck}
          label={t("visit.certificate", {
            count: certificates.length,
            position: index + 1,
          })}
          onPress={() => (kind === "photo" ? setPhotoUrl(url) : openUrl(url))}
        />
      ))}
      {photoUrl && (
        <PhotoViewer uris={[photoUrl]} onClose={() => setPhotoUrl(undefined)} />
      )}
    </ChipRow>
  )
}
