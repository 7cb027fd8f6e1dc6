import { useBottomPadding } from "hooks/useBottomPadding"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import type { JobDetail } from "services/api/jobs"
import { spacing } from "styles/theme"
import ChatList from "./components/ChatList/ChatList"
import Composer from "./components/Composer/Composer"
import styles from "./styles"

type Props = { job: JobDetail }

export default function MessagesTab({ job }: Props) {
  // The keyboard covers the home indicator, so it may cover that padding too.
  const coveredPadding = useBottomPadding() - spacing.md

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-coveredPadding}
      style={styles.tab}
    >
      <ChatList job={job} />
      <Composer job={job} />
    </KeyboardAvoidingView>
  )
}
