import { useState } from "react"
import { useTranslation } from "react-i18next"
import Calendar from "components/Calendar/Calendar"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { formatDateRange } from "utils/dateFormat"
import type { DateRange } from "utils/dates"

type Props = Omit<SheetVisibilityProps, "onDismissed"> & {
  title: string
  value: DateRange | null
  /** Receives null when the user clears the range. */
  onChange: (range: DateRange | null) => void
  presets?: readonly { label: string; range: DateRange }[]
  maxDate?: string
}

/** Extends a one-day `range` to a later `date`. Otherwise starts a new range at `date`. */
function extendRange(range: DateRange | null, date: string): DateRange {
  if (range && range.from === range.to && date > range.from)
    return { from: range.from, to: date }
  return { from: date, to: date }
}

export default function DateRangeSheet({
  value,
  onChange,
  presets,
  maxDate,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("common")
  const [draft, setDraft] = useState<DateRange | null>(null)
  const selection = draft ?? value

  function applyRange(range: DateRange | null) {
    onChange(range)
    sheetProps.onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle={
        selection ? formatDateRange(selection) : t("calendar.rangeHint")
      }
      onDismissed={() => setDraft(null)}
      primary={{
        label: t("actions.apply"),
        isDisabled: !selection,
        onPress: () => applyRange(selection),
      }}
      secondary={
        value
          ? { label: t("actions.clear"), onPress: () => applyRange(null) }
          : undefined
      }
    >
      {presets && (
        <ChipRow>
          {presets.map(({ label, range }) => (
            <Chip
              key={label}
              label={label}
              isSelected={
                range.from === selection?.from && range.to === selection.to
              }
              onPress={() => applyRange(range)}
            />
          ))}
        </ChipRow>
      )}
      <Calendar
        selection={selection}
        onSelect={(date) => setDraft(extendRange(draft, date))}
        maxDate={maxDate}
      />
    </Sheet>
  )
}
