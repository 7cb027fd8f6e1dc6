import TextButton from "components/TextButton/TextButton"
import { getLanguage } from "locales/i18n"
import { useTranslation } from "react-i18next"
import { setLanguage } from "store/preferences"
import { useAppStore } from "store/store"
import styles from "./styles"

/** Switches to the other language, which it names in that language. */
export default function LanguageButton() {
  const { t } = useTranslation("account")
  const store = useAppStore()
  const otherLanguage = getLanguage() === "en" ? "es" : "en"

  return (
    <TextButton
      isCentered
      label={t(`language.${otherLanguage}`)}
      onPress={() => store.dispatch(setLanguage(otherLanguage))}
      style={styles.button}
    />
  )
}
