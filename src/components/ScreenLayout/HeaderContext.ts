import { createContext, type ReactNode } from "react"

export type HeaderProps = {
  title?: string
  subtitle?: string
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void
  trailing?: ReactNode
  /** Renders a progress bar under the header. `current` starts at 1. */
  step?: { current: number; total: number }
}

export const HeaderContext = createContext<
  ((props: HeaderProps | null) => void) | null
>(null)
