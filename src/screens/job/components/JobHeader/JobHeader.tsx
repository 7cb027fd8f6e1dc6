import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import TextButton from "components/TextButton/TextButton"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"
import { useSupportCall } from "../../hooks/useSupportCall"
import { isOpenEmergency } from "../../jobProgress"

type Props = { job: JobDetail; onMenuPress: (() => void) | undefined }

export default function JobHeader({ job, onMenuPress }: Props) {
  const { t } = useTranslation(["common", "job"])
  const { role } = useCurrentUser()
  const supportCall = useSupportCall(job)
  const showsCallLabel = !useIsLargeText() && job.waitsFor === "coordinator"

  return (
    <Header
      title={job.equipment?.label ?? job.category.name}
      subtitle={joinDetails([
        `#${job.jobNumber}`,
        role === "coordinator" && job.organisationName,
        job.location.name,
      ])}
      trailing={
        <>
          {supportCall &&
            isOpenEmergency(job) &&
            (showsCallLabel ? (
              <TextButton
                isCentered
                icon={supportCall.icon}
                label={t("job:contacts.callUs")}
                accessibilityLabel={supportCall.label}
                onPress={supportCall.onPress}
              />
            ) : (
              <IconButton {...supportCall} size={22} />
            ))}
          {onMenuPress && (
            <IconButton
              icon={Ellipsis}
              label={t("actions.more")}
              onPress={onMenuPress}
            />
          )}
        </>
      }
    />
  )
}
