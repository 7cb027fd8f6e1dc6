import Column from "components/Column/Column"
import DateSheet from "components/DateSheet/DateSheet"
import SelectField from "components/SelectField/SelectField"
import Button from "components/Button/Button"
import { useDisclosure } from "hooks/useDisclosure"
import { useIsOnline } from "hooks/useIsOnline"
import CalendarIcon from "lucide-react-native/icons/calendar"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import type { Vendor } from "services/api/vendors"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"
import { getAbsenceEnd } from "utils/vendorAvailability"

export default function AbsenceField({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("vendor")
  const sheet = useDisclosure()
  const isOnline = useIsOnline()
  const update = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId: vendor.id } },
  })
  const absenceEnd = getAbsenceEnd(vendor)

  function saveAbsence(unavailableUntil: string | null) {
    const expectedValues = { unavailableUntil: vendor.unavailableUntil }
    update.mutate({ unavailableUntil, expectedValues })
  }

  return (
    <Column gap="md">
      <SelectField
        label={t("availability.awayUntil")}
        icon={CalendarIcon}
        valueLabel={absenceEnd ? formatDate(absenceEnd, "full") : undefined}
        placeholder={t("availability.notAway")}
        hint={t("availability.awayHint")}
        isDisabled={!isOnline || update.isPending}
        onPress={sheet.open}
      />
      {absenceEnd && (
        <Button
          variant="secondary"
          label={t("availability.endAbsence")}
          isDisabled={!isOnline}
          isLoading={update.isPending}
          onPress={() => saveAbsence(null)}
        />
      )}
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("availability.lastDayAway")}
        value={absenceEnd}
        minDate={getToday()}
        onSelect={saveAbsence}
      />
    </Column>
  )
}
