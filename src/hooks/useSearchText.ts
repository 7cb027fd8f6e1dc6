import { useDebouncedValue } from "hooks/useDebouncedValue"
import { useState } from "react"

type SearchText = {
  /** The field's content. */
  text: string
  setText(text: string): void
  /** The value to send, which changes once typing pauses. */
  search: string
}

export function useSearchText(): SearchText {
  const [text, setText] = useState("")
  return { text, setText, search: useDebouncedValue(text.trim()) }
}
