import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { type Edit, useEdit } from "hooks/useEdit"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import IntervalField from "screens/maintenance/components/IntervalField/IntervalField"
import { intervalSchema } from "screens/maintenance/intervalSchema"
import type { MaintenanceRule } from "services/api/tailoring"
import { useCustomWrite } from "services/api/useApiWrite"
import { z } from "zod/v3"

const schema = z.object({ everyDays: intervalSchema })

type Props = SheetVisibilityProps & { rule: MaintenanceRule }

function getValues({ everyDays }: MaintenanceRule) {
  return { everyDays: String(everyDays) }
}

export default function RuleSheet({ rule, ...sheetProps }: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const saveInterval = useCustomWrite("PUT /maintenance-rules/{key}", {
    write: (send, edit: Edit<z.output<typeof schema>, MaintenanceRule>) =>
      send({
        params: { path: { key: rule.key } },
        body: { everyDays: rule.everyDays, ...edit },
      }),
    showsErrorInline: true,
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getValues(rule),
  })
  const saveEdit = useEdit({
    form,
    record: rule,
    getValues,
    mutation: saveInterval,
  })

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t(`rules.keys.${rule.key}.title`)}
      subtitle={t(`rules.keys.${rule.key}.condition`)}
      error={saveInterval.error}
      primary={{
        label: t("common:actions.save"),
        isLoading: saveInterval.isPending,
        onPress: form.handleSubmit((values) =>
          saveEdit(values, { onSuccess: sheetProps.onClose })
        ),
      }}
    >
      <IntervalField control={form.control} name="everyDays" />
      <AppText variant="caption" color="secondary">
        {t("rules.editHint", { days: rule.defaultEveryDays })}
      </AppText>
    </Sheet>
  )
}
