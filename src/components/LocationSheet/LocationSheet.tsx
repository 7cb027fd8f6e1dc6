import PickerSheet from "components/PickerSheet/PickerSheet"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"

type Props = {
  isOpen: boolean
  onClose: () => void
  /** Null selects all locations. */
  locationId: string | null
  onSelect: (locationId: string | null) => void
}

/** Selects the location by which a screen is filtered. */
export default function LocationSheet({ locationId, ...sheetProps }: Props) {
  const { t } = useTranslation("restaurant")
  const locations = useLocations()
  const locationOptions = (locations.data ?? []).map((location) => ({
    value: location.id,
    label: location.name,
    subtitle: `${location.street}, ${location.city}`,
  }))

  return (
    <PickerSheet
      {...sheetProps}
      title={t("location")}
      options={[{ value: null, label: t("allLocations") }, ...locationOptions]}
      value={locationId}
    />
  )
}
