import { test as baseTest, expect } from "@playwright/test"
import { PreviewApp } from "./PreviewApp"

export { expect }

/** Adds the `app` fixture, which fails a test in which the app throws. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = []
    page.on("pageerror", (error) =>
      uncaughtErrors.push(error.stack ?? error.message)
    )
    await runTest(new PreviewApp(page))
    expect(uncaughtErrors).toEqual([])
  },
})
