import { test as baseTest, expect, type Page } from "@playwright/test"
import { PreviewApp } from "./PreviewApp"

export { expect }

type Fixtures = {
  app: PreviewApp
  /** Launches the app, signed out, in a new browser context with separate storage. */
  openPhone: () => Promise<Page>
}

async function expectNoUncaughtErrors(page: Page): Promise<void> {
  const errors = await page.pageErrors({ filter: "all" })
  expect(errors.map((error) => error.stack ?? error.message)).toEqual([])
}

/** Both fixtures fail a test in which the app throws. */
export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, runTest) => {
    await runTest(new PreviewApp(page))
    await expectNoUncaughtErrors(page)
  },
  openPhone: async ({ browser }, runTest) => {
    const pages: Page[] = []
    await runTest(async () => {
      const page = await browser.newPage()
      pages.push(page)
      await new PreviewApp(page).open()
      return page
    })
    for (const page of pages) {
      await expectNoUncaughtErrors(page)
      await page.close()
    }
  },
})
