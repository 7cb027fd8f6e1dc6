import { type FormEvent, type ReactNode, useState } from "react"
import type { QrScannerProps } from "services/device/types"

/** A text field that passes its value to `onScan`, as a stand-in for the camera. */
export default function QrScanner({ onScan }: QrScannerProps): ReactNode {
  const [text, setText] = useState("")

  function handleSubmit(event: FormEvent): void {
    event.preventDefault()
    onScan(text)
  }

  return (
    <form className="qr-scanner" onSubmit={handleSubmit}>
      <input
        aria-label="QR code text"
        placeholder="Preview: paste a code's text, then Enter"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </form>
  )
}
