import { useTranslation } from "react-i18next"
import Calendar from "components/Calendar/Calendar"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"

type Props = SheetVisibilityProps & {
  title: string
  value: string | null
  onSelect: (date: string) => void
  /** Adds a Clear button, for an optional date. */
  onClear?: () => void
  minDate?: string
  maxDate?: string
}

export default function DateSheet({
  value,
  onSelect,
  onClear,
  minDate,
  maxDate,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("common")

  function handleSelect(date: string) {
    onSelect(date)
    sheetProps.onClose()
  }

  function handleClear() {
    onClear?.()
    sheetProps.onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      secondary={
        onClear && value
          ? { label: t("actions.clear"), onPress: handleClear }
          : undefined
      }
    >
      <Calendar
        selection={value ? { from: value, to: value } : null}
        onSelect={handleSelect}
        minDate={minDate}
        maxDate={maxDate}
      />
    </Sheet>
  )
}
