import ActionFooter from "components/ActionFooter/ActionFooter"
import type { ButtonProps } from "components/Button/Button"
import FadeInView from "components/FadeInView/FadeInView"
import Header from "components/Header/Header"
import Illustration, {
  type IllustrationName,
} from "components/Illustration/Illustration"
import Screen from "components/Screen/Screen"
import type { ReactNode } from "react"
import AuthHeading from "../AuthHeading/AuthHeading"
import LanguageButton from "../LanguageButton/LanguageButton"
import styles from "./styles"

const ILLUSTRATION_WIDTH = 176

type Props = {
  illustration?: IllustrationName
  title: string
  message: string
  submitButton: ButtonProps
  children: ReactNode
}

export default function AuthFormScreen({
  illustration,
  title,
  message,
  submitButton,
  children,
}: Props) {
  return (
    <Screen
      header={<Header trailing={<LanguageButton />} />}
      footer={<ActionFooter isOnlineOnly primary={submitButton} />}
    >
      {illustration && (
        <FadeInView style={styles.illustration}>
          <Illustration name={illustration} width={ILLUSTRATION_WIDTH} />
        </FadeInView>
      )}
      <AuthHeading title={title} message={message} />
      {children}
    </Screen>
  )
}
