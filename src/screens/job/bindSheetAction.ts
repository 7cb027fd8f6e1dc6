import type { UseMutationResult } from "@tanstack/react-query"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { ApiError, showErrorToast } from "services/api/errors"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import type { JobSheetName, JobSheets } from "./hooks/useJobSheets"

const CONFLICT_STATUS = 409

export const INLINE_ERROR = { showsErrorInline: true }

export type SheetMutation<Body> = UseMutationResult<JobDetail, Error, Body>

type Options<Body> = {
  sheets: JobSheets
  name: JobSheetName
  mutation: SheetMutation<Body>
  successMessage: string
}

type SheetAction<Body> = {
  sheetProps: SheetVisibilityProps & { error: Error | null }
  submit: (body: Body) => void
}

/** Connects the sheet called `name` to the mutation that it sends. */
export function bindSheetAction<Body>({
  sheets,
  name,
  mutation,
  successMessage,
}: Options<Body>): SheetAction<Body> {
  function handleSuccess() {
    sheets.close()
    showToast({ message: successMessage, tone: "success" })
  }

  function handleError(error: Error) {
    // The job has changed, so a retry would fail too. Closing reveals its new state.
    if (error instanceof ApiError && error.status === CONFLICT_STATUS) {
      sheets.close()
      showErrorToast(error)
    }
  }

  return {
    sheetProps: {
      isOpen: sheets.openName === name,
      onClose: sheets.close,
      onDismissed: mutation.reset,
      error: mutation.error,
    },
    submit: (body) =>
      mutation.mutate(body, { onSuccess: handleSuccess, onError: handleError }),
  }
}
