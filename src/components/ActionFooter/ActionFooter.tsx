import type { ReactNode } from "react"
import ActionButtons, {
  type ActionButtonsProps,
} from "components/ActionButtons/ActionButtons"
import Footer from "components/Footer/Footer"

type Props = ActionButtonsProps & { children?: ReactNode }

export default function ActionFooter({ children, ...actions }: Props) {
  return (
    <Footer>
      {children}
      <ActionButtons {...actions} />
    </Footer>
  )
}
