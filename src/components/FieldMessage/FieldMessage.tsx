import AppText from "components/AppText/AppText"
import { useAnnouncement } from "hooks/useAnnouncement"
import styles from "./styles"

type Props = { error?: string; hint?: string }

/** The line under a field: its error, or otherwise its hint. */
export default function FieldMessage({ error, hint }: Props) {
  useAnnouncement(error)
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
