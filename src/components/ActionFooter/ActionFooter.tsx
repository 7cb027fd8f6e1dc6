import type { ReactNode } from "react"
import ActionButtons, {
  type ActionButtonsProps,
} from "components/ActionButtons/ActionButtons"
import Footer from "components/Footer/Footer"
import { useSubmitAfterPicks } from "hooks/useFilePicks"

type Props = ActionButtonsProps & { children?: ReactNode }

export default function ActionFooter({ children, primary, ...actions }: Props) {
  const { submitForm, isWaiting } = useSubmitAfterPicks(primary?.onPress)

  return (
    <Footer>
      {children}
      <ActionButtons
        {...actions}
        primary={
          primary && {
            ...primary,
            onPress: submitForm,
            isLoading: primary.isLoading || isWaiting,
          }
        }
      />
    </Footer>
  )
}
