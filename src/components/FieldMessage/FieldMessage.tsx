import AppText from "components/AppText/AppText"
import { useAnnouncement } from "hooks/useAnnouncement"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  /** Prefixes the screen reader's announcement of `error`. */
  label?: string
  error?: string
  hint?: string
}

/** Renders `error` if it is set, and otherwise `hint`. */
export default function FieldMessage({ label, error, hint }: Props) {
  useAnnouncement(error && joinDetails([label, error]))
  if (!error && !hint) {
    return null
  }
  return (
    <AppText
      role={error ? "alert" : undefined}
      variant="caption"
      color={error ? "accent" : "secondary"}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  )
}
