import {
  getLocationValues,
  useLocationForm,
} from "components/AddressFields/useLocationForm"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import LocationFields from "components/LocationFields/LocationFields"
import { useEdit } from "hooks/useEdit"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useLocation } from "services/api/locations"
import { useApiWrite } from "services/api/useApiWrite"
import { formatTimeZone } from "utils/dateFormat"
import { useDefaultTimeZone } from "./useDefaultTimeZone"

function NewLocationForm() {
  const { t } = useTranslation("account")
  const createLocation = useApiWrite("POST /locations")
  const form = useLocationForm({ timezone: useDefaultTimeZone() })
  return (
    <FormScreen
      title={t("location.newTitle")}
      form={form}
      onSave={createLocation.mutate}
      isSaving={createLocation.isPending}
      successMessage={t("location.added")}
    >
      <LocationFields form={form} />
    </FormScreen>
  )
}

function ExistingLocationForm({ locationId }: { locationId: string }) {
  const { t } = useTranslation("account")
  const location = useLocation(locationId)
  const updateLocation = useApiWrite("PATCH /locations/{locationId}", {
    params: { path: { locationId } },
  })
  const form = useLocationForm(location.data)
  const saveEdit = useEdit({
    form,
    record: location.data,
    getValues: getLocationValues,
    getValueLabels: ({ timezone }) => ({ timezone: formatTimeZone(timezone) }),
    mutation: updateLocation,
  })

  if (!location.data) {
    return <FormFallbackScreen title={t("location.edit")} query={location} />
  }
  return (
    <FormScreen
      title={t("location.edit")}
      form={form}
      onSave={saveEdit}
      isSaving={updateLocation.isPending}
      successMessage={t("location.saved")}
    >
      <LocationFields form={form} />
    </FormScreen>
  )
}

export default function LocationFormScreen({
  route,
}: ScreenProps<"LocationForm">) {
  const locationId = route.params?.locationId
  return locationId ? (
    <ExistingLocationForm key={locationId} locationId={locationId} />
  ) : (
    <NewLocationForm />
  )
}
