import IconButton from "components/IconButton/IconButton"
import MenuSheet from "components/MenuSheet/MenuSheet"
import { useDisclosure } from "hooks/useDisclosure"
import CalendarRange from "lucide-react-native/icons/calendar-range"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import { useShareInvoicesCsv } from "services/api/exports"
import { getToday } from "utils/dates"
import { formatMonthRange, getPeriodRange } from "utils/spendingPeriods"

const PERIODS = ["lastMonth", "thisYear", "lastYear"] as const

/** Exports every organisation's approved and paid invoices, for vendor settlement. */
export default function ExportInvoicesButton() {
  const { t } = useTranslation(["coordinator", "payments"])
  const menu = useDisclosure()
  const shareCsv = useShareInvoicesCsv()
  const title = t("organisations.export")

  const items = PERIODS.map((period) => {
    const range = getPeriodRange(period, getToday())
    return {
      label: t(`payments:spending.periods.${period}`),
      subtitle: formatMonthRange(range),
      icon: CalendarRange,
      isOnlineOnly: true,
      onPress: () =>
        shareCsv.mutate({ query: { dateFrom: range.from, dateTo: range.to } }),
    }
  })

  return (
    <>
      <IconButton
        icon={Share}
        label={title}
        isLoading={shareCsv.isPending}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        items={items}
      />
    </>
  )
}
