import AppText from "components/AppText/AppText"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useSeenValue } from "hooks/useSeenValue"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { DispatchRule } from "services/api/dispatch"
import { useApiWrite } from "services/api/useApiWrite"
import { describeDelay } from "../../describeDelay"

const DELAY_MINUTES_BY_URGENCY: Record<DispatchRule["urgency"], number[]> = {
  emergency: [0, 2, 5, 10, 15],
  within_48h: [0, 15, 30, 60, 240],
  flexible: [0, 30, 60, 240, 1440],
}

type Props = SheetVisibilityProps & { rule: DispatchRule }

export default function DelaySheet({ rule, ...sheetProps }: Props) {
  const { t } = useTranslation(["dispatch", "jobStatus", "common"])
  const { urgency } = rule
  const [delayMinutes, setDelayMinutes] = useState(rule.delayMinutes)
  const update = useApiWrite("PUT /dispatch-rules/{urgency}", {
    params: { path: { urgency } },
    showsErrorInline: true,
    onSuccess: sheetProps.onClose,
  })
  const seenDelay = useSeenValue(rule.delayMinutes, update.error)
  // The API accepts any delay, so the saved one may not be a preset.
  const delays = new Set([
    ...DELAY_MINUTES_BY_URGENCY[urgency],
    seenDelay,
    null,
  ])

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t(`jobStatus:urgency.${urgency}`)}
      subtitle={t("rules.current", { delay: describeDelay(seenDelay) })}
      error={update.error}
      primary={{
        label: t("common:actions.save"),
        isLoading: update.isPending,
        onPress: () =>
          update.mutate({
            delayMinutes,
            expectedValues: { delayMinutes: seenDelay },
          }),
      }}
    >
      <ChipGroup
        label={t("rules.delayTitle")}
        columnCount={2}
        options={[...delays].map((value) => ({
          value,
          label: describeDelay(value),
        }))}
        value={delayMinutes}
        onChange={setDelayMinutes}
      />
      <AppText variant="bodySmall" color="secondary">
        {t(delayMinutes === null ? "rules.neverHint" : "rules.delayHint")}
      </AppText>
    </Sheet>
  )
}
