import { test } from "@playwright/test"
import { createInstance } from "i18next"
import en from "locales/en"
import es from "locales/es"

const i18n = createInstance()
i18n.init({
  resources: { en, es },
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** Returns the text of `key`, such as "common:actions.add", in the project's language. */
export function getTranslation(key: string, values: object = {}): string {
  return i18n.t(key, {
    ...values,
    defaultValue: key,
    lng: test.info().project.use.locale,
  })
}
