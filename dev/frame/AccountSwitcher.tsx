import { type ReactNode, useState } from "react"
import type { Tokens } from "services/device/types"
import accounts from "../accounts.json"
import { apiUrl } from "../apiUrl"
import { createJsonClient } from "../jsonClient"
import type { SessionData } from "../previewTypes"
import { usePolledList } from "./usePolledList"

type AccountSwitcherProps = {
  onSwitch(session: SessionData | null): void
}

type Vendor = {
  id: string
  name: string
}

const LOGIN_DESCRIPTIONS: Record<string, string> = {
  approver: "Dana owns Ember & Rye, and approves and pays",
  requester: "Luis cooks there, and reports what breaks",
  vendor: "Northline Refrigeration quotes, schedules and invoices",
  coordinator: "Priya matches each job to a vendor",
  manager: "Gina runs two locations, and approves up to $1,500",
  bookkeeper: "Walter pays approved invoices, and exports them",
  technician: "Marcus makes Northline's visits, and sees only his own",
}

const api = createJsonClient(apiUrl)

async function startVendorSession(vendorId: string): Promise<SessionData> {
  const tokens = await api.post<Tokens>(`/dev/vendors/${vendorId}/session`)
  const vendorApi = createJsonClient(apiUrl, tokens.accessToken)
  return { ...tokens, user: await vendorApi.get("/me") }
}

export default function AccountSwitcher({
  onSwitch,
}: AccountSwitcherProps): ReactNode {
  const vendors = usePolledList<Vendor>("/dev/vendors")
  const [errorMessage, setErrorMessage] = useState("")

  function switchSession(pendingSession: Promise<SessionData>): void {
    setErrorMessage("")
    pendingSession.then(onSwitch, (error: Error) =>
      setErrorMessage(error.message)
    )
  }

  return (
    <fieldset className="columns">
      <legend>Use the app as</legend>
      {accounts.map(({ role, accessLevel, email, password }) => (
        <button
          key={email}
          className="role"
          title={`${email} / ${password}`}
          onClick={() =>
            switchSession(api.post("/auth/signin", { email, password }))
          }
        >
          <strong>{accessLevel ?? role}</strong>
          {LOGIN_DESCRIPTIONS[accessLevel ?? role]}
        </button>
      ))}
      <select
        aria-label="A vendor with a recent job"
        value=""
        onChange={(event) =>
          switchSession(startVendorSession(event.target.value))
        }
      >
        <option value="">Another vendor…</option>
        {vendors.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <button onClick={() => onSwitch(null)}>A new user, signed out</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  )
}
