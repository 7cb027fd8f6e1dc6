import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import IntervalField from "screens/maintenance/components/IntervalField/IntervalField"
import { intervalSchema } from "screens/maintenance/intervalSchema"
import type { MaintenanceRule } from "services/api/tailoring"
import { useApiWrite } from "services/api/useApiWrite"
import { z } from "zod/v3"

const schema = z.object({ everyDays: intervalSchema })

type Props = SheetVisibilityProps & { rule: MaintenanceRule }

export default function RuleSheet({ rule, ...sheetProps }: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const saveInterval = useApiWrite("PUT /maintenance-rules/{key}", {
    params: { path: { key: rule.key } },
    showsErrorInline: true,
  })
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { everyDays: String(rule.everyDays) },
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
        onPress: handleSubmit((body) =>
          saveInterval.mutate(body, { onSuccess: sheetProps.onClose })
        ),
      }}
    >
      <IntervalField control={control} name="everyDays" />
      <AppText variant="caption" color="secondary">
        {t("rules.editHint", { days: rule.defaultEveryDays })}
      </AppText>
    </Sheet>
  )
}
