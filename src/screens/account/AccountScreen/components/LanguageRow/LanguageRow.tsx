import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { getLanguage, type Language } from "locales/i18n"
import Languages from "lucide-react-native/icons/languages"
import { useTranslation } from "react-i18next"
import { setLanguage } from "store/preferences"
import { useAppStore } from "store/store"
import { setUnsavedLanguage } from "store/workspace"
import SettingRow from "../SettingRow/SettingRow"

const LANGUAGES: Language[] = ["en", "es"]

export default function LanguageRow() {
  const { t } = useTranslation("account")
  const store = useAppStore()
  const language = getLanguage()
  const sheet = useDisclosure()

  function handleSelect(pickedLanguage: Language) {
    if (pickedLanguage === language) return
    store.dispatch(setUnsavedLanguage(pickedLanguage))
    store.dispatch(setLanguage(pickedLanguage))
  }

  return (
    <>
      <SettingRow
        icon={Languages}
        title={t("language.title")}
        subtitle={t(`language.${language}`)}
        onPress={sheet.open}
      />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("language.title")}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`language.${value}`),
        }))}
        value={language}
        onSelect={handleSelect}
      />
    </>
  )
}
