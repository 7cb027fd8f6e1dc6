import { useState } from "react"
import { getUnverifiedEmail } from "services/session/getUnverifiedEmail"
import { useCurrentUser } from "services/session/useCurrentUser"
import EmailChangeForm from "./components/EmailChangeForm/EmailChangeForm"
import EmailCodeForm from "./components/EmailCodeForm/EmailCodeForm"

export default function EmailAddressScreen() {
  const user = useCurrentUser()
  // In state, so that the code form stays mounted while the screen closes.
  const [codeRecipient, setCodeRecipient] = useState(getUnverifiedEmail(user))

  return codeRecipient ? (
    <EmailCodeForm
      email={codeRecipient}
      onChangeAddress={() => setCodeRecipient(null)}
    />
  ) : (
    <EmailChangeForm onCodeSent={setCodeRecipient} />
  )
}
