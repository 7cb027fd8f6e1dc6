import PickerSheet from "components/PickerSheet/PickerSheet"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { moveArchivedLast } from "utils/moveArchivedLast"
import { joinDetails } from "utils/text"

type Props = {
  isOpen: boolean
  onClose: () => void
  /** Null selects all locations. */
  locationId: string | null
  onSelect: (locationId: string | null) => void
  /** For a screen that shows history. */
  includesArchived?: boolean
}

/** Selects the location by which a screen is filtered. */
export default function LocationSheet({
  locationId,
  includesArchived,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("restaurant")
  const locations = useLocations({ includeArchived: includesArchived })
  const locationOptions = moveArchivedLast(locations.data ?? []).map(
    (location) => ({
      value: location.id,
      label: location.name,
      subtitle: joinDetails([
        location.isArchived && t("archivedLocation"),
        `${location.street}, ${location.city}`,
      ]),
    })
  )

  return (
    <PickerSheet
      {...sheetProps}
      title={t("location")}
      options={[{ value: null, label: t("allLocations") }, ...locationOptions]}
      value={locationId}
    />
  )
}
