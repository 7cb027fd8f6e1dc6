import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import QueuedFiles from "components/QueuedFiles/QueuedFiles"
import type { UnsentReport } from "hooks/useUnsentReports"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { listReportFiles } from "services/outbox/visitReport"
import { joinDetails } from "utils/text"
import { describeOutcome, formatReportTime } from "../../reportText"
import RejectionActions from "../RejectionActions/RejectionActions"

type Props = { report: UnsentReport }

export default function UnsentReportCard({ report }: Props) {
  const { t } = useTranslation("visitReports")
  const { display, values, rejection } = report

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
      {values && <QueuedFiles files={listReportFiles(values)} />}
      {rejection && <RejectionActions report={report} />}
    </Card>
  )
}
