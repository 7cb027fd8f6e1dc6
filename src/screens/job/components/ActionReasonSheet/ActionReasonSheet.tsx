import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { useTranslation } from "react-i18next"
import { bindSheetAction, type SheetMutation } from "../../bindSheetAction"
import type { JobSheets, ReasonAction } from "../../hooks/useJobSheets"

type Props<Body> = {
  sheets: JobSheets
  action: ReasonAction
  mutation: SheetMutation<Body>
  buildBody: (text: string) => NoInfer<Body>
  maxLength?: number
}

export default function ActionReasonSheet<Body>({
  sheets,
  action,
  mutation,
  buildBody,
  maxLength,
}: Props<Body>) {
  const { t } = useTranslation("job")
  const { done, ...texts } = t(`reasons.${action}`, { returnObjects: true })
  const { sheetProps, submit } = bindSheetAction({
    sheets,
    name: action,
    mutation,
    successMessage: done,
  })

  return (
    <ReasonSheet
      {...sheetProps}
      {...texts}
      maxLength={maxLength}
      isLoading={mutation.isPending}
      onSubmit={(text) => submit(buildBody(text))}
    />
  )
}
