import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import UnsentReportCard from "components/UnsentReportCard/UnsentReportCard"
import { useSignedOutReports } from "hooks/useUnsentReports"
import { useTranslation } from "react-i18next"

/** Lets a removed technician, who cannot sign in, share their unsent reports. */
export default function SavedReportsScreen() {
  const { t } = useTranslation("visitReports")
  const reports = useSignedOutReports()

  return (
    <Screen header={<Header title={t("title")} />}>
      {reports.map((report) => (
        <UnsentReportCard key={report.visitId} report={report} />
      ))}
    </Screen>
  )
}
