import Column from "components/Column/Column"
import FormDateField from "components/FormDateField/FormDateField"
import Row from "components/Row/Row"
import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { TimeWindow } from "utils/dates"
import FormTimeField from "../FormTimeField/FormTimeField"
import type { PeriodValues } from "./periodForm"
import styles from "./styles"

const BOUNDS = ["start", "end"] as const

type Props = {
  control: Control<PeriodValues, unknown, TimeWindow>
  minDate?: string
  maxDate?: string
}

export default function PeriodFields({ control, ...dateLimits }: Props) {
  const { t } = useTranslation("vendor")
  const fieldStyle = useIsLargeText() ? styles.fullWidthField : styles.field
  return (
    <Column gap="sm">
      {BOUNDS.map((bound) => (
        <Row key={bound} isWrapping align="flex-start">
          <FormDateField
            {...dateLimits}
            control={control}
            name={`${bound}Date`}
            label={t(`period.${bound}Date`)}
            style={fieldStyle}
          />
          <FormTimeField
            control={control}
            name={`${bound}Time`}
            label={t(`period.${bound}Time`)}
            style={fieldStyle}
          />
        </Row>
      ))}
    </Column>
  )
}
