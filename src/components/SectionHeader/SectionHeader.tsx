import { View } from "react-native"
import AppText from "components/AppText/AppText"
import TextButton, {
  type TextButtonProps,
} from "components/TextButton/TextButton"
import { useIsLargeText } from "hooks/useIsLargeText"
import styles from "./styles"

export type SectionHeaderProps = { title: string; action?: TextButtonProps }

export default function SectionHeader({ title, action }: SectionHeaderProps) {
  const isLargeText = useIsLargeText()

  return (
    <View style={[styles.header, isLargeText && styles.wrapping]}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  )
}
