import ChipGroup from "components/ChipGroup/ChipGroup"
import Divider from "components/Divider/Divider"
import SelectField from "components/SelectField/SelectField"
import Sheet from "components/Sheet/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import Clock from "lucide-react-native/icons/clock"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type StyleProp, View, type ViewStyle } from "react-native"
import { formatTime } from "utils/dateFormat"
import type { TimeWindow } from "utils/dates"
import type { PeriodValues, TimeOfDay } from "../PeriodFields/periodForm"

const HOURS = Array.from({ length: 24 }, (_, hour) => hour)
const MINUTES = [0, 15, 30, 45]

type Props = {
  control: Control<PeriodValues, unknown, TimeWindow>
  name: "startTime" | "endTime"
  label: string
  style?: StyleProp<ViewStyle>
}

function formatTimeOfDay(
  { hour, minute }: TimeOfDay,
  isCompact = false
): string {
  return formatTime(new Date(Date.UTC(2000, 0, 1, hour, minute)), "UTC", {
    isCompact,
  })
}

export default function FormTimeField({ control, name, label, style }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const time = field.value

  return (
    <View style={style}>
      <SelectField
        label={label}
        icon={Clock}
        valueLabel={formatTimeOfDay(time)}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        subtitle={formatTimeOfDay(time)}
        primary={{ label: t("common:actions.done"), onPress: sheet.close }}
      >
        <ChipGroup
          label={t("period.hour")}
          columnCount={4}
          options={HOURS.map((hour) => ({
            value: hour,
            label: formatTimeOfDay({ hour, minute: 0 }, true),
          }))}
          value={time.hour}
          onChange={(hour) => field.onChange({ ...time, hour })}
        />
        <Divider />
        <ChipGroup
          label={t("period.minute")}
          columnCount={4}
          options={MINUTES.map((minute) => ({
            value: minute,
            label: `:${String(minute).padStart(2, "0")}`,
          }))}
          value={time.minute}
          onChange={(minute) => field.onChange({ ...time, minute })}
        />
      </Sheet>
    </View>
  )
}
