import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import RadioCard from "components/RadioCard/RadioCard"
import Sheet from "components/Sheet/Sheet"
import { useSeenValue } from "hooks/useSeenValue"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { isEditConflict } from "services/api/errors"
import { useChangeUrgency } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { URGENCIES } from "utils/jobStatus"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import type { ActionSheetProps } from "../../actions/types"

export default function UrgencySheet({ job, visibility }: ActionSheetProps) {
  const { t } = useTranslation(["job", "jobStatus", "common", "errors"])
  const [selectedUrgency, setSelectedUrgency] = useState<JobDetail["urgency"]>()
  const urgency = selectedUrgency ?? job.urgency
  const mutation = useChangeUrgency(job.id, INLINE_ERROR)
  const seenUrgency = useSeenValue(job.urgency, mutation.error)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("urgency.done"),
  })

  return (
    <Sheet
      {...sheetProps}
      error={isEditConflict(mutation.error) ? null : mutation.error}
      title={t("urgency.title")}
      isOnlineOnly
      primary={{
        label: t("common:actions.save"),
        isDisabled: urgency === job.urgency,
        isLoading: mutation.isPending,
        onPress: () =>
          submit({ urgency, expectedValues: { urgency: seenUrgency } }),
      }}
    >
      {isEditConflict(mutation.error) && (
        <Notice
          isAlert
          tone="warning"
          message={t("errors:conflict.changed", {
            value: t(`jobStatus:urgency.${seenUrgency}`),
          })}
        />
      )}
      <Column role="radiogroup" aria-label={t("urgency.title")} gap="sm">
        {URGENCIES.map((option) => (
          <RadioCard
            key={option}
            title={t(`jobStatus:urgency.${option}`)}
            subtitle={t(`urgency.hints.${option}`)}
            isSelected={option === urgency}
            onPress={() => setSelectedUrgency(option)}
          />
        ))}
      </Column>
    </Sheet>
  )
}
