import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { LanguagePreference } from "locales/i18n"
import Languages from "lucide-react-native/icons/languages"
import { useTranslation } from "react-i18next"
import { setLanguage } from "store/preferences"
import { useAppSelector, useAppStore } from "store/store"
import SettingRow from "../SettingRow/SettingRow"

const PREFERENCES: LanguagePreference[] = ["device", "en", "es"]

export default function LanguageRow() {
  const { t } = useTranslation("account")
  const store = useAppStore()
  const language = useAppSelector((state) => state.preferences.language)
  const sheet = useDisclosure()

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
        options={PREFERENCES.map((value) => ({
          value,
          label: t(`language.${value}`),
        }))}
        value={language}
        onSelect={(value) => store.dispatch(setLanguage(value))}
      />
    </>
  )
}
