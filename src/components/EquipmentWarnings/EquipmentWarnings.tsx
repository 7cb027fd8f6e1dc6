import Notice from "components/Notice/Notice"
import { lightFormat } from "date-fns/lightFormat"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { EquipmentWarningSet } from "services/api/equipmentReports"
import { formatDate } from "utils/dateFormat"
import { formatTimeAgo } from "utils/durationFormat"
import { formatMoney } from "utils/numberFormat"
import AppText from "components/AppText/AppText"
import { joinDetails } from "utils/text"

type Props = {
  warnings: EquipmentWarningSet
  /** The user's pending action, which selects the advice text. */
  task: "request" | "assign" | "quote" | "approve"
  /** If set, the earlier repair's price is shown in this currency. */
  currency?: string
}

export default function EquipmentWarnings({ warnings, task, currency }: Props) {
  const { t } = useTranslation(["equipment", "quotes"])
  const navigation = useRootNavigation()
  const { openJob, warrantyEndsOn, recentRepair } = warnings

  return (
    <>
      {openJob && (
        <Notice
          tone="warning"
          icon={ClipboardList}
          title={t(
            task === "request" ? "warnings.openJob" : "warnings.otherJob"
          )}
          action={{
            label: t("warnings.viewJob", { number: openJob.jobNumber }),
            onPress: () =>
              navigation.push("JobDetail", { jobId: openJob.jobId }),
          }}
        >
          <AppText variant="bodySmall" numberOfLines={2}>
            {t("warnings.openJobMessage", {
              timeAgo: formatTimeAgo(openJob.createdAt),
              description: openJob.description,
            })}
          </AppText>
        </Notice>
      )}
      {warrantyEndsOn && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={t("warnings.warranty", {
            date: formatDate(warrantyEndsOn, "monthYear"),
          })}
          message={t(`warnings.warrantyAdvice.${task}`)}
        />
      )}
      {recentRepair && (
        <Notice
          tone="warning"
          icon={RotateCcw}
          title={
            recentRepair.guaranteedUntil
              ? t("quotes:guarantee.warning", {
                  date: formatDate(
                    lightFormat(recentRepair.guaranteedUntil, "yyyy-MM-dd")
                  ),
                })
              : t("warnings.callback")
          }
          message={t("warnings.callbackMessage", {
            vendor: recentRepair.vendorName,
            timeAgo: formatTimeAgo(recentRepair.completedAt),
            reference: joinDetails([
              `#${recentRepair.jobNumber}`,
              currency &&
                recentRepair.amount &&
                formatMoney(recentRepair.amount, currency),
            ]),
          })}
        >
          {task === "approve" && (
            <AppText variant="bodySmall">
              {t(
                recentRepair.guaranteedUntil
                  ? "quotes:guarantee.advice"
                  : "warnings.callbackAdvice"
              )}
            </AppText>
          )}
        </Notice>
      )}
    </>
  )
}
