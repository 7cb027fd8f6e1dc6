import Button from "components/Button/Button"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import TextButton from "components/TextButton/TextButton"
import { isFuture } from "date-fns/isFuture"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useIsOnline } from "hooks/useIsOnline"
import { useStartVisit } from "hooks/useStartVisit"
import Truck from "lucide-react-native/icons/truck"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Visit } from "services/api/jobs"
import styles from "./styles"

type Props = { visit: Visit; onEstimate: () => void; onEarlyStart: () => void }

/** One primary button, which moves from the estimate to the start to the report. */
export default function VisitActions({
  visit,
  onEstimate,
  onEarlyStart,
}: Props) {
  const { t } = useTranslation(["today", "vendor"])
  const navigation = useRootNavigation()
  const isOnline = useIsOnline()
  const startVisit = useStartVisit()
  const estimate = useArrivalEstimate(visit.expectedArrivalAt, visit.timezone)

  function handleStart() {
    return isFuture(visit.earlyUntil) ? onEarlyStart() : startVisit(visit)
  }

  if (visit.startedAt) {
    return (
      <Button
        isIrreversible
        label={t("vendor:actions.finishVisit")}
        onPress={() =>
          navigation.navigate("FinishVisit", { jobId: visit.jobId })
        }
      />
    )
  }
  if (isOnline && !estimate) {
    return (
      <Column>
        <Button label={t("estimate.send")} onPress={onEstimate} />
        <TextButton
          isCentered
          label={t("startNow")}
          onPress={handleStart}
          style={styles.startLink}
        />
      </Column>
    )
  }
  return (
    <>
      {estimate && (
        <Notice
          icon={Truck}
          tone={estimate.tone}
          title={estimate.title}
          message={estimate.detail}
          action={
            isOnline
              ? { label: t("estimate.update"), onPress: onEstimate }
              : undefined
          }
        />
      )}
      <Button
        isIrreversible
        label={t("vendor:actions.startVisit")}
        onPress={handleStart}
      />
    </>
  )
}
