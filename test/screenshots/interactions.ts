import type { Locator, Page } from "@playwright/test"
import { getTranslation } from "./getTranslation"

/** Returns the last match, since an open sheet follows its screen in the page. */
export function getButton(page: Page, key: string, values?: object): Locator {
  return page.getByRole("button", { name: getTranslation(key, values) }).last()
}

export function pressButton(
  page: Page,
  key: string,
  values?: object
): Promise<void> {
  return getButton(page, key, values).click()
}

/** Presses the button `name`, for a label that has no translation key. */
export function pressRow(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click()
}

export function pressTab(page: Page, key: string): Promise<void> {
  return page.getByRole("tab", { name: getTranslation(key) }).click()
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name }).first().click()
}

/** Types each text into the field whose label has that translation key. */
export async function fillFields(
  page: Page,
  textByKey: Record<string, string>
): Promise<void> {
  for (const [key, text] of Object.entries(textByKey)) {
    await page
      .getByLabel(getTranslation(key), { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text)
  }
}
