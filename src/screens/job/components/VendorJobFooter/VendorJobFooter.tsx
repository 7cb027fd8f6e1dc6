import ActionFooter from "components/ActionFooter/ActionFooter"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import type { VendorControls } from "../../hooks/useVendorActions"
import { getFooterActions, type VendorActionName } from "../../vendorActions"

type Props = {
  job: JobDetail
  controls: VendorControls
  onRecordPayment: () => void
}

export default function VendorJobFooter({
  job,
  controls,
  onRecordPayment,
}: Props) {
  const { t } = useTranslation(["vendor", "job"])
  const [primaryName, secondaryName] = getFooterActions(job)

  function getButtonProps(name: VendorActionName) {
    const { onPress, isLoading } = controls[name]
    return { label: t(`actions.${name}`), onPress, isLoading }
  }

  if (job.allowedActions.includes("record_payment")) {
    return (
      <ActionFooter
        isOnlineOnly
        secondary={{
          label: t("job:menu.record_payment"),
          onPress: onRecordPayment,
        }}
      />
    )
  }
  if (!primaryName) return null
  return (
    <ActionFooter
      isOnlineOnly={controls[primaryName].isOnlineOnly}
      primary={getButtonProps(primaryName)}
      secondary={secondaryName && getButtonProps(secondaryName)}
    />
  )
}
