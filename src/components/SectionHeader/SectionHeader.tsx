import { View } from "react-native"
import AppText from "components/AppText/AppText"
import TextButton, {
  type TextButtonProps,
} from "components/TextButton/TextButton"
import styles from "./styles"

export type SectionHeaderProps = { title: string; action?: TextButtonProps }

export default function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  )
}
