import IconTile from "components/IconTile/IconTile"
import Notice from "components/Notice/Notice"
import PickerSheet from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import UserX from "lucide-react-native/icons/user-x"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { isEditConflict } from "services/api/errors"
import { useAssignTechnician } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import { formatWindow } from "utils/dateFormat"
import type { TimeWindow } from "utils/dates"
import { joinDetails } from "utils/text"
import { useTechnicianOptions } from "./useTechnicianOptions"

type Props = SheetVisibilityProps & {
  jobId: string
  jobNumber: number
  /** The job's technician, including live updates. */
  technicianId: string | null
  /** Undefined until a visit is booked. */
  visitWindow: TimeWindow | undefined
  timeZone: string
}

/** Saves as soon as a name is pressed. Mount it each time that it opens. */
export default function AssignTechnicianSheet({
  jobId,
  jobNumber,
  technicianId,
  visitWindow,
  timeZone,
  ...visibility
}: Props) {
  const { t } = useTranslation("schedule")
  const assignment = useAssignTechnician(jobId, { showsErrorInline: true })
  const options = useTechnicianOptions(jobId, visitWindow, timeZone)
  const [initialTechnicianId] = useState(technicianId)
  const hasConflict = isEditConflict(assignment.error)
  const removalOption = {
    value: null,
    label: t("assignment.nobody"),
    leading: <IconTile icon={UserX} />,
  }

  function handleSuccess({ technicianName: name }: JobDetail) {
    visibility.onClose()
    showToast({
      message: name
        ? t("assignment.assigned", { name })
        : t("assignment.removed"),
      tone: "success",
    })
  }

  function handleSelect(userId: string | null) {
    // Only the conflict notice shows a change since the sheet opened.
    const seenId = hasConflict ? technicianId : initialTechnicianId
    assignment.mutate(
      { userId, expectedValues: { technicianId: seenId } },
      { onSuccess: handleSuccess }
    )
  }

  return (
    <PickerSheet<string | null>
      {...visibility}
      staysOpen
      title={t(
        initialTechnicianId ? "assignment.changeTitle" : "assignment.title"
      )}
      subtitle={joinDetails([
        `#${jobNumber}`,
        visitWindow && formatWindow(visitWindow, timeZone),
      ])}
      options={initialTechnicianId ? [...options, removalOption] : options}
      value={assignment.isPending ? assignment.variables.userId : technicianId}
      onSelect={handleSelect}
      isBusy={assignment.isPending}
      error={hasConflict ? null : assignment.error}
      notice={
        hasConflict && (
          <Notice
            isAlert
            tone="warning"
            title={t("assignment.conflictTitle")}
            message={t("assignment.conflictMessage")}
          />
        )
      }
    />
  )
}
