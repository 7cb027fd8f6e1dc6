import Notice from "components/Notice/Notice"
import { useUnsentReports } from "hooks/useUnsentReports"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type StyleProp, View, type ViewStyle } from "react-native"

type Props = {
  /** Limits the notice to one job. */
  jobId?: string
  style?: StyleProp<ViewStyle>
}

/** Links to the rejected visit starts and reports. Renders nothing without any. */
export default function UnsentReportsNotice({ jobId, style }: Props) {
  const { t } = useTranslation("visitReports")
  const { navigate } = useRootNavigation()
  const visits = useUnsentReports().filter(
    (report) => report.rejection && (!jobId || report.jobId === jobId)
  )
  const [visit, otherVisit] = visits

  if (!visit) return null
  const { jobNumber } = visit.display
  return (
    <View style={style}>
      <Notice
        tone="accent"
        title={
          otherVisit
            ? t("notice.severalTitle", { total: visits.length })
            : t(`notice.${visit.values ? "reportTitle" : "startTitle"}`, {
                jobNumber,
              })
        }
        message={
          otherVisit ? t("notice.severalMessage") : visit.rejection?.reason
        }
        action={{
          label: t("notice.open"),
          onPress: () => navigate("UnsentReports"),
        }}
      />
    </View>
  )
}
