import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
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
  const { role } = useCurrentUser()
  const isVendorReschedule =
    role === "vendor" && action === "request_reschedule"
  const { done, ...texts } = t(
    isVendorReschedule ? "vendorReschedule" : `reasons.${action}`,
    { returnObjects: true }
  )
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
