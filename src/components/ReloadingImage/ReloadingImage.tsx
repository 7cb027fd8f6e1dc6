import { focusManager, onlineManager } from "@tanstack/react-query"
import { type ReactNode, useEffect, useState } from "react"
import { Image, type ImageProps } from "react-native"

type Props = Omit<ImageProps, "source"> & {
  uri: string
  /** Rendered from a failure until the next attempt. */
  fallback?: ReactNode
}

/** An image that loads again after a failure, on reconnect or on return to the app. */
export default function ReloadingImage({
  uri,
  fallback,
  onError,
  ...imageProps
}: Props) {
  const [failedUri, setFailedUri] = useState<string | null>(null)
  const hasFailed = failedUri === uri

  useEffect(() => {
    if (!hasFailed) return
    const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => {
        if (isActive) setFailedUri(null)
      })
    )
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }, [hasFailed])

  if (hasFailed) return fallback
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      onError={(event) => {
        setFailedUri(uri)
        onError?.(event)
      }}
    />
  )
}
