import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import QueuedFiles from "components/QueuedFiles/QueuedFiles"
import type { UnsentReport } from "hooks/useUnsentReports"
import Clock from "lucide-react-native/icons/clock"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useApiMutation } from "services/api/useApiMutation"
import { listReportFiles } from "services/outbox/visitReport"
import { useDevice } from "services/runtime/useRuntime"
import { joinDetails } from "utils/text"
import {
  buildSharedText,
  describeOutcome,
  formatReportTime,
} from "./reportText"

type Props = { report: UnsentReport; children?: ReactNode }

/** Needs no session. Actions that need one go in `children`. */
export default function UnsentReportCard({ report, children }: Props) {
  const { t } = useTranslation("visitReports")
  const { display, values, rejection } = report
  const device = useDevice()
  const files = values ? listReportFiles(values) : []
  const sharing = useApiMutation({
    mutationFn: () =>
      device.sharing.shareStoredFiles(
        buildSharedText(report),
        files.map((file) => file.storedName)
      ),
  })

  return (
    <Card>
      <Column gap="xxs" accessible>
        <AppText variant="rowTitle">{display.title}</AppText>
        <AppText variant="caption" color="secondary">
          {joinDetails([`#${display.jobNumber}`, display.locationName])}
        </AppText>
      </Column>
      {rejection ? (
        <Notice
          tone="accent"
          title={t("rejectedTitle")}
          message={rejection.reason}
        />
      ) : (
        <Notice
          tone="warning"
          icon={Clock}
          title={t("pendingTitle")}
          message={t("pendingDetail")}
        />
      )}
      <Column gap="xxs" accessible>
        <AppText variant="label">{describeOutcome(report)}</AppText>
        <AppText variant="caption" color="secondary">
          {formatReportTime(report)}
        </AppText>
      </Column>
      {values?.note ? <AppText selectable>{values.note}</AppText> : null}
      <QueuedFiles files={files} />
      {rejection && (
        <>
          <AppText variant="caption" color="secondary">
            {t("rejectedHint")}
          </AppText>
          <Button
            isCompact
            icon={Share}
            label={t("actions.share")}
            onPress={() => sharing.mutate()}
          />
        </>
      )}
      {children}
    </Card>
  )
}
