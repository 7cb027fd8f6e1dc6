import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from "react"

/** The screen's picks in progress. Each resolves to false if its files were lost. */
export const FilePicksContext = createContext(new Set<Promise<boolean>>())

/** Returns the function that makes `useSubmitAfterPicks` wait for a `pick`. */
export function useTrackFilePick(): (pick: Promise<boolean>) => Promise<void> {
  const picks = useContext(FilePicksContext)
  return async (pick) => {
    picks.add(pick)
    await pick.finally(() => picks.delete(pick))
  }
}

/** Delays `onSubmit` until picked files are in the form, and skips it if a pick fails. */
export function useSubmitAfterPicks(onSubmit: (() => unknown) | undefined): {
  submitForm(): unknown
  isWaiting: boolean
} {
  const picks = useContext(FilePicksContext)
  const [status, setStatus] = useState<"idle" | "waiting" | "ready">("idle")

  // The `onSubmit` of the render that was pressed may lack the new files.
  const submitLatest = useEffectEvent(() => onSubmit?.())
  useEffect(() => {
    if (status === "ready") submitLatest()
  }, [status])

  async function waitForPicks(): Promise<void> {
    setStatus("waiting")
    const results = await Promise.all(picks)
    setStatus(results.every(Boolean) ? "ready" : "idle")
  }

  return {
    submitForm: () => (picks.size > 0 ? waitForPicks() : onSubmit?.()),
    isWaiting: status === "waiting",
  }
}
