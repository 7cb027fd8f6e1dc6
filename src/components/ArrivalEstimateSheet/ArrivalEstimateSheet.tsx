import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import IconText from "components/IconText/IconText"
import Row from "components/Row/Row"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { addMinutes } from "date-fns/addMinutes"
import { useIsOnline } from "hooks/useIsOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useSendArrivalEstimate } from "services/api/jobActions"
import { showToast } from "services/toast/toast"
import { formatTime } from "utils/dateFormat"
import { formatDuration } from "utils/durationFormat"
import styles from "./styles"

const TRAVEL_MINUTES = [5, 15, 30, 45, 60, 120]

type Props = SheetVisibilityProps & { jobId: string; timeZone: string }

/** Sends or replaces the arrival estimate of `jobId` with one tap. */
export default function ArrivalEstimateSheet({
  jobId,
  timeZone,
  ...visibility
}: Props) {
  const { t } = useTranslation(["today", "common"])
  const isOnline = useIsOnline()
  const mutation = useSendArrivalEstimate(jobId, { showsErrorInline: true })
  const [selectedMinutes, setSelectedMinutes] = useState<number>()
  const pendingMinutes = mutation.isPending ? selectedMinutes : undefined
  const canSend = isOnline && visibility.isOpen && !mutation.isPending

  function sendEstimate(minutes: number) {
    const expectedArrivalAt = addMinutes(new Date(), minutes).toISOString()
    const time = formatTime(expectedArrivalAt, timeZone)
    setSelectedMinutes(minutes)
    mutation.mutate(
      { expectedArrivalAt },
      {
        onSuccess() {
          visibility.onClose()
          showToast({ message: t("estimate.done", { time }), tone: "success" })
        },
      }
    )
  }

  return (
    <Sheet
      {...visibility}
      title={t("estimate.title")}
      error={mutation.error}
      isBusy={mutation.isPending}
    >
      <AppText>{t("estimate.message")}</AppText>
      <Row isWrapping>
        {TRAVEL_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            isIrreversible
            variant="secondary"
            label={formatDuration(minutes)}
            isLoading={minutes === pendingMinutes}
            isDisabled={!canSend && minutes !== pendingMinutes}
            onPress={() => sendEstimate(minutes)}
            style={styles.option}
          />
        ))}
      </Row>
      {!isOnline && (
        <IconText
          isCentered
          icon={WifiOff}
          text={t("common:states.needsConnection")}
        />
      )}
    </Sheet>
  )
}
