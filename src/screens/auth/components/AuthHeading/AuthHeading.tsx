import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import styles from "./styles"

type Props = { title: string; message: string }

export default function AuthHeading({ title, message }: Props) {
  return (
    <Column gap="xs" style={styles.heading}>
      <AppText role="heading" variant="question">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </Column>
  )
}
