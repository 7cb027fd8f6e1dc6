import {
  HeaderContext,
  type HeaderProps,
} from "components/ScreenLayout/HeaderContext"
import { use, useLayoutEffect } from "react"

/** Sets the header that the route's `ScreenLayout` renders. */
export default function Header(props: HeaderProps) {
  const setHeaderProps = use(HeaderContext)
  if (!setHeaderProps) throw new Error("Header requires a ScreenLayout")

  useLayoutEffect(() => {
    setHeaderProps(props)
    return () => setHeaderProps(null)
  }, [props, setHeaderProps])

  return null
}
