import AppText from "components/AppText/AppText"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import FieldMessage from "components/FieldMessage/FieldMessage"
import Section from "components/Section/Section"
import TimeWindowSheet from "components/TimeWindowSheet/TimeWindowSheet"
import { useDisclosure } from "hooks/useDisclosure"
import X from "lucide-react-native/icons/x"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { RequestValues } from "screens/request/requestForm"
import { formatWindow } from "utils/dateFormat"

/** Equals the maximum number of slots that a vendor can offer. */
const MAX_WINDOW_COUNT = 5

type Props = { control: Control<RequestValues>; timeZone: string }

export default function WindowsField({ control, timeZone }: Props) {
  const { t } = useTranslation(["request", "common"])
  const { field, fieldState } = useController({
    control,
    name: "preferredWindows",
  })
  const sheet = useDisclosure()
  const windows = field.value

  return (
    <Section
      title={t("windows.title")}
      gap="sm"
      action={
        windows.length < MAX_WINDOW_COUNT
          ? {
              label: t("common:actions.add"),
              accessibilityLabel: t("windows.addTime"),
              onPress: sheet.open,
            }
          : undefined
      }
    >
      {windows.length === 0 ? (
        <AppText variant="caption" color="secondary">
          {t("windows.empty")}
        </AppText>
      ) : (
        <ChipRow>
          {windows.map((window) => {
            const time = formatWindow(window, timeZone)
            return (
              <Chip
                key={window.start + window.end}
                label={time}
                accessibilityLabel={t("windows.remove", { time })}
                trailingIcon={X}
                onPress={() =>
                  field.onChange(windows.filter((other) => other !== window))
                }
              />
            )
          })}
        </ChipRow>
      )}
      <FieldMessage error={fieldState.error?.message} />
      <TimeWindowSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("windows.addTime")}
        timeZone={timeZone}
        excludedWindows={windows}
        onSelect={(window) => field.onChange([...windows, window])}
      />
    </Section>
  )
}
