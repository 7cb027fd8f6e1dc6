import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Column from "components/Column/Column"
import FadeInView from "components/FadeInView/FadeInView"
import Illustration from "components/Illustration/Illustration"
import Logo from "components/Logo/Logo"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import TextButton from "components/TextButton/TextButton"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { usePushRemoval } from "services/realtime/push"
import LanguageButton from "../components/LanguageButton/LanguageButton"
import styles from "./styles"

/** Keeps the buttons in view on a short phone. */
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.36

export default function WelcomeScreen() {
  const { t } = useTranslation("auth")
  const navigation = useRootNavigation()
  const { height } = useWindowDimensions()
  // As the stack's first route, this screen is mounted whenever nobody is signed in.
  usePushRemoval()

  return (
    <Screen>
      <Row isWrapping justify="space-between" style={styles.header}>
        <Logo isLarge />
        <LanguageButton />
      </Row>
      <FadeInView style={styles.introduction}>
        <Illustration
          name="welcome"
          width={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT}
        />
        <AppText role="heading" variant="tabTitle" align="center">
          {t("welcome.title")}
        </AppText>
        <AppText color="secondary" align="center">
          {t("welcome.message")}
        </AppText>
      </FadeInView>
      <Column gap="sm">
        <Button
          label={t("welcome.signUp")}
          onPress={() => navigation.navigate("SignUp")}
        />
        <Button
          variant="secondary"
          label={t("signIn.submit")}
          onPress={() => navigation.navigate("SignIn")}
        />
        <TextButton
          isCentered
          label={t("welcome.join")}
          onPress={() => navigation.navigate("JoinByInvite")}
        />
      </Column>
    </Screen>
  )
}
