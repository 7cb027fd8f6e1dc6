import type { Locator, Page } from "@playwright/test"
import { translate } from "./translate"

/** Returns the last match, since an open sheet follows its screen in the page. */
export function getButton(page: Page, key: string, values?: object): Locator {
  return page.getByRole("button", { name: translate(key, values) }).last()
}

/** Presses the topmost button whose name contains the text of `key`. */
export function pressButton(page: Page, key: string): Promise<void> {
  return page
    .getByRole("button", { name: translate(key) })
    .filter({ visible: true })
    .last()
    .click()
}

/** Types each text into the field whose label has that translation key. */
export async function fillFields(
  page: Page,
  textByKey: Record<string, string>
): Promise<void> {
  for (const [key, text] of Object.entries(textByKey)) {
    await page
      .getByLabel(translate(key), { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text)
  }
}
