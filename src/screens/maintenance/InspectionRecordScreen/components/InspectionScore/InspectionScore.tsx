import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describeInspections } from "screens/maintenance/inspectionFormat"
import type { InspectionSummary } from "services/api/inspections"

type Props = { summary: InspectionSummary }

export default function InspectionScore({ summary }: Props) {
  const { t } = useTranslation("maintenance")
  const { upToDateCount, requiredCount } = summary
  const { tone } = describeInspections([summary])

  return (
    <Card tone={tone}>
      <View accessible>
        <AppText variant="amount">
          {t("inspection.score", { upToDateCount, requiredCount })}
        </AppText>
        <AppText variant="label">{t("inspection.scoreCaption")}</AppText>
      </View>
      <ProgressBar fraction={upToDateCount / requiredCount} />
    </Card>
  )
}
