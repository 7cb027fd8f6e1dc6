import Column from "components/Column/Column"
import RadioCard from "components/RadioCard/RadioCard"
import Sheet from "components/Sheet/Sheet"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useChangeUrgency } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { URGENCIES } from "utils/jobStatus"
import { bindSheetAction, INLINE_ERROR } from "../../bindSheetAction"
import type { JobSheets } from "../../hooks/useJobSheets"

type Props = { sheets: JobSheets }

export default function UrgencySheet({ sheets }: Props) {
  const { t } = useTranslation(["job", "jobStatus", "common"])
  const { job } = sheets
  const [selectedUrgency, setSelectedUrgency] = useState<JobDetail["urgency"]>()
  const urgency = selectedUrgency ?? job.urgency
  const mutation = useChangeUrgency(job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    sheets,
    name: "change_urgency",
    mutation,
    successMessage: t("urgency.done"),
  })

  function handleDismissed() {
    mutation.reset()
    setSelectedUrgency(undefined)
  }

  return (
    <Sheet
      {...sheetProps}
      onDismissed={handleDismissed}
      title={t("urgency.title")}
      isOnlineOnly
      primary={{
        label: t("common:actions.save"),
        isDisabled: urgency === job.urgency,
        isLoading: mutation.isPending,
        onPress: () => submit({ urgency }),
      }}
    >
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
