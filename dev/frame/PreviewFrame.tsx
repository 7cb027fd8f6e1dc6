import LogoMark from "assets/logo-mark.svg"
import { type FormEvent, type ReactNode, useRef, useState } from "react"
import type { PermissionKind } from "services/device/types"
import type { SessionData } from "../previewTypes"
import { isPermissionGranted, setPermission } from "../standIns/permissions"
import AccountSwitcher from "./AccountSwitcher"
import Mailbox from "./Mailbox"
import TimeControls from "./TimeControls"

const LARGE_PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 360, height: 640 }

const PERMISSION_LABELS: [PermissionKind, string][] = [
  ["camera", "Camera"],
  ["photoLibrary", "Photo library"],
  ["notifications", "Notifications"],
]

/** Renders the app in a phone-sized iframe, which confines its sheets and modals. */
export default function PreviewFrame(): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null)
  const [isSmallPhone, setIsSmallPhone] = useState(false)
  const [link, setLink] = useState("")

  function handleSwitch(session: SessionData | null): void {
    const parameters = new URLSearchParams(location.search)
    parameters.set("session", JSON.stringify(session))
    iframeRef.current?.contentWindow?.location.replace(
      `/preview/app?${parameters}`
    )
  }

  function handleLinkSubmit(event: FormEvent): void {
    event.preventDefault()
    iframeRef.current?.contentWindow?.preview?.openLink(link)
  }

  return (
    <>
      <iframe
        ref={iframeRef}
        title="Pilotlight"
        src={`/preview/app${location.search}`}
        {...(isSmallPhone ? SMALL_PHONE : LARGE_PHONE)}
      />
      <aside>
        <header>
          <h1>
            <LogoMark width={32} height={32} /> Pilotlight
          </h1>
          <p>
            The phone app in your browser, on your own server and sample data.
          </p>
        </header>
        <AccountSwitcher onSwitch={handleSwitch} />
        <section>
          <h2>Try a repair</h2>
          <ol>
            <li>
              As the <strong>requester</strong>, report a warm fridge.
            </li>
            <li>
              As the <strong>coordinator</strong>, assign it to Northline.
            </li>
            <li>
              As the <strong>vendor</strong>, accept it and send a quote.
            </li>
            <li>
              As the <strong>approver</strong>, approve it. The job says who
              acts next.
            </li>
          </ol>
        </section>
        <details>
          <summary>Sent e-mails</summary>
          <Mailbox />
        </details>
        <details>
          <summary>Let time pass</summary>
          <TimeControls />
        </details>
        <fieldset className="inline">
          <legend>Granted permissions</legend>
          {PERMISSION_LABELS.map(([kind, label]) => (
            <label key={kind}>
              <input
                type="checkbox"
                defaultChecked={isPermissionGranted(kind)}
                onChange={(event) => setPermission(kind, event.target.checked)}
              />{" "}
              {label}
            </label>
          ))}
        </fieldset>
        <form onSubmit={handleLinkSubmit}>
          <fieldset className="columns">
            <legend>Phone</legend>
            <label>
              <input
                type="checkbox"
                checked={isSmallPhone}
                onChange={(event) => setIsSmallPhone(event.target.checked)}
              />{" "}
              Small (360 × 640)
            </label>
            <input
              type="url"
              aria-label="Link to open"
              placeholder="Open a pilotlight:// link"
              value={link}
              onChange={(event) => setLink(event.target.value)}
            />
          </fieldset>
        </form>
      </aside>
    </>
  )
}
