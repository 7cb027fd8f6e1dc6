import AppText from "components/AppText/AppText"
import Calendar from "components/Calendar/Calendar"
import QueryView from "components/QueryView/QueryView"
import RadioCard from "components/RadioCard/RadioCard"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import { useRetainedState } from "hooks/useRetainedState"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import { useTranslation } from "react-i18next"
import { useSendCallOut } from "services/api/jobActions"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { requestPushPermission } from "services/realtime/push"
import { useDevice } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import { sizes } from "styles/theme"
import { formatWindow } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import { useAcceptJob } from "../../hooks/useAcceptJob"

/** Shorter than the time for which the server accepts a window that has started. */
const REFETCH_INTERVAL_MS = 10 * 60 * 1000
const MAX_DAYS_AHEAD = 90

type Props = SheetVisibilityProps & {
  jobId: string
  timeZone: string
  currency: string
  isAccepted: boolean
  isEmergency: boolean
}

function getRateKey(lines: Schemas["Line"][]) {
  const labourLines = lines.filter(({ kind }) => kind === "labour")
  if (labourLines.length > 1) return "mixedRates"
  return labourLines[0]?.isAfterHours ? "afterHoursRate" : "standardRate"
}

/** Accepts a job, quotes the trip and first hour and offers an arrival window. */
export default function CallOutSheet({
  jobId,
  timeZone,
  currency,
  isAccepted,
  isEmergency,
  isOpen,
  onClose,
  onDismissed,
}: Props) {
  const { t } = useTranslation(["vendor", "quotes"])
  const device = useDevice()
  const calendar = useDisclosure()
  const [date, setDate] = useRetainedState<string | undefined>(
    "date",
    undefined
  )
  const optionsQuery = useApiQuery("/jobs/{jobId}/call-out", {
    params: { path: { jobId }, query: { date } },
    enabled: isOpen,
    // The arrival windows are counted from now.
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    select: (page) => page.results,
  })
  const callOut = useSendCallOut(jobId, { showsErrorInline: true })
  const acceptance = useAcceptJob(jobId, {
    showsErrorInline: true,
    onAccepted: onClose,
  })
  const [selectedIndex, setSelectedIndex] = useRetainedState("selectedIndex", 0)
  const selectedOption = calendar.isOpen
    ? undefined
    : optionsQuery.data?.[selectedIndex]
  const today = getToday(timeZone)

  function handleDateSelect(selectedDate: string) {
    setDate(selectedDate)
    setSelectedIndex(0)
    calendar.close()
  }

  function handleSent() {
    onClose()
    showToast({ message: t("callOut.done"), tone: "success" })
    requestPushPermission(device)
  }

  function handleDismissed() {
    callOut.reset()
    acceptance.reset()
    onDismissed?.()
  }

  return (
    <Sheet
      isOnlineOnly
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("callOut.title")}
      error={callOut.error ?? acceptance.error}
      primary={
        selectedOption && {
          label: t("callOut.send", {
            amount: formatMoney(selectedOption.total, currency),
          }),
          isIrreversible: true,
          onPress: () =>
            callOut.mutate(
              { arrivalWindow: selectedOption.arrivalWindow },
              { onSuccess: handleSent }
            ),
          isLoading: callOut.isPending,
          // Cached arrival windows are relative to an earlier time.
          isDisabled: optionsQuery.isFetching,
        }
      }
      secondary={
        isAccepted
          ? undefined
          : {
              label: t("callOut.acceptOnly"),
              onPress: acceptance.acceptJob,
              isLoading: acceptance.isPending,
            }
      }
    >
      <AppText>
        {t(isEmergency ? "callOut.message" : "quotes:callOut.message")}
      </AppText>
      {calendar.isOpen ? (
        <Calendar
          selection={{ from: date ?? today, to: date ?? today }}
          onSelect={handleDateSelect}
          minDate={today}
          maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
          timeZone={timeZone}
        />
      ) : (
        <QueryView
          isCompact
          query={optionsQuery}
          skeleton={<SkeletonCards count={4} height={sizes.field} />}
        >
          {(options) =>
            options.map(
              ({ arrivalWindow, isPreferred, lines, total }, index) => (
                <RadioCard
                  key={arrivalWindow.start}
                  title={formatWindow(arrivalWindow, timeZone)}
                  subtitle={joinDetails([
                    formatMoney(total, currency),
                    t(`callOut.${getRateKey(lines)}`),
                    isPreferred && t("quotes:callOut.preferred"),
                  ])}
                  isSelected={index === selectedIndex}
                  onPress={() => setSelectedIndex(index)}
                />
              )
            )
          }
        </QueryView>
      )}
      {!calendar.isOpen && optionsQuery.data?.length === 0 && (
        <AppText color="secondary">{t("quotes:callOut.noWindows")}</AppText>
      )}
      {!calendar.isOpen && !isEmergency && (
        <TextButton
          icon={CalendarDays}
          label={t("quotes:callOut.pickDay")}
          onPress={calendar.open}
        />
      )}
    </Sheet>
  )
}
