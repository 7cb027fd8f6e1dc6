import { type ReactNode, useState } from "react"
import accounts from "../accounts.json"
import { usePolledList } from "./usePolledList"

type Email = {
  subject: string
  body: string
}

export default function Mailbox(): ReactNode {
  const [recipient, setRecipient] = useState("")
  const emails = usePolledList<Email>(
    recipient ? `/dev/emails/${encodeURIComponent(recipient)}` : null
  )

  return (
    <div className="mailbox">
      <input
        type="email"
        list="account-emails"
        aria-label="Recipient"
        placeholder="The address that they were sent to"
        value={recipient}
        onChange={(event) => setRecipient(event.target.value)}
      />
      <datalist id="account-emails">
        {accounts.map(({ email }) => (
          <option key={email} value={email} />
        ))}
      </datalist>
      {recipient && emails.length === 0 && (
        <p>Nothing was sent to this address since the server started.</p>
      )}
      {emails.map(({ subject, body }, index) => (
        <article key={emails.length - index}>
          <strong>{subject}</strong>
          <p>{body.trim()}</p>
        </article>
      ))}
    </div>
  )
}
