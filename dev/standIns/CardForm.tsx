import { type ReactNode, useEffect } from "react"
import type { CardFormProps } from "services/device/types"

export default function CardForm({
  formUrl,
  onComplete,
}: CardFormProps): ReactNode {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      // An iframe cannot open a deep link, so the fake gateway posts this message.
      if (data === "pilotlight:card-added") onComplete()
    }
    window.addEventListener("message", handleMessage)
    return () => window.removeEventListener("message", handleMessage)
  }, [onComplete])

  return <iframe className="card-form" title="Card form" src={formUrl} />
}
