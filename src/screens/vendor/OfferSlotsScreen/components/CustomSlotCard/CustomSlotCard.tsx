import { zodResolver } from "@hookform/resolvers/zod"
import ActionButtons from "components/ActionButtons/ActionButtons"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import { useEffect } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import PeriodFields from "screens/vendor/components/PeriodFields/PeriodFields"
import { createPeriodSchema } from "screens/vendor/components/PeriodFields/periodForm"
import { addDaysToDate, getToday, type TimeWindow } from "utils/dates"

type Props = {
  timeZone: string
  onAdd: (window: TimeWindow) => void
  onCancel: () => void
}

/** A slot of any length, such as one that spans a week of nightly cleaning. */
export default function CustomSlotCard({ timeZone, onAdd, onCancel }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const today = getToday(timeZone)
  const tomorrow = addDaysToDate(today, 1)
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createPeriodSchema(timeZone)),
    defaultValues: {
      startDate: tomorrow,
      startTime: { hour: 9, minute: 0 },
      endDate: tomorrow,
      endTime: { hour: 10, minute: 0 },
    },
  })

  const startDate = useWatch({ control, name: "startDate" })
  useEffect(() => {
    if (getValues("endDate") < startDate) setValue("endDate", startDate)
  }, [startDate, getValues, setValue])

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t("slots.custom")}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t("slots.customHint")}
      </AppText>
      <PeriodFields control={control} minDate={today} />
      <ActionButtons
        primary={{
          label: t("common:actions.add"),

          onPress: handleSubmit(onAdd),
        }}
        secondary={{ label: t("common:actions.cancel"), onPress: onCancel }}
      />
    </Card>
  )
}
