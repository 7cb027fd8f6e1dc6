import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import UnsentReportCard from "components/UnsentReportCard/UnsentReportCard"
import { useUnsentReports } from "hooks/useUnsentReports"
import { useTranslation } from "react-i18next"
import RejectionActions from "./components/RejectionActions/RejectionActions"

/** Lists the visit reports that only this phone has, including those of lost jobs. */
export default function UnsentReportsScreen() {
  const { t } = useTranslation("visitReports")
  const reports = useUnsentReports()

  return (
    <Screen header={<Header title={t("title")} />}>
      {reports.map((report) => (
        <UnsentReportCard key={report.visitId} report={report}>
          {report.rejection && <RejectionActions report={report} />}
        </UnsentReportCard>
      ))}
      {reports.length === 0 && (
        <EmptyState
          illustration="sent"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
      )}
    </Screen>
  )
}
