import { type FormEvent, type ReactNode, useState } from "react"
import { apiUrl } from "../apiUrl"
import { createJsonClient } from "../jsonClient"
import { usePolledList } from "./usePolledList"

type Job = {
  id: string
  jobNumber: number
  description: string
}

const api = createJsonClient(apiUrl)

export default function TimeControls(): ReactNode {
  const jobs = usePolledList<Job>("/dev/jobs")
  const [jobId, setJobId] = useState("")
  const [hours, setHours] = useState("5")
  const [statusMessage, setStatusMessage] = useState("")

  function reportResult(request: Promise<void>, successMessage: string): void {
    setStatusMessage("Working…")
    request.then(
      () => setStatusMessage(successMessage),
      (error: Error) => setStatusMessage(error.message)
    )
  }

  function handleShift(event: FormEvent): void {
    event.preventDefault()
    reportResult(
      api.post(`/dev/jobs/${jobId}/time-shift`, { hours }),
      `The job is ${hours} hours older. Run the scheduler to act on it.`
    )
  }

  return (
    <form className="columns" onSubmit={handleShift}>
      <select
        required
        aria-label="Job to make older"
        value={jobId}
        onChange={(event) => setJobId(event.target.value)}
      >
        <option value="">A recent job…</option>
        {jobs.map(({ id, jobNumber, description }) => (
          <option key={id} value={id}>
            #{jobNumber} {description.slice(0, 40)}
          </option>
        ))}
      </select>
      <label>
        <input
          required
          type="number"
          min={0}
          step="any"
          value={hours}
          onChange={(event) => setHours(event.target.value)}
        />
        hours
      </label>
      <button>Make the job older</button>
      <button
        type="button"
        onClick={() =>
          reportResult(api.post("/dev/scheduler"), "The scheduler has run.")
        }
      >
        Run the scheduler now
      </button>
      <p role="status">{statusMessage}</p>
    </form>
  )
}
