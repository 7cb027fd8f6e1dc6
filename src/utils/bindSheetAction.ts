import type { UseMutationResult } from "@tanstack/react-query"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { ApiError, isEditConflict, showErrorToast } from "services/api/errors"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"

const CONFLICT_STATUS = 409

export const INLINE_ERROR = { showsErrorInline: true }

export type SheetMutation<Body> = UseMutationResult<JobDetail, Error, Body>

type Options<Body> = {
  visibility: SheetVisibilityProps
  mutation: SheetMutation<Body>
  successMessage: string
}

type SheetAction<Body> = {
  sheetProps: SheetVisibilityProps & { error: Error | null }
  submit: (body: Body) => void
}

/** Closes a sheet when `mutation` succeeds or conflicts, and shows other errors in it. */
export function bindSheetAction<Body>({
  visibility,
  mutation,
  successMessage,
}: Options<Body>): SheetAction<Body> {
  function handleSuccess() {
    visibility.onClose()
    showToast({ message: successMessage, tone: "success" })
  }

  function handleError(error: Error) {
    if (isEditConflict(error)) return
    // The job has changed, so a retry would fail too. Closing reveals its new state.
    if (error instanceof ApiError && error.status === CONFLICT_STATUS) {
      visibility.onClose()
      showErrorToast(error)
    }
  }

  return {
    sheetProps: { ...visibility, error: mutation.error },
    submit: (body) =>
      mutation.mutate(body, { onSuccess: handleSuccess, onError: handleError }),
  }
}
