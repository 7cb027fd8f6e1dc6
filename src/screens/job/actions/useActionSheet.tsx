import { useItemSheet } from "hooks/useItemSheet"
import { RetainedStateContext } from "hooks/useRetainedState"
import { type ReactNode, useRef } from "react"
import type { JobDetail } from "services/api/jobs"
import { ACTION_DEFINITIONS } from "./actionDefinitions"
import type { JobAction } from "./types"

type RetainedState = Map<string, unknown>

type OpenSheet = {
  action: JobAction
  jobSnapshot: JobDetail
  retainedState: RetainedState
}

type ActionSheet = {
  /** The open sheet, until it has been dismissed. */
  sheet: ReactNode
  openSheet: (action: JobAction) => void
}

/** Mounts one action sheet of `job` at a time, and retains each one's unsent input. */
export function useActionSheet(job: JobDetail): ActionSheet {
  const { item, open, sheetProps } = useItemSheet<OpenSheet>()
  const stateByActionRef = useRef<Partial<Record<JobAction, RetainedState>>>({})
  const nextActionRef = useRef<JobAction>(null)

  function openSheet(action: JobAction) {
    nextActionRef.current = null
    stateByActionRef.current[action] ??= new Map()
    const retainedState = stateByActionRef.current[action]
    open({ action, jobSnapshot: job, retainedState })
  }

  // iOS presents a sheet only after the previous one has been dismissed.
  function replaceSheet(action: JobAction) {
    nextActionRef.current = action
    sheetProps.onClose()
  }

  function handleDismissed() {
    sheetProps.onDismissed()
    if (nextActionRef.current) openSheet(nextActionRef.current)
  }

  const Sheet = item && ACTION_DEFINITIONS[item.action].Sheet
  const sheet = Sheet && (
    <RetainedStateContext key={item.action} value={item.retainedState}>
      <Sheet
        job={item.jobSnapshot}
        latestJob={job}
        visibility={{ ...sheetProps, onDismissed: handleDismissed }}
        replaceSheet={replaceSheet}
      />
    </RetainedStateContext>
  )
  return { sheet, openSheet }
}
