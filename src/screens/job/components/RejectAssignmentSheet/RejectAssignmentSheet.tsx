import RejectJobSheet from "components/RejectJobSheet/RejectJobSheet"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ActionSheetProps } from "../../actions/types"

/** Leaves the screen on success, because the vendor loses access to `job`. */
export default function RejectAssignmentSheet({
  job,
  visibility,
}: ActionSheetProps) {
  const navigation = useRootNavigation()
  return (
    <RejectJobSheet
      {...visibility}
      jobId={job.id}
      onRejected={navigation.goBack}
    />
  )
}
