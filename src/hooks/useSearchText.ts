import { useState } from "react"
import { useDebounce } from "use-debounce"

const DEBOUNCE_DELAY_MS = 250

type SearchText = {
  text: string
  setText(text: string): void
  /** `text`, trimmed and debounced, for the request. */
  search: string
}

export function useSearchText(): SearchText {
  const [text, setText] = useState("")
  const [search] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS)
  return { text, setText, search }
}
