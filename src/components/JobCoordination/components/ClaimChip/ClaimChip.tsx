import Chip from "components/Chip/Chip"
import { useIsOnline } from "hooks/useIsOnline"
import Hand from "lucide-react-native/icons/hand"
import { useTranslation } from "react-i18next"
import { useClaimJob } from "services/api/dispatch"

export default function ClaimChip({ jobId }: { jobId: string }) {
  const { t } = useTranslation("dispatch")
  const isOnline = useIsOnline()
  const claim = useClaimJob(jobId)

  return (
    <Chip
      icon={Hand}
      label={t("claim.take")}
      isDisabled={!isOnline || claim.isPending}
      onPress={() => claim.mutate({})}
    />
  )
}
