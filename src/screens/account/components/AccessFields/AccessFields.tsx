import Column from "components/Column/Column"
import FieldMessage from "components/FieldMessage/FieldMessage"
import RadioCard from "components/RadioCard/RadioCard"
import { usePermission } from "hooks/usePermission"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { type AccessValues, RESTAURANT_POSITIONS } from "./accessForm"
import LocationsField from "./components/LocationsField/LocationsField"
import SpendingLimitField from "./components/SpendingLimitField/SpendingLimitField"

type Props = {
  /** The user's own locations, archived ones included. */
  locations: Location[]
  /** Omitted for an invite. */
  memberId?: string
}

/** Requires a `FormProvider` whose form has `AccessValues`. */
export default function AccessFields({ locations, memberId }: Props) {
  const { t } = useTranslation("account")
  const canChangePositions = usePermission("manage_all_members")
  const { field, fieldState } = useController<AccessValues, "position">({
    name: "position",
  })
  const positions = canChangePositions ? RESTAURANT_POSITIONS : [field.value]

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label={t("access.position")}>
        {positions.map((position) => (
          <RadioCard
            key={position}
            title={t(`positions.${position}`)}
            subtitle={t(`positionDescriptions.${position}`)}
            isSelected={position === field.value}
            onPress={() => field.onChange(position)}
          />
        ))}
      </Column>
      <FieldMessage
        label={t("access.position")}
        error={fieldState.error?.message}
      />
      {field.value !== "owner" && <LocationsField locations={locations} />}
      {field.value === "manager" && <SpendingLimitField memberId={memberId} />}
    </>
  )
}
