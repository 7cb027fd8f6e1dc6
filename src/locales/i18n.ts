// Hermes has no Intl.PluralRules.
import "intl-pluralrules"
import i18n from "i18next"
import { initReactI18next } from "react-i18next"
import { findBestLanguageTag, getCountry } from "react-native-localize"
import en from "./en"
import es from "./es"

export type Language = "en" | "es"
export type LanguagePreference = Language | "device"

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common"
    resources: typeof en
  }
}

function getDeviceLanguage(): Language {
  return findBestLanguageTag<Language>(["en", "es"])?.languageTag ?? "en"
}

i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as plain text, so nothing needs escaping.
  interpolation: { escapeValue: false },
})

export function getLanguage(): Language {
  return i18n.resolvedLanguage as Language
}

/** Returns the locale for `Intl`: the app's language in the device's region. */
export function getLocale(): string {
  // react-native-localize reports the region 419, Latin America, as "UN".
  const region = getCountry().replace("UN", "419")
  return `${getLanguage()}-${region}`
}

export function applyLanguage(preference: LanguagePreference): void {
  const language = preference === "device" ? getDeviceLanguage() : preference
  if (language !== i18n.language) i18n.changeLanguage(language)
}

export default i18n
