import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type jobTexts from "locales/en/job.json"
import type { ComponentType } from "react"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import {
  bindSheetAction,
  INLINE_ERROR,
  type SheetMutation,
} from "utils/bindSheetAction"
import type { ActionSheetProps } from "./types"

type TextKey = `reasons.${keyof typeof jobTexts.reasons}` | "vendorReschedule"

type Options<Body> = {
  textKey: TextKey
  /** Replaces `textKey` for a vendor. */
  vendorTextKey?: TextKey
  useMutation: (
    jobId: string,
    options: typeof INLINE_ERROR
  ) => SheetMutation<Body>
  /** Returns undefined if `job` lacks the quote or invoice that the body names. */
  buildBody: (text: string, job: JobDetail) => NoInfer<Body> | undefined
  maxLength?: number
}

/** Creates the sheet of an action whose only input is a reason, note or reference. */
export function createReasonSheet<Body>({
  textKey,
  vendorTextKey = textKey,
  useMutation,
  buildBody,
  maxLength,
}: Options<Body>): ComponentType<ActionSheetProps> {
  return function ActionReasonSheet({ job, visibility }) {
    const { t } = useTranslation("job")
    const { role } = useCurrentUser()
    const mutation = useMutation(job.id, INLINE_ERROR)
    const { done, ...texts } = t(role === "vendor" ? vendorTextKey : textKey, {
      returnObjects: true,
    })
    const { sheetProps, submit } = bindSheetAction({
      visibility,
      mutation,
      successMessage: done,
    })

    function handleSubmit(text: string) {
      const body = buildBody(text, job)
      if (body) submit(body)
    }

    return (
      <ReasonSheet
        {...sheetProps}
        {...texts}
        maxLength={maxLength}
        isLoading={mutation.isPending}
        onSubmit={handleSubmit}
      />
    )
  }
}
