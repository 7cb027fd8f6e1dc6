import path from "node:path"
import { expect, type Locator, type Page, test } from "@playwright/test"
import type { Schemas } from "services/api/types"
import type { PermissionKind } from "services/device/types"
import type { SessionData } from "../../dev/previewTypes"
import { ROOT_DIRECTORY } from "../../scripts/paths"
import { type Account, signInAsRole } from "../api/accounts"
import { CARD_EXPIRY } from "../api/cards"
import { PHOTO_FIXTURE_PATH } from "../api/photos"
import { listSeriousViolations, listSmallTouchTargets } from "./accessibility"
import { BrowserNetwork } from "./BrowserNetwork"
import { scaleText } from "./scaleText"

type OpenOptions = {
  /** Selects a login from dev/accounts.json. Signed out without `role` or `account`. */
  role?: Schemas["Role"]
  account?: Account
  route?: string
  params?: object
}

type CaptureOptions = {
  /** Building a scenario sends notifications, so their banner is hidden by default. */
  showsBanner?: boolean
}

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots")
const HIDDEN_BANNER_STYLE =
  "[data-testid=notification-banner] { display: none }"
// Parallel scenarios notify the shared logins, and a banner covers the header.
const NON_INTERACTIVE_BANNER_STYLE =
  "[data-testid=notification-banner], [data-testid=notification-banner] * { pointer-events: none !important }"
const LONGEST_TRANSITION_MS = 500
const LARGE_FONT_SCALE = 2

/** Drives the browser preview without its frame. */
export class PreviewApp {
  readonly network: BrowserNetwork
  private readonly page: Page

  constructor(page: Page) {
    this.page = page
    this.network = new BrowserNetwork(page)
  }

  /** Launches the app with empty storage. `page.reload()` keeps the storage. */
  async open({
    role,
    account,
    route,
    params,
  }: OpenOptions = {}): Promise<void> {
    const session: SessionData | undefined = role
      ? await signInAsRole(role)
      : account
    const language = test.info().project.use.locale!.slice(0, 2)
    if (session && session.user.language !== language) {
      await this.overrideAccountLanguage(language)
    }
    const query = new URLSearchParams({
      apiUrl: process.env.TEST_API_URL!,
      dev: "false",
      session: JSON.stringify(
        session ? { ...session, user: { ...session.user, language } } : null
      ),
    })
    await this.page.goto(`${process.env.PREVIEW_URL}/app?${query}`)
    await this.page.waitForFunction(() => {
      const bundleError = document.getElementById("bundle-error")
      if (bundleError) throw new Error(bundleError.innerText)
      return window.preview?.isReady()
    })
    await this.page.addStyleTag({ content: NON_INTERACTIVE_BANNER_STYLE })
    if (route) await this.navigate(route, params)
  }

  /** Projects share the seeded accounts, so none may store its own language. */
  private async overrideAccountLanguage(language: string): Promise<void> {
    await this.page.route(/\/me(\/email\/verification)?$/, async (route) => {
      try {
        const response = await route.fetch()
        const json = { ...(await response.json()), language }
        await route.fulfill({ response, json })
      } catch {
        // The page closed or navigated before the response.
      }
    })
  }

  navigate(route: string, params?: object): Promise<void> {
    return this.page.evaluate((args) => window.preview?.navigate(...args), [
      route,
      params,
    ] as const)
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate((link) => window.preview?.openLink(link), url)
  }

  denyPermission(kind: PermissionKind): Promise<void> {
    return this.page.evaluate(
      (deniedKind) => window.preview?.setPermission(deniedKind, false),
      kind
    )
  }

  /** Presses `button`, and selects `files` in the file chooser that it opens. */
  async chooseFiles(
    button: Locator,
    files: Parameters<Locator["setInputFiles"]>[0]
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      button.click(),
    ])
    await chooser.setFiles(files)
  }

  choosePhotos(button: Locator, photoCount = 1): Promise<void> {
    return this.chooseFiles(button, Array(photoCount).fill(PHOTO_FIXTURE_PATH))
  }

  async enterCard(cardNumber: string): Promise<void> {
    const form = this.page.getByTitle("Card form").contentFrame()
    await form.getByLabel("Card number").fill(cardNumber)
    await form.getByLabel("Expiry").fill(CARD_EXPIRY)
    await form.getByLabel("Security code").fill("123")
    await form.getByRole("button", { name: "Save card" }).click()
  }

  /** Saves screenshots/<project>/<spec>/<name>.png, and checks accessibility. */
  async capture(
    name: string,
    { showsBanner = false }: CaptureOptions = {}
  ): Promise<void> {
    const { project, file } = test.info()
    const specName = path.basename(file, ".spec.ts")
    const saveScreenshot = (directoryName: string): Promise<Buffer> =>
      this.page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          directoryName,
          specName,
          `${name}.png`
        ),
        style: showsBanner ? undefined : HIDDEN_BANNER_STYLE,
      })

    await this.waitUntilSettled()
    await expect(this.page.getByTestId("delayed-button")).toHaveCount(0)
    await saveScreenshot(project.name)
    expect
      .soft(await listSeriousViolations(this.page), `axe findings in ${name}`)
      .toEqual([])
    expect
      .soft(await listSmallTouchTargets(this.page), `small targets in ${name}`)
      .toEqual([])

    if (project.metadata.capturesLargeText) {
      await this.runWithLargeText(() =>
        saveScreenshot(`${project.name}-large-text`)
      )
    }
  }

  private async runWithLargeText(run: () => Promise<unknown>): Promise<void> {
    await this.setFontScale(LARGE_FONT_SCALE)
    const restoreText = await this.page.evaluateHandle(
      scaleText,
      LARGE_FONT_SCALE
    )
    // A sheet animates to its new height.
    await this.page.waitForTimeout(LONGEST_TRANSITION_MS)
    await run()
    await restoreText.evaluate((restore) => restore())
    await this.setFontScale(1)
  }

  /** Resolves when the app has rendered its layout for `fontScale`. */
  private setFontScale(fontScale: number): Promise<void> {
    return this.page.evaluate(async (scale) => {
      window.preview?.setFontScale(scale)
      await new Promise((resolve) =>
        requestIdleCallback(resolve, { timeout: 1000 })
      )
    }, fontScale)
  }

  private async waitUntilSettled(): Promise<void> {
    await this.network.waitUntilLoaded()
    await this.page.waitForTimeout(LONGEST_TRANSITION_MS)
    await this.network.waitUntilLoaded()
  }
}
