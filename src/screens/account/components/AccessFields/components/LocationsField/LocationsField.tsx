import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import FieldMessage from "components/FieldMessage/FieldMessage"
import PickerSheet from "components/PickerSheet/PickerSheet"
import Section from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"
import { type AccessValues, ALL_LOCATIONS } from "../../accessForm"

const MAX_CHIP_COUNT = 5

type Props = { locations: Location[] }

export default function LocationsField({ locations }: Props) {
  const { t } = useTranslation(["account", "common", "restaurant"])
  const canGiveAllLocations = useCurrentUser().locationIds === null
  const sheet = useDisclosure()
  const { field, fieldState } = useController<AccessValues, "locationIds">({
    name: "locationIds",
  })
  // The selection when the sheet opened. It is listed first, so no row moves on a press.
  const [pinnedIds, setPinnedIds] = useState(field.value)

  const hasAllLocations = field.value.includes(ALL_LOCATIONS)
  const selectedIds = hasAllLocations ? [] : field.value
  const values = hasAllLocations ? [ALL_LOCATIONS] : selectedIds
  const listedLocations = [
    ...locations.filter(({ id }) => pinnedIds.includes(id)),
    ...locations.filter(
      ({ id, isArchived }) => !isArchived && !pinnedIds.includes(id)
    ),
  ]
  const options = listedLocations.map((location) => ({
    value: location.id,
    label: location.name,
    subtitle: joinDetails([
      location.isArchived && t("archived"),
      `${location.street}, ${location.city}`,
    ]),
  }))
  if (canGiveAllLocations) {
    options.unshift({
      value: ALL_LOCATIONS,
      label: t("restaurant:allLocations"),
      subtitle: t("access.allLocationsHint"),
    })
  }
  const selectedOptions = options.filter(({ value }) => values.includes(value))
  const hiddenCount = selectedOptions.length - MAX_CHIP_COUNT

  function openSheet() {
    setPinnedIds(selectedIds)
    sheet.open()
  }

  function addValues(addedValues: string[]) {
    const addedIds = addedValues.filter((value) => value !== ALL_LOCATIONS)
    field.onChange(
      addedIds.length > 0 ? [...selectedIds, ...addedIds] : [ALL_LOCATIONS]
    )
  }

  function toggleValue(value: string) {
    if (!values.includes(value)) addValues([value])
    else field.onChange(values.filter((id) => id !== value))
  }

  const needsChoice = listedLocations.length > 1 || pinnedIds.length === 0
  if (!needsChoice) return null
  return (
    <Section
      gap="xs"
      title={t("location.listTitle")}
      action={{
        label: t("common:actions.change"),
        accessibilityLabel: t("access.changeLocations"),
        onPress: openSheet,
      }}
    >
      <ChipRow>
        {selectedOptions.slice(0, MAX_CHIP_COUNT).map(({ value, label }) => (
          <Chip key={value} label={label} onPress={openSheet} />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={t("access.more", { total: hiddenCount })}
            onPress={openSheet}
          />
        )}
      </ChipRow>
      <FieldMessage
        label={t("location.listTitle")}
        error={fieldState.error?.message}
        hint={values.length === 0 ? t("access.locationsRequired") : undefined}
      />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("location.listTitle")}
        subtitle={t("access.selectedCount", {
          selected: hasAllLocations
            ? listedLocations.length
            : selectedIds.length,
          total: listedLocations.length,
        })}
        options={options}
        values={values}
        onSelect={toggleValue}
        onSelectMatches={addValues}
      />
    </Section>
  )
}
